import { SAMPLE_AUTO_RULE } from '@/test/support/money/fareRules';
import { createTestServer, DROP, getPointNearPickup, PICKUP, PICKUP_POINT } from '@/test/support/server';
import { expectRefusal } from '@/test/support/server/expectRefusal';

const BOOKING = {
  rideId: 'ride',
  pickup: PICKUP,
  drop: DROP,
  vehicleType: 'auto',
  paymentMethod: 'cash',
  quotedFare: 10_500,
} as const;

async function setUpRider(overrides: Parameters<typeof createTestServer>[0] = {}) {
  const server = createTestServer(overrides);
  await server.mergeDocument('fareRules', 'auto', SAMPLE_AUTO_RULE);
  return { server, rider: await server.createRider() };
}

describe('estimateFares', () => {
  it('prices 5 km and 15 min at ₹105, with a pickup ETA only for a type that has a driver', async () => {
    const { server, rider } = await setUpRider();
    await server.createDriver();
    expect(await rider.call('estimateFares', { pickup: PICKUP, drop: DROP })).toEqual({
      distanceM: 5000,
      durationS: 900,
      options: [
        { vehicleType: 'bike', fare: expect.any(Number), pickupEtaS: null },
        { vehicleType: 'auto', fare: 10_500, pickupEtaS: 225 },
        { vehicleType: 'cab', fare: expect.any(Number), pickupEtaS: null },
      ],
    });
  });

  it('accepts a search result as a stop and a stop as a point, but no other key', async () => {
    const { server, rider } = await setUpRider();
    const drop = { ...DROP, localityLabel: 'Bengaluru' };
    await rider.call('getNearbyDrivers', PICKUP);
    await rider.call('estimateFares', { pickup: PICKUP, drop });
    await expectRefusal(rider.call('getNearbyDrivers', { ...PICKUP, radiusM: 1 } as never), 'invalid_input');
    await rider.call('bookRide', { ...BOOKING, drop });
    expect(await server.getDocument('rides', 'ride')).toMatchObject({ dropLabel: DROP.label });
  });

  it.each([
    ['outside_service_area', { lat: 0, lng: 0 }],
    ['trip_too_short', getPointNearPickup(99)],
    ['trip_too_long', getPointNearPickup(100_100)],
  ])('refuses with %s, as bookRide does', async (code, point) => {
    const { rider } = await setUpRider();
    const trip = { pickup: { ...point, label: 'Elsewhere' }, drop: PICKUP };
    await expect(rider.call('estimateFares', trip)).rejects.toMatchObject({ code });
    await expect(rider.call('bookRide', { ...BOOKING, ...trip })).rejects.toMatchObject({ code });
  });
});

describe('getNearbyDrivers', () => {
  it('returns a few rounded positions with a vehicle type and nothing else', async () => {
    const { server, rider } = await setUpRider();
    await server.createDriver({ vehicleType: 'bike', position: { lat: 12.97712, lng: 77.60881 } });
    for (const distanceM of [2000, 400, 600, 800])
      await server.createDriver({ position: getPointNearPickup(distanceM) });
    await server.createDriver({ vehicleType: 'cab', position: getPointNearPickup(3100) });
    expect((await rider.call('getNearbyDrivers', PICKUP_POINT)).drivers).toEqual([
      { vehicleType: 'bike', lat: 12.977, lng: 77.609 },
      ...[12.979, 12.981, 12.983].map((lat) => ({ vehicleType: 'auto', lat, lng: 77.607 })),
    ]);
    expect(await rider.call('getNearbyDrivers', { lat: 90, lng: 0 })).toEqual({ drivers: [] });
  });
});

describe('bookRide', () => {
  it('stores the ride with its fare rule, and keeps the OTP and phone number out of it', async () => {
    const { server, rider } = await setUpRider();
    await rider.call('bookRide', { ...BOOKING, pickupNote: ' Gate 2 ' });
    const ride = await server.getDocument('rides', 'ride');
    expect(ride).toMatchObject({
      status: 'requested',
      riderId: rider.uid,
      riderFirstName: 'Asha',
      estFare: 10_500,
      fareRule: SAMPLE_AUTO_RULE,
      pickupNote: 'Gate 2',
      paymentStatus: 'unpaid',
      deadlineAt: server.clock.now() + 90_000,
    });
    expect(ride).not.toHaveProperty('otp');
    expect(JSON.stringify(ride)).not.toContain(rider.phone.slice(3));
    expect((await server.getDocument('rideOtps', 'ride')).otp).toMatch(/^\d{4}$/);
    expect((await server.getDocument('users', rider.uid)).activeRideId).toBe('ride');
  });

  it('changes nothing when repeated, even after the fare has risen', async () => {
    const { server, rider } = await setUpRider();
    await server.createDriver();
    await server.createDriver();
    await rider.call('bookRide', BOOKING);
    const readState = () =>
      Promise.all((['rides', 'rideOtps', 'offers'] as const).map((name) => server.listDocuments(name)));
    const expectedState = await readState();
    await server.mergeDocument('fareRules', 'auto', { baseFare: 9000 });
    await rider.call('bookRide', BOOKING);
    expect(await readState()).toEqual(expectedState);
  });

  it('creates one ride when a rider sends two bookings at once', async () => {
    const { server, rider } = await setUpRider();
    const results = await Promise.allSettled(
      ['first', 'second'].map((rideId) => rider.call('bookRide', { ...BOOKING, rideId })),
    );
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'ride_in_progress' } },
    ]);
    expect(await server.listDocuments('rides')).toHaveLength(1);
  });

  it('refuses a fare above quotedFare with the new fare, and books a lower fare as it is', async () => {
    const { server, rider } = await setUpRider();
    await expect(rider.call('bookRide', { ...BOOKING, quotedFare: 10_400 })).rejects.toMatchObject({
      code: 'fare_changed',
      params: { fare: 10_500 },
    });
    await rider.call('bookRide', { ...BOOKING, quotedFare: 20_000 });
    expect((await server.getDocument('rides', 'ride')).estFare).toBe(10_500);
  });

  it('refuses a low wallet, unavailable UPI and a pending deletion, and makes no offer', async () => {
    const { server, rider } = await setUpRider({ paymentGateway: null });
    await server.createDriver();
    await expectRefusal(
      rider.call('bookRide', { ...BOOKING, paymentMethod: 'wallet' }),
      'insufficient_balance',
    );
    await expectRefusal(rider.call('bookRide', { ...BOOKING, paymentMethod: 'upi' }), 'payment_unavailable');
    await server.mergeDocument('users', rider.uid, { deletionRequestedAt: server.clock.now() });
    await expectRefusal(rider.call('bookRide', BOOKING), 'deletion_pending');
    expect(await server.listDocuments('rides')).toEqual([]);
    expect(await server.listDocuments('offers')).toEqual([]);
  });

  it('refuses a rider who has an unpaid ride', async () => {
    const { server, rider } = await setUpRider();
    const driver = await server.createDriver();
    const rideId = await server.bookRide(rider, { paymentMethod: 'upi' });
    await server.advanceRide(rideId, driver, 'completed');
    await expect(rider.call('bookRide', BOOKING)).rejects.toMatchObject({
      code: 'unpaid_ride',
      params: { rideId },
    });
  });

  it("refuses another rider's rideId, and a user with no profile", async () => {
    const { server, rider } = await setUpRider();
    await expectRefusal((await server.createUser()).call('bookRide', BOOKING), 'profile_required');
    await rider.call('bookRide', BOOKING);
    await expectRefusal((await server.createRider()).call('bookRide', BOOKING), 'forbidden');
  });

  it("ends the rider's overdue search when its tasks were lost", async () => {
    const { server, rider } = await setUpRider();
    const driver = await server.createDriver();
    const firstRideId = await server.bookRide(rider);
    server.clock.advance(90_000);
    await driver.call('setDriverOnline', { online: true, position: PICKUP_POINT });
    await rider.call('bookRide', BOOKING);
    expect((await server.getDocument('rides', firstRideId)).status).toBe('no_driver');
    expect((await server.getDocument('users', rider.uid)).activeRideId).toBe('ride');
    expect(await server.listDocuments('offers', { response: 'pending' })).toMatchObject([{ rideId: 'ride' }]);
  });
});
