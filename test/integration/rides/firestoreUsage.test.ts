import { RIDE_PING_INTERVAL_MS } from '@/domain/ride/ping';
import { takeRide } from '@/test/support/money';
import { connectClient, createTestServer, DROP, getPointNearPickup, PICKUP } from '@/test/support/server';
import { measureFirestoreUsage, RULE_LOOKUPS_PER_PING } from '@/test/support/server/measureFirestoreUsage';

const RIDE_ID = 'ride';
const BOOKING = {
  rideId: RIDE_ID,
  pickup: PICKUP,
  drop: DROP,
  vehicleType: 'auto',
  paymentMethod: 'cash',
  quotedFare: 100_000,
} as const;

async function setUpParties(driverDistanceM = 100) {
  const server = createTestServer();
  const rider = await server.createRider();
  const driver = await server.createDriver({ position: getPointNearPickup(driverDistanceM) });
  return { server, rider, driver };
}

it.each([
  [100, null, 2],
  [1000, null, 4],
  [2900, null, 5],
  [2900, 'previousRide', 6],
])(
  'offers to a driver at %d m, with previousRideId %s, in at most %d round trips',
  async (distanceM, previousRideId, maxCount) => {
    const { server, rider, driver } = await setUpParties(distanceM);
    const { roundTripCount } = await measureFirestoreUsage(() =>
      rider.call('bookRide', { ...BOOKING, previousRideId }),
    );
    expect((await server.getPendingOffer(driver)).rideId).toBe(RIDE_ID);
    expect(roundTripCount).toBeLessThanOrEqual(maxCount);
  },
);

it('offers to a distant driver in 2 round trips after another search in a sparse area', async () => {
  const { server, rider, driver } = await setUpParties(2900);
  await rider.call('estimateFares', { pickup: PICKUP, drop: DROP });
  const { roundTripCount } = await measureFirestoreUsage(() => rider.call('bookRide', BOOKING));
  expect((await server.getPendingOffer(driver)).rideId).toBe(RIDE_ID);
  expect(roundTripCount).toBe(2);
});

it('writes no document for both of two unrelated rides', async () => {
  const server = createTestServer();
  async function listWrittenPaths() {
    const [rider, driver] = [await server.createRider({ balance: 100_000 }), await server.createDriver()];
    const { writtenPaths } = await measureFirestoreUsage(async () => {
      const { rideId } = await takeRide(server, rider, driver, 'wallet');
      await rider.call('rateRide', { rideId, rating: 5 });
      await driver.call('setDriverOnline', { online: false });
    });
    return writtenPaths;
  }
  const [firstPaths, secondPaths] = [await listWrittenPaths(), await listWrittenPaths()];
  expect(firstPaths).not.toEqual([]);
  expect(firstPaths.filter((path) => secondPaths.includes(path))).toEqual([]);
});

it('accepts, arrives and starts in one read request and one commit each', async () => {
  const { server, rider, driver } = await setUpParties();
  await rider.call('bookRide', BOOKING);
  const { id: offerId } = await server.getPendingOffer(driver);
  const { otp } = await server.getDocument('rideOtps', RIDE_ID);
  for (const runCommand of [
    () => driver.call('acceptOffer', { offerId }),
    () => driver.call('markArrived', { rideId: RIDE_ID }),
    () => driver.call('startRide', { rideId: RIDE_ID, otp }),
  ]) {
    expect((await measureFirestoreUsage(runCommand)).roundTripCount).toBe(2);
  }
});

it('searches an empty area for 90 s in at most 75 reads and 10 writes', async () => {
  const { server, rider } = await setUpParties(5000);
  const { readCount, writeCount } = await measureFirestoreUsage(async () => {
    await rider.call('bookRide', BOOKING);
    await server.advanceTime(90_000);
  });
  expect((await server.getDocument('rides', RIDE_ID)).status).toBe('no_driver');
  expect(readCount).toBeLessThanOrEqual(75);
  expect(writeCount).toBeLessThanOrEqual(10);
});

it('bills a ride of 225 pings at most 2.3 times one write and one read for each ping', async () => {
  const pingCount = 225;
  const { server, rider, driver } = await setUpParties();
  server.clock.advance(-pingCount * RIDE_PING_INTERVAL_MS);
  const pings = Array.from({ length: pingCount }, (_, index) => ({
    ...getPointNearPickup((index * 5000) / (pingCount - 1), 90),
    rideId: RIDE_ID,
    riderId: rider.uid,
    driverId: driver.uid,
    heading: 90,
    accuracyM: 5,
    at: server.clock.now() + index * RIDE_PING_INTERVAL_MS,
  }));
  const serverUsage = await measureFirestoreUsage(async () => {
    await server.bookRide(rider, { rideId: RIDE_ID });
    await driver.call('acceptOffer', { offerId: (await server.getPendingOffer(driver)).id });
    await driver.call('markArrived', { rideId: RIDE_ID });
    await driver.call('startRide', {
      rideId: RIDE_ID,
      otp: (await server.getDocument('rideOtps', RIDE_ID)).otp,
    });
    await connectClient(server, driver).createPings(pings);
    server.clock.advance(pingCount * RIDE_PING_INTERVAL_MS);
    await driver.call('endRide', { rideId: RIDE_ID });
    await driver.call('confirmCashPayment', { rideId: RIDE_ID });
    await rider.call('rateRide', { rideId: RIDE_ID, rating: 5 });
  });
  expect((await server.getDocument('rides', RIDE_ID)).actualDistanceM).toBeCloseTo(5000, -2);

  // The emulator reports neither rule lookups nor listener reads, so they are derived. Each server write
  // is counted as reaching one listener: a ride reaches two, but several other documents reach none.
  const clientOperationCount = pingCount * (2 + RULE_LOOKUPS_PER_PING) + serverUsage.writeCount;
  const operationCount = clientOperationCount + serverUsage.readCount + serverUsage.writeCount;
  expect(operationCount / (2 * pingCount)).toBeLessThanOrEqual(2.3);
});
