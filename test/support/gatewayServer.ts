import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

// Written from docs/gateways.md, with none of the adapters' code, so that it checks them against the contract.

interface GatewayResponse {
  status?: number;
  headers?: Record<string, string>;
  body?: object;
}

export function calculateSignature(secret: string, body: string) {
  return createHmac('sha256', secret).update(body).digest('hex');
}

/** Starts a gateway on a free loopback port. It records each correctly signed request and refuses the rest. */
export async function startGatewayServer(secret: string, respond = (_fields): GatewayResponse => ({})) {
  const requests: Record<string, string | number>[] = [];
  const server = createServer(async (request, response) => {
    const requestBody = await text(request);
    if (
      request.method !== 'POST' ||
      request.headers['x-tipahi-signature'] !== calculateSignature(secret, requestBody)
    ) {
      response.writeHead(401).end();
      return;
    }
    requests.push(JSON.parse(requestBody));
    const { status = 200, headers, body } = respond(requests.at(-1));
    response.writeHead(status, headers).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    requests,
    close: () => server.close().closeAllConnections(),
  };
}

export type GatewayServer = Awaited<ReturnType<typeof startGatewayServer>>;
