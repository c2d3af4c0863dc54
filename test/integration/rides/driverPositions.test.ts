import { setLogLevel } from 'firebase/firestore/lite';

import { DEFAULT_DURATIONS } from '@/domain/durations';
import { queryLatestPing } from '@/services/backend/queries/pingQueries';
import { connectClient, createTestServer, getPointNearPickup, PICKUP_POINT } from '@/test/support/server';

const { staleDriverTimeoutMs } = DEFAULT_DURATIONS;

beforeAll(() => setLogLevel('silent'));

it('lets only an approved driver go online', async () => {
  const server = createTestServer();
  for (const [user, code] of [
    [await server.createDriver({ status: 'pending' }), 'driver_not_approved'],
    [await server.createDriver({ status: 'suspended' }), 'driver_not_approved'],
    [await server.createRider(), 'forbidden'],
  ] as const) {
    await expect(user.call('setDriverOnline', { online: true })).rejects.toMatchObject({ code });
  }
});

it('matches a driver who went online without a position once the app writes one', async () => {
  const server = createTestServer();
  const driver = await server.createDriver({ online: false });
  await driver.call('setDriverOnline', { online: true, deviceId: 'phone' });
  const rideId = await server.bookRide(await server.createRider());
  expect(await server.listDocuments('offers')).toEqual([]);
  await connectClient(server, driver).updateDriverPosition(driver.uid, getPointNearPickup(500), 'phone');
  await server.advanceTime(3_000);
  expect(await server.getPendingOffer(driver)).toMatchObject({ rideId, pickupDistanceM: 500 });
});

it('ignores the first phone after the driver goes online on a second one', async () => {
  const server = createTestServer();
  const driver = await server.createDriver({ online: false });
  const client = connectClient(server, driver);
  const secondPoint = getPointNearPickup(2000);
  await driver.call('setDriverOnline', { online: true, deviceId: 'first' });
  await client.updateDriverPosition(driver.uid, PICKUP_POINT, 'first');
  await driver.call('setDriverOnline', { online: true, deviceId: 'second' });
  await client.updateDriverPosition(driver.uid, secondPoint, 'second');

  await expect(client.updateDriverPosition(driver.uid, PICKUP_POINT, 'first')).rejects.toMatchObject({
    code: 'permission-denied',
  });
  await driver.call('setDriverOnline', { online: false, deviceId: 'first' });
  expect(await server.getDocument('driverProfiles', driver.uid)).toMatchObject({
    online: true,
    activeDeviceId: 'second',
    lastLat: secondPoint.lat,
  });
});

it('sets a driver offline 30 min after the last position, and tells the driver', async () => {
  const server = createTestServer();
  const { uid } = await server.createDriver();
  await server.mergeDocument('driverProfiles', uid, { lastSeenAt: server.clock.now() + 1000 });
  server.clock.advance(staleDriverTimeoutMs);
  await server.runSweepJobs();
  expect((await server.getDocument('driverProfiles', uid)).online).toBe(true);
  server.clock.advance(1000);
  await server.runSweepJobs();
  await server.runSweepJobs();
  expect((await server.getDocument('driverProfiles', uid)).online).toBe(false);
  expect(await server.listDocuments('notifications')).toMatchObject([
    { userId: uid, messageKey: 'driverSetOffline' },
  ]);
});

it('stores late and repeated pings once, and shows the rider the latest capture', async () => {
  const server = createTestServer();
  const [rider, driver] = await Promise.all([server.createRider(), server.createDriver()]);
  const rideId = await server.bookRide(rider);
  await server.advanceRide(rideId, driver, 'accepted');
  const pings = Array.from({ length: 60 }, (_, index) => ({
    ...getPointNearPickup(index * 20),
    rideId,
    riderId: rider.uid,
    driverId: driver.uid,
    heading: 180,
    accuracyM: null,
    // iOS reports capture times with a fraction of a millisecond.
    at: server.clock.now() - index * 4000 + 0.25,
  }));
  const client = connectClient(server, driver);
  await client.createPings(pings.slice(0, 2));
  await client.createPings(pings);
  expect(await server.listDocuments('pings')).toHaveLength(60);
  expect(await connectClient(server, rider).fetchQuery(queryLatestPing(rideId, rider.uid))).toMatchObject([
    { at: server.clock.now() },
  ]);
});
