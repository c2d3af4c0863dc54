import { getFunctionUrl } from '@/dev/backend/environment';

/** Posts `data` in the envelope that callables and task functions expect. */
export function postToFunction(functionName: string, data: unknown, idToken?: string): Promise<Response> {
  return fetch(getFunctionUrl(functionName), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(idToken && { Authorization: `Bearer ${idToken}` }) },
    body: JSON.stringify({ data }),
  });
}
