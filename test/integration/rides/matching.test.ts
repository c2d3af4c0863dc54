import { runTask } from '@/functions/src/operations/backgroundJobs';
import {
  createTestServer,
  getPointNearPickup,
  PICKUP,
  PICKUP_POINT,
  type TestServer,
  type TestUser,
} from '@/test/support/server';
import { expectRefusal } from '@/test/support/server/expectRefusal';

let server: TestServer;
let rider: TestUser;

beforeEach(async () => {
  server = createTestServer();
  rider = await server.createRider();
});

const createDriverAt = (distanceM: number, heading = 0) =>
  server.createDriver({ position: getPointNearPickup(distanceM, heading) });
const listPendingOffers = () => server.listDocuments('offers', { response: 'pending' });
const getRideStatus = async (rideId: string) => (await server.getDocument('rides', rideId)).status;

async function declinePendingOffer(driver: TestUser) {
  await driver.call('declineOffer', { offerId: (await server.getPendingOffer(driver)).id });
}

describe('candidates', () => {
  it('offers the ride for 15 s to the nearest eligible driver, without an address', async () => {
    await createDriverAt(10);
    server.clock.advance(60_000);
    await server.createDriver({ vehicleType: 'bike', position: PICKUP_POINT });
    await (await createDriverAt(20)).call('setDriverOnline', { online: false });
    await server.mergeDocument('driverProfiles', (await createDriverAt(30)).uid, { status: 'suspended' });
    await createDriverAt(1010, 200);
    const driver = await createDriverAt(1000);

    const rideId = await server.bookRide(rider);
    const offers = await listPendingOffers();
    expect(offers).toMatchObject([
      { rideId, driverId: driver.uid, pickupDistanceM: 1000, expiresAt: server.clock.now() + 15_000 },
    ]);
    expect(JSON.stringify(offers)).not.toContain(PICKUP.label);
  });

  it('asks drivers within 3 km one at a time and once each, then sets no_driver at 90 s', async () => {
    const first = await createDriverAt(100);
    const second = await createDriverAt(1200, 90);
    const third = await createDriverAt(2990, 225);
    await createDriverAt(3010);
    const rideId = await server.bookRide(rider);

    await declinePendingOffer(first);
    await server.advanceTime(14_999);
    expect(await listPendingOffers()).toMatchObject([{ driverId: second.uid }]);
    await server.advanceTime(1);
    expect(await listPendingOffers()).toMatchObject([{ driverId: third.uid }]);
    await server.advanceTime(74_999);
    expect(await getRideStatus(rideId)).toBe('requested');
    await server.advanceTime(1);

    expect(await getRideStatus(rideId)).toBe('no_driver');
    expect((await server.listDocuments('offers')).map(({ response }) => response)).toEqual([
      'declined',
      'expired',
      'expired',
    ]);
    expect((await server.getDocument('users', rider.uid)).activeRideId).toBeNull();
    expect(await server.listDocuments('driverProfiles', { activeOfferId: null })).toHaveLength(4);
    expect(await server.listDocuments('notifications')).toMatchObject([
      { userId: rider.uid, messageKey: 'noDriverFound' },
    ]);
    expect(server.pendingTasks).toEqual([]);
  });

  it('offers within 3 s to a driver who comes online 20 s into the search', async () => {
    await server.bookRide(rider);
    await server.advanceTime(20_000);
    const driver = await createDriverAt(2500, 135);
    await server.advanceTime(3_000);
    expect(await listPendingOffers()).toMatchObject([{ driverId: driver.uid }]);
  });

  it('gives a driver one of two concurrent bookings, and the other after a decline', async () => {
    const driver = await server.createDriver();
    const riders = [rider, await server.createRider()];
    const rideIds = await Promise.all(riders.map((user) => server.bookRide(user)));
    const offers = await listPendingOffers();
    expect(offers).toHaveLength(1);
    await declinePendingOffer(driver);
    await server.advanceTime(3_000);
    expect(await listPendingOffers()).toMatchObject([
      { rideId: rideIds.find((id) => id !== offers[0]!.rideId) },
    ]);
  });

  it('gives 12 concurrent bookings at one pickup 12 different drivers', async () => {
    const indexes = Array.from({ length: 12 }, (_, index) => index);
    await Promise.all(indexes.map((index) => createDriverAt(50 * index)));
    const riders = await Promise.all(indexes.map(() => server.createRider()));
    await Promise.all(riders.map((user) => server.bookRide(user)));
    await server.advanceTime(3_000);
    const offers = await listPendingOffers();
    expect(offers).toHaveLength(12);
    expect(new Set(offers.map(({ driverId }) => driverId)).size).toBe(12);
    expect(new Set(offers.map(({ rideId }) => rideId)).size).toBe(12);
  });

  it('offers a driver who has booked a ride neither that ride nor another until it ends', async () => {
    const driver = await server.createDriver();
    const ownRideId = await server.bookRide(driver);
    const otherRideId = await server.bookRide(rider);
    await server.advanceTime(6_000);
    expect(await server.listDocuments('offers')).toEqual([]);
    await driver.call('cancelRide', { rideId: ownRideId });
    await server.advanceTime(3_000);
    expect(await listPendingOffers()).toMatchObject([{ rideId: otherRideId }]);
  });

  it.each([
    ['goes offline', (driver: TestUser) => driver.call('setDriverOnline', { online: false })],
    ['books a ride', (driver: TestUser) => server.bookRide(driver, { vehicleType: 'cab' })],
  ])('moves an offer to the next driver when its driver %s', async (_name, runAction) => {
    const first = await createDriverAt(100);
    const second = await createDriverAt(200);
    await server.bookRide(rider);
    await runAction(first);
    expect(await listPendingOffers()).toMatchObject([{ driverId: second.uid }]);
  });

  it('excludes each driver who cancelled an earlier booking of the trip', async () => {
    const cancellingDrivers = [await createDriverAt(100), await createDriverAt(200)];
    const lastDriver = await createDriverAt(300);
    let rideId = await server.bookRide(rider);
    for (const driver of cancellingDrivers) {
      await server.advanceRide(rideId, driver, 'accepted');
      await driver.call('cancelRide', { rideId });
      rideId = await server.bookRide(rider, { previousRideId: rideId });
    }
    expect(await listPendingOffers()).toMatchObject([{ rideId, driverId: lastDriver.uid }]);
  });
});

describe('acceptOffer', () => {
  it('makes one assignment when it arrives twice at once', async () => {
    const driver = await server.createDriver();
    const rideId = await server.bookRide(rider);
    const input = { offerId: (await server.getPendingOffer(driver)).id };
    await Promise.all([driver.call('acceptOffer', input), driver.call('acceptOffer', input)]);
    await server.advanceTime(90_000);

    const ride = await server.getDocument('rides', rideId);
    expect(ride).toMatchObject({ status: 'accepted', driverId: driver.uid, driver: { name: 'Ravi Kumar' } });
    expect(JSON.stringify(ride)).not.toContain(driver.phone.slice(3));
    expect(await server.getDocument('driverProfiles', driver.uid)).toMatchObject({
      activeRideId: rideId,
      activeOfferId: null,
    });
    expect(await server.listDocuments('notifications')).toMatchObject([
      { userId: rider.uid, messageKey: 'driverAssigned' },
    ]);
    await expectRefusal(driver.call('declineOffer', input), 'invalid_ride_status');
  });

  it.each([
    [89, undefined, 'accepted'],
    [91, 'offer_unavailable', 'no_driver'],
  ])(
    'at %d s after booking has refusal %s and status %s, with no task delivered',
    async (elapsedS, expectedCode, expectedStatus) => {
      const rideId = await server.bookRide(rider);
      await server.advanceTime(80_000);
      const driver = await server.createDriver();
      await server.advanceTime(1_000);
      const offer = await server.getPendingOffer(driver);
      expect(offer.expiresAt - offer.sentAt).toBe(9_000);
      server.clock.advance((elapsedS - 81) * 1000);
      expect(await driver.call('acceptOffer', { offerId: offer.id }).catch(({ code }) => code)).toBe(
        expectedCode,
      );
      expect(await getRideStatus(rideId)).toBe(expectedStatus);
    },
  );

  it('refuses another driver, a suspended driver and a cancelled ride', async () => {
    const driver = await createDriverAt(100);
    const otherDriver = await createDriverAt(200);
    const rideId = await server.bookRide(rider);
    const input = { offerId: (await server.getPendingOffer(driver)).id };
    await expectRefusal(otherDriver.call('acceptOffer', input), 'not_found');
    await expectRefusal(otherDriver.call('declineOffer', input), 'not_found');
    await server.mergeDocument('driverProfiles', driver.uid, { status: 'suspended' });
    await expectRefusal(driver.call('acceptOffer', input), 'driver_not_approved');
    await server.mergeDocument('driverProfiles', driver.uid, { status: 'approved' });
    await rider.call('cancelRide', { rideId });
    await expectRefusal(driver.call('acceptOffer', input), 'offer_unavailable');
    expect((await server.getDocument('driverProfiles', driver.uid)).activeOfferId).toBeNull();
  });
});

describe('unreliable tasks', () => {
  it('ignores a task that is early or repeated', async () => {
    await createDriverAt(100);
    await createDriverAt(200);
    await createDriverAt(300);
    const task = { name: 'advanceMatching', rideId: await server.bookRide(rider) } as const;
    await runTask(server.context, task);
    expect(await server.listDocuments('offers')).toHaveLength(1);
    await server.advanceTime(15_000);
    await runTask(server.context, task);
    expect(await server.listDocuments('offers')).toHaveLength(2);
    expect(server.pendingTasks).toHaveLength(1);
  });

  it('lets only the rider run an overdue step', async () => {
    const first = await createDriverAt(100);
    const second = await createDriverAt(200);
    const rideId = await server.bookRide(rider);
    server.clock.advance(17_000);
    await expectRefusal(first.call('advanceSearch', { rideId }), 'not_found');
    await rider.call('advanceSearch', { rideId });
    expect(await listPendingOffers()).toMatchObject([{ driverId: second.uid }]);
  });

  it('offers another ride to a driver whose expired offer no task has closed', async () => {
    const driver = await server.createDriver();
    const firstRideId = await server.bookRide(rider);
    server.clock.advance(18_000);
    const secondRideId = await server.bookRide(await server.createRider());
    expect(await listPendingOffers()).toMatchObject([{ rideId: secondRideId }]);
    await rider.call('advanceSearch', { rideId: firstRideId });
    expect((await server.getDocument('driverProfiles', driver.uid)).activeOfferId).toBe(
      (await server.getPendingOffer(driver)).id,
    );
  });
});
