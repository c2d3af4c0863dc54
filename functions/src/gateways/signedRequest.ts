import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto';

export const SIGNATURE_HEADER = 'X-Tipahi-Signature';
const REQUEST_TIMEOUT_MS = 10_000;

export interface GatewayEndpoint {
  url: string;
  /** Called on use, since a secret is readable only in the functions that it is bound to. */
  getSecret(): string;
}

/** Returns the HMAC-SHA256 of `body` in lower-case hex. */
export function signBody(secret: string, body: string | Buffer): string {
  return createHmac('sha256', secret).update(body).digest('hex');
}

export function isSignatureValid(
  secret: string,
  body: string | Buffer,
  signature: string | undefined,
): boolean {
  const expected = Buffer.from(signBody(secret, body));
  const actual = Buffer.from(signature ?? '');
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

/** Posts `fields` as signed JSON, as docs/gateways.md specifies. Rejects unless the status is 2xx. */
export async function postSignedJson(endpoint: GatewayEndpoint, fields: object): Promise<Response> {
  const body = JSON.stringify({ requestId: randomUUID(), sentAt: new Date().toISOString(), ...fields });
  const response = await fetch(endpoint.url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', [SIGNATURE_HEADER]: signBody(endpoint.getSecret(), body) },
    body,
    // Following a redirect would send the body to a URL that the operator did not configure.
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  // The response body can echo a phone number or a code, so the error leaves it out.
  if (!response.ok) throw new Error(`${new URL(endpoint.url).host} responded with status ${response.status}`);
  return response;
}
