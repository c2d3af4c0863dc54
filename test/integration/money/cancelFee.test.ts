import { DEFAULT_DURATIONS } from '@/domain/durations';
import { getOwedAmount, takeRide, topUpWallet } from '@/test/support/money';
import { setUpMoneyTest } from '@/test/support/money/setUpMoneyTest';
import { getPointNearPickup } from '@/test/support/server';

const createScenario = setUpMoneyTest();

/** The driver accepts 1 km from the pickup, and taps Arrived at `remainingDistanceM`. */
async function cancelAfterArrival(remainingDistanceM: number) {
  const { server, rider, driver } = await createScenario();
  const rideId = await server.bookRide(rider);
  await server.advanceRide(rideId, driver, 'arrived');
  await server.mergeDocument('pings', 'ping', {
    rideId,
    ...getPointNearPickup(remainingDistanceM),
    at: server.clock.now(),
  });
  await rider.call('cancelRide', { rideId, acceptedCancelFee: 1000 });
  await rider.call('cancelRide', { rideId, acceptedCancelFee: 1000 });
  await driver.call('setDriverOnline', { online: false });
  return { server, rider, driver, rideId };
}

describe('a ₹10 cancellation fee', () => {
  it('does not apply 3 min after acceptance, and needs consent after that', async () => {
    const { server, rider, driver } = await createScenario();
    async function acceptAndWait(durationMs: number) {
      await driver.call('setDriverOnline', { online: true, position: getPointNearPickup(1000) });
      const { id } = await server.advanceRide(await server.bookRide(rider), driver, 'accepted');
      server.clock.advance(durationMs);
      return id;
    }
    await rider.call('cancelRide', { rideId: await acceptAndWait(DEFAULT_DURATIONS.freeCancelPeriodMs) });
    const rideId = await acceptAndWait(DEFAULT_DURATIONS.freeCancelPeriodMs + 1);

    await expect(rider.call('cancelRide', { rideId })).rejects.toMatchObject({
      code: 'cancel_fee_not_accepted',
      params: { cancelFee: 1000 },
    });
    await driver.call('cancelRide', { rideId });
    expect(await server.getDocument('users', rider.uid)).toMatchObject({ cancelFeesDue: [] });
  });

  it.each([
    ['wallet', 50, 1000, 12_000],
    ['cash', 800, 1000, -1000],
    ['wallet', 990, 0, 12_000],
  ] as const)(
    'paid by %s, with the driver %d m away, credits that driver %d paise',
    async (method, distanceM, expectedCredit, expectedNextOwed) => {
      const { server, rider, driver } = await cancelAfterArrival(distanceM);
      const nextDriver = await server.createDriver();
      await topUpWallet(server, rider, 13_000);
      const ride = await takeRide(server, rider, nextDriver, method);
      if (method === 'cash') await nextDriver.call('confirmCashPayment', { rideId: ride.id });

      expect(ride).toMatchObject({ finalFare: 12_000, amountDue: 13_000 });
      expect(ride.fareLineItems).toContainEqual({ kind: 'cancel_fee', amount: 1000 });
      expect(await getOwedAmount(server, driver)).toBe(expectedCredit);
      expect(await getOwedAmount(server, nextDriver)).toBe(expectedNextOwed);
      expect(await takeRide(server, rider, nextDriver, 'cash')).toMatchObject({ amountDue: 12_000 });
    },
  );

  it('is due again when the ride that reserved it is cancelled or finds no driver', async () => {
    const { server, rider, rideId } = await cancelAfterArrival(50);
    const getFeesDue = async () => (await server.getDocument('users', rider.uid)).cancelFeesDue;

    await rider.call('cancelRide', { rideId: await server.bookRide(rider) });
    await server.bookRide(rider);
    expect(await getFeesDue()).toEqual([]);
    server.clock.advance(DEFAULT_DURATIONS.searchTimeoutMs);
    await server.runSweepJobs();
    expect(await getFeesDue()).toEqual([{ rideId, amount: 1000 }]);
  });
});
