import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { estimateRoadDistanceM } from '@/domain/geo/estimateRoute';
import type { Point } from '@/domain/geo/point';
import type { PaymentMethod } from '@/domain/money/types';
import { getBalance, getOwedAmount, topUpWallet } from '@/test/support/money';
import { SAMPLE_AUTO_RULE } from '@/test/support/money/fareRules';
import { setUpMoneyTest } from '@/test/support/money/setUpMoneyTest';
import { DROP_POINT, getPointNearPickup, PICKUP_POINT } from '@/test/support/server';
import { expectRefusal } from '@/test/support/server/expectRefusal';

const createScenario = setUpMoneyTest(SAMPLE_AUTO_RULE);

/** Returns a position every 4 s along a straight road. */
function createTrack(distanceM: number, durationMin: number) {
  const stepCount = durationMin * 15;
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    getPointNearPickup((distanceM * index) / stepCount, 90),
  );
}

async function startRide(paymentMethod: PaymentMethod = 'cash', balance = 0) {
  const { server, rider, driver } = await createScenario();
  if (balance) await topUpWallet(server, rider, balance);
  const rideId = await server.bookRide(rider, { paymentMethod });
  await server.advanceRide(rideId, driver, 'started');
  const startedAt = server.clock.now();

  async function driveTrack(track: Point[]) {
    await server.context.db.runTransaction((transaction) =>
      track.forEach(({ lat, lng }, index) =>
        transaction.set('pings', {
          id: `ping-${index}`,
          rideId,
          driverId: driver.uid,
          riderId: rider.uid,
          lat,
          lng,
          heading: 90,
          accuracyM: 8,
          at: startedAt + index * 4000,
        }),
      ),
    );
    server.clock.advance((track.length - 1) * 4000);
  }
  async function endRide(input: { endedAt?: number; position?: Point } = {}) {
    await driver.call('endRide', { rideId, ...input });
    return server.getDocument('rides', rideId);
  }
  return { server, rider, driver, rideId, startedAt, driveTrack, endRide };
}

describe('the final fare of a ₹105 estimate', () => {
  const outlierTrack = createTrack(2500, 8).map((point, index) =>
    index === 60 ? { ...point, lat: point.lat + 0.018 } : point,
  );
  const driftTrack = createTrack(2500, 8).flatMap((point, index) =>
    index === 60
      ? Array.from({ length: 76 }, (_, step) => ({
          lat: point.lat + 7e-5 * Math.sin(step * 0.9),
          lng: point.lng + 7e-5 * Math.sin(step * 0.5),
        }))
      : [point],
  );

  it.each([
    ['₹68 after 2.5 km in 8 min', createTrack(2500, 8), 6800],
    ['₹157 after 12 km in 40 min', createTrack(12_000, 40), 15_700],
    ['₹68 with one ping 2 km off the road', outlierTrack, 6800],
    ['₹73 with 5 min of GPS drift while parked', driftTrack, 7300],
    ['₹40 when the ride ends where it started', [PICKUP_POINT], 4000],
  ])('is %s', async (_title, track, expectedFare) => {
    const { driveTrack, endRide } = await startRide();
    await driveTrack(track);
    expect(await endRide({ position: track.at(-1) })).toMatchObject({
      estFare: 10_500,
      finalFare: expectedFare,
      amountDue: expectedFare,
    });
  });

  it('estimates from the pickup to the end position without pings, not to the drop', async () => {
    const { server, endRide } = await startRide();
    server.clock.advance(5 * millisecondsInMinute);
    const { actualDistanceM, gapDistanceM } = await endRide({ position: getPointNearPickup(1000, 90) });
    expect(actualDistanceM).toBeGreaterThanOrEqual(1000);
    expect(actualDistanceM).toBeLessThanOrEqual(estimateRoadDistanceM(1001));
    expect(gapDistanceM).toBe(actualDistanceM);
  });
});

describe('endRide', () => {
  it.each([
    ['the tap time', 8, 480, 6800],
    ['startedAt at the earliest', -10, 0, 4000],
    ['the server time at the latest', 600, 1200, 11_000],
  ])('ends the trip at %s', async (_title, offsetMin, actualDurationS, finalFare) => {
    const { server, startedAt, driveTrack, endRide } = await startRide();
    await driveTrack(createTrack(5000, 16));
    server.clock.advance(4 * millisecondsInMinute);
    expect(await endRide({ endedAt: startedAt + offsetMin * millisecondsInMinute })).toMatchObject({
      actualDurationS,
      finalFare,
    });
  });

  it.each(['sweep', 'driver'])('bills to the last ping when the %s ends a ride after 6 h', async (actor) => {
    const { server, rideId, driveTrack, endRide } = await startRide();
    await driveTrack(createTrack(2500, 8));
    server.clock.advance(6 * millisecondsInHour);
    await (actor === 'sweep' ? server.runSweepJobs() : endRide({ position: DROP_POINT }));
    expect(await server.getDocument('rides', rideId)).toMatchObject({ status: 'completed', finalFare: 6800 });
  });

  it('debits a wallet once, and changes nothing when repeated', async () => {
    const { server, rider, driver, driveTrack, endRide } = await startRide('wallet', 50_000);
    await driveTrack(createTrack(6000, 18));
    const ride = await endRide();
    server.clock.advance(millisecondsInMinute);

    expect(ride).toMatchObject({ amountDue: 12_000, paymentStatus: 'paid' });
    expect(await endRide()).toEqual(ride);
    expect(await getBalance(server, rider)).toBe(38_000);
    expect(await getOwedAmount(server, driver)).toBe(12_000);
    expect(await server.listDocuments('notifications', { messageKey: 'ridePaid' })).toMatchObject([
      { userId: rider.uid, kind: 'payment' },
    ]);
  });

  it('debits nothing from a wallet that cannot cover the fare', async () => {
    const { server, rider, rideId, driveTrack, endRide } = await startRide('wallet', 11_999);
    await driveTrack(createTrack(6000, 18));

    expect(await endRide()).toMatchObject({ status: 'completed', paymentStatus: 'unpaid' });
    await expectRefusal(rider.call('payRide', { rideId, paymentMethod: 'wallet' }), 'insufficient_balance');
    expect(await getBalance(server, rider)).toBe(11_999);

    await topUpWallet(server, rider, 1000);
    await rider.call('payRide', { rideId, paymentMethod: 'wallet' });
    expect(await getBalance(server, rider)).toBe(999);
  });

  it('writes a ledger entry with localities and nothing that identifies the rider', async () => {
    const { server, rider, endRide } = await startRide();
    const { pickupLabel, dropLabel, pickupLocality } = await endRide();
    const entries = await server.listDocuments('driverLedger');
    expect(entries).toMatchObject([
      { status: 'awaiting_cash', earnedAmount: 4000, trip: { pickupLocality } },
    ]);
    expect(JSON.stringify(entries)).not.toMatch(new RegExp([pickupLabel, dropLabel, rider.uid].join('|')));
  });

  it('is refused before the start, and for the rider', async () => {
    const { server, rider, driver } = await createScenario();
    const rideId = await server.bookRide(rider);
    await server.advanceRide(rideId, driver, 'arrived');
    await expectRefusal(driver.call('endRide', { rideId }), 'invalid_ride_status');
    await server.advanceRide(rideId, driver, 'started');
    await expectRefusal(rider.call('endRide', { rideId }), 'forbidden');
    await expectRefusal(driver.call('confirmCashPayment', { rideId }), 'invalid_ride_status');
  });
});
