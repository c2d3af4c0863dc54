import { setLogLevel } from 'firebase/firestore/lite';

import { FAKE_PROXY_PHONE } from '@/dev/functions/fakeGateways';
import { RATE_LIMITS } from '@/domain/rateLimits';
import type { ServerServices } from '@/functions/src/context';
import { queryMessages } from '@/services/backend/queries/messagingQueries';
import { connectClient, createTestServer } from '@/test/support/server';
import { expectRefusal } from '@/test/support/server/expectRefusal';

async function createAcceptedRide(overrides?: Partial<ServerServices>) {
  const server = createTestServer(overrides);
  const [rider, driver] = [await server.createRider(), await server.createDriver()];
  const rideId = await server.bookRide(rider);
  await server.advanceRide(rideId, driver, 'accepted');
  return { server, rider, driver, rideId };
}

describe('createCallSession', () => {
  it('gives each party the proxy number, and only the gateway both real numbers', async () => {
    const { server, rider, driver, rideId } = await createAcceptedRide();
    for (const caller of [rider, driver]) {
      expect(await caller.call('createCallSession', { rideId })).toEqual({ proxyPhone: FAKE_PROXY_PHONE });
    }
    expect(server.callRequests).toEqual([
      { rideId, callerPhone: rider.phone, calleePhone: driver.phone },
      { rideId, callerPhone: driver.phone, calleePhone: rider.phone },
    ]);
  });

  it('refuses a stranger, an ended ride and a ride without a driver', async () => {
    const { server, rider, driver, rideId } = await createAcceptedRide();
    const stranger = await server.createRider();
    await expectRefusal(stranger.call('createCallSession', { rideId }), 'not_found');
    await expectRefusal(
      stranger.call('createCallSession', { rideId: await server.bookRide(stranger) }),
      'invalid_ride_status',
    );
    await server.advanceRide(rideId, driver, 'completed');
    await expectRefusal(rider.call('createCallSession', { rideId }), 'invalid_ride_status');
    expect(server.callRequests).toEqual([]);
  });

  it('limits each party separately, until the window ends', async () => {
    const { server, rider, driver, rideId } = await createAcceptedRide();
    const { maxCount, windowMs } = RATE_LIMITS.callsPerRideParty;
    for (let count = 0; count < maxCount; count += 1) await rider.call('createCallSession', { rideId });
    await expectRefusal(rider.call('createCallSession', { rideId }), 'rate_limited');
    await driver.call('createCallSession', { rideId });
    server.clock.advance(windowMs);
    await rider.call('createCallSession', { rideId });
    expect(server.callRequests).toHaveLength(maxCount + 2);
  });

  it.each<[string, ServerServices['callMasking']]>([
    ['call_unavailable', null],
    [
      'call_failed',
      { createSession: ({ calleePhone }) => Promise.reject(new Error(`${calleePhone} is busy`)) },
    ],
  ])('refuses with %s and reveals no number', async (code, callMasking) => {
    const { rider, driver, rideId } = await createAcceptedRide({ callMasking });
    await expect(rider.call('createCallSession', { rideId })).rejects.toMatchObject({
      code,
      message: expect.not.stringContaining(driver.phone),
    });
  });
});

describe('createMessage', () => {
  // The SDK logs every denied write.
  beforeAll(() => setLogLevel('silent'));

  it('stores a repeated message once, in its original position', async () => {
    const { server, rider, driver, rideId } = await createAcceptedRide();
    const client = connectClient(server, rider);
    for (const id of ['older', 'newer', 'older'])
      await client.createMessage({ id, rideId, senderId: rider.uid, text: id });
    const messages = await connectClient(server, driver).fetchQuery(queryMessages(rideId));
    expect(messages.map(({ text }) => text)).toEqual(['newer', 'older']);
  });

  it('rejects a message that the rules deny', async () => {
    const { server, rider, rideId } = await createAcceptedRide();
    await expect(
      connectClient(server, rider).createMessage({ id: 'blank', rideId, senderId: rider.uid, text: '' }),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
