import { GrpcStatus } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import { RATE_LIMITS } from '@/domain/rateLimits';
import type { ServerContext } from '@/functions/src/context';
import { defineCallable } from '@/functions/src/entrypoints/defineCallable';
import { i18n } from '@/locales';
import { translateError } from '@/locales/translateError';

jest.mock('firebase-functions/logger');

function createSearch(searchPlaces: () => Promise<object>) {
  const clock = { time: 0, now: () => clock.time };
  const context = { clock, geo: { searchPlaces } } as unknown as ServerContext;
  const { run } = defineCallable('handlePlacesRequest', {}, () => context);
  const data = { operation: 'searchPlaces', input: { query: 'road' } };
  return { clock, search: (uid: string) => run({ auth: { uid }, data } as CallableRequest) };
}

it("refuses one user's searches above the limit until the window ends, and says when that is", async () => {
  const { maxCount, windowMs } = RATE_LIMITS.searchesPerUser;
  const { clock, search } = createSearch(async () => ({}));
  for (let index = 0; index < maxCount; index += 1) await search('first');
  clock.time = windowMs - 120_000;

  const { details } = await search('first').catch((error) => error);
  expect(details).toEqual({ code: 'rate_limited', retryAfterS: 120 });
  expect(translateError(i18n.getFixedT('en'), { code: details.code, params: details })).toMatch(
    /again in 2\smin/,
  );
  await expect(search('second')).resolves.toBeDefined();
  clock.time = windowMs;
  await expect(search('first')).resolves.toBeDefined();
});

it.each([
  [GrpcStatus.ABORTED, { code: 'unavailable', details: { code: 'server_busy' } }],
  ['app/network-timeout', { code: 'unavailable', details: { code: 'server_busy' } }],
  [GrpcStatus.FAILED_PRECONDITION, { code: 'internal', message: 'the request failed' }],
])('reports an Admin SDK error with code %s as %j', async (code, expectedError) => {
  const { search } = createSearch(() => Promise.reject(Object.assign(new Error('users/first'), { code })));
  await expect(search('first')).rejects.toMatchObject(expectedError);
});
