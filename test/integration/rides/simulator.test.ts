import { setTimeout as sleep } from 'node:timers/promises';

import { City } from '@/dev/simulator/city';
import { SimulatedDriver } from '@/dev/simulator/simulatedDriver';
import { SimulatedRider } from '@/dev/simulator/simulatedRider';
import type { Point } from '@/domain/geo/point';
import {
  connectClient,
  createTestServer,
  getPointNearPickup,
  PICKUP_POINT,
  type TestUser,
} from '@/test/support/server';

const MYSURU = { lat: 12.3052, lng: 76.6552 };

let stopSimulator: () => Promise<unknown>;

afterEach(() => stopSimulator());

async function startSimulator(center: Point) {
  const server = createTestServer();
  const users = await Promise.all([server.createDriver({ online: false }), server.createRider()]);
  const abortController = new AbortController();
  const city = new City(
    server.firestore,
    users.map(({ uid }) => uid),
    {
      smsGateway: server.context.smsGateway,
      log: jest.fn(),
      speedFactor: 100,
      signal: abortController.signal,
    },
  );
  const connectAccount = (user: TestUser) => ({
    ...user,
    name: 'Simulated',
    client: connectClient(server, user),
  });
  const driver = new SimulatedDriver(city, connectAccount(users[0]), center);
  await driver.goOnline();
  const runs = Promise.all([
    driver.serveRides(),
    new SimulatedRider(city, connectAccount(users[1])).takeRides(),
  ]);
  stopSimulator = () => {
    abortController.abort();
    return runs;
  };

  async function waitUntil(isReady: () => Promise<boolean> | boolean) {
    while (!(await isReady())) await sleep(20, undefined, { signal: abortController.signal });
  }
  const waitForOffer = ({ uid }: TestUser) =>
    waitUntil(async () => (await server.listDocuments('offers', { driverId: uid })).length > 0);
  return { server, city, waitUntil, waitForOffer };
}

it("completes a human's ride from a pickup in another city, and confirms the cash", async () => {
  const { server, waitUntil } = await startSimulator(MYSURU);
  const rider = await server.createRider();
  const rideId = await server.bookRide(rider);
  await waitUntil(async () => (await rider.call('getNearbyDrivers', PICKUP_POINT)).drivers.length > 0);
  await server.advanceTime(3_000);
  await waitUntil(async () => (await server.getDocument('rides', rideId)).paymentStatus === 'paid');
  expect(await server.getDocument('rides', rideId)).toMatchObject({ status: 'completed', otpVerified: true });
});

it("leaves a human's ride to a human driver who is further away", async () => {
  const { server, city, waitUntil, waitForOffer } = await startSimulator(PICKUP_POINT);
  const driver = await server.createDriver({ online: false });
  // Keeps the simulated rider from booking this driver.
  city.reservedDriverIds.add(driver.uid);
  await driver.call('setDriverOnline', { online: true, position: getPointNearPickup(2500) });
  await waitUntil(() => city.listIdleHumanDrivers().length > 0);
  await server.bookRide(await server.createRider());
  await waitForOffer(driver);
  expect(await server.listDocuments('offers')).toMatchObject([
    { response: 'declined' },
    { response: 'pending', driverId: driver.uid },
  ]);
});

it('books a human driver, shares the OTP by SMS and chat, and rates the ride', async () => {
  const { server, waitUntil, waitForOffer } = await startSimulator(PICKUP_POINT);
  const driver = await server.createDriver({ position: PICKUP_POINT });
  await waitForOffer(driver);
  const { rideId } = await server.getPendingOffer(driver);
  await server.advanceRide(rideId, driver, 'accepted');
  await waitUntil(() => server.smsMessages.length > 0);
  const text = expect.stringContaining((await server.getDocument('rideOtps', rideId)).otp);
  expect(server.smsMessages).toMatchObject([{ phone: driver.phone, text }]);
  expect(await server.listDocuments('messages')).toMatchObject([{ rideId, text }]);

  await server.advanceRide(rideId, driver, 'completed');
  await waitUntil(async () => (await server.getDocument('rides', rideId)).rating !== null);
  expect((await server.getDocument('driverProfiles', driver.uid)).ratingAvg).toBeGreaterThanOrEqual(4);
});
