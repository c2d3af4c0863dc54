import { millisecondsInDay } from 'date-fns/constants';

import { DEFAULT_DURATIONS } from '@/domain/durations';
import { shouldCollectCash } from '@/domain/money/ridePayment';
import {
  getBalance,
  getOrder,
  getOwedAmount,
  sendCallback,
  startTopUp,
  takeRide,
  topUpWallet,
} from '@/test/support/money';
import { setUpMoneyTest } from '@/test/support/money/setUpMoneyTest';
import { expectRefusal } from '@/test/support/server/expectRefusal';

const createScenario = setUpMoneyTest();

async function startUpiPayment() {
  const { server, rider, driver } = await createScenario();
  const { rideId } = await takeRide(server, rider, driver, 'upi');
  const openOrder = async () => getOrder(await rider.call('payRide', { rideId, paymentMethod: 'upi' }));
  const getRide = () => server.getDocument('rides', rideId);
  return { server, rider, driver, rideId, order: await openOrder(), openOrder, getRide };
}

describe('a ₹120 UPI ride', () => {
  it('reuses its open order, and gets a new one after a failure', async () => {
    const { server, rider, driver, rideId, order, openOrder, getRide } = await startUpiPayment();
    expect(await openOrder()).toEqual(order);
    await sendCallback(server, order, 'failure');
    expect(await getRide()).toMatchObject({ paymentStatus: 'failed' });
    await expect(server.bookRide(rider)).rejects.toMatchObject({
      code: 'unpaid_ride',
      params: { rideId, amount: 12_000 },
    });

    const secondOrder = await openOrder();
    await sendCallback(server, order, 'failure');
    expect(await getRide()).toMatchObject({ paymentStatus: 'pending' });
    await sendCallback(server, secondOrder, 'success');
    expect(await getRide()).toMatchObject({ paymentStatus: 'paid', paymentMethod: 'upi' });
    expect(await getOwedAmount(server, driver)).toBe(12_000);
    expect(await rider.call('payRide', { rideId, paymentMethod: 'upi' })).toEqual({});
    await server.bookRide(rider);
  });

  it('switches to cash, and a later success goes to the wallet once', async () => {
    const { server, rider, driver, rideId, order, getRide } = await startUpiPayment();
    await expectRefusal(driver.call('confirmCashPayment', { rideId }), 'cash_not_due');
    await rider.call('payRide', { rideId, paymentMethod: 'cash' });
    expect(shouldCollectCash(await getRide())).toBe(true);
    await driver.call('confirmCashPayment', { rideId });
    await sendCallback(server, order, 'success');
    await sendCallback(server, order, 'success');

    expect(await getRide()).toMatchObject({ paymentStatus: 'paid', paymentMethod: 'cash' });
    expect([await getBalance(server, rider), await getOwedAmount(server, driver)]).toEqual([12_000, 0]);
  });

  it('is paid by a success that comes before the driver confirms cash', async () => {
    const { server, rider, driver, rideId, order, getRide } = await startUpiPayment();
    await rider.call('payRide', { rideId, paymentMethod: 'cash' });
    await sendCallback(server, order, 'success');
    expect(shouldCollectCash(await getRide())).toBe(false);
    await expectRefusal(driver.call('confirmCashPayment', { rideId }), 'ride_already_paid');
  });

  it.each([true, false])(
    'sends money for an expired order to the wallet (sweep has run: %s)',
    async (hasSweepRun) => {
      const { server, rider, order, getRide } = await startUpiPayment();
      server.clock.advance(DEFAULT_DURATIONS.paymentOrderTimeoutMs);
      if (hasSweepRun) await server.runSweepJobs();
      await sendCallback(server, order, 'success');
      expect(await getRide()).toMatchObject({ paymentStatus: 'failed' });
      expect(await getBalance(server, rider)).toBe(12_000);
    },
  );

  it('is paid once when the wallet and the callback arrive concurrently', async () => {
    const { server, rider, driver, rideId, order } = await startUpiPayment();
    await topUpWallet(server, rider, 12_000);
    await Promise.all([
      rider.call('payRide', { rideId, paymentMethod: 'wallet' }),
      sendCallback(server, order, 'success'),
      sendCallback(server, order, 'success'),
    ]);
    expect([await getBalance(server, rider), await getOwedAmount(server, driver)]).toEqual([12_000, 12_000]);
  });

  it('books late money to the anonymous ids of deleted accounts', async () => {
    const { server, rider, driver, order, getRide } = await startUpiPayment();
    const topUpOrder = await startTopUp(rider, 5000);
    for (const user of [rider, driver]) await user.call('requestDataDeletion', {});
    server.clock.advance(15 * millisecondsInDay);
    await server.runHourlyJobs();
    await server.runSweepJobs();
    await sendCallback(server, order, 'success');
    await sendCallback(server, topUpOrder, 'success');

    const { riderId } = await getRide();
    expect(riderId).not.toBe(rider.uid);
    expect(await getBalance(server, { uid: riderId })).toBe(17_000);
    expect(await server.listDocuments('users')).toEqual([]);
    expect(await server.listDocuments('notifications')).toEqual([]);
  });
});

describe('a ₹120 cash ride', () => {
  it('is paid only by the driver, and can be rated afterwards', async () => {
    const { server, rider, driver } = await createScenario();
    const { rideId } = await takeRide(server, rider, driver, 'cash');
    await expectRefusal(rider.call('confirmCashPayment', { rideId }), 'forbidden');
    await driver.call('confirmCashPayment', { rideId });
    await driver.call('confirmCashPayment', { rideId });
    await rider.call('payRide', { rideId, paymentMethod: 'cash' });
    await rider.call('rateRide', { rideId, rating: 4 });

    await expectRefusal(driver.call('disputeCashPayment', { rideId }), 'ride_already_paid');
    expect(await server.getDocument('rides', rideId)).toMatchObject({ paymentStatus: 'paid', rating: 4 });
    expect(await server.getDocument('driverBalances', driver.uid)).toMatchObject({
      owedAmount: 0,
      recentDays: [{ tripCount: 1, earnedAmount: 12_000, cashAmount: 12_000 }],
    });
  });

  it('allows one more booking while unconfirmed, but not two', async () => {
    const { server, rider, driver } = await createScenario();
    const { rideId } = await takeRide(server, rider, driver, 'cash');
    await takeRide(server, rider, driver, 'cash');
    await expectRefusal(server.bookRide(rider), 'unpaid_ride');
    await driver.call('confirmCashPayment', { rideId });
    await server.bookRide(rider);
  });

  it.each([
    ['booked as cash', 'cash', false, 'paid'],
    ['disputed', 'cash', true, 'pending'],
    ['booked as UPI', 'upi', false, 'pending'],
  ] as const)(
    'after 24 h without confirmation, when %s',
    async (_title, bookedMethod, isDisputed, paymentStatus) => {
      const { server, rider, driver } = await createScenario();
      const { rideId } = await takeRide(server, rider, driver, bookedMethod);
      if (isDisputed) await driver.call('disputeCashPayment', { rideId });
      await rider.call('payRide', { rideId, paymentMethod: 'cash' });

      server.clock.advance(millisecondsInDay - 1);
      await server.runSweepJobs();
      expect(await server.getDocument('rides', rideId)).toMatchObject({ paymentStatus: 'pending' });
      server.clock.advance(1);
      await server.runSweepJobs();
      expect(await server.getDocument('rides', rideId)).toMatchObject({ paymentStatus });
    },
  );

  it('gives the driver 24 h to answer after the rider switches to UPI and back', async () => {
    const { server, rider, driver } = await createScenario();
    const { rideId } = await takeRide(server, rider, driver, 'cash');
    await rider.call('payRide', { rideId, paymentMethod: 'upi' });
    server.clock.advance(millisecondsInDay);
    await rider.call('payRide', { rideId, paymentMethod: 'cash' });
    server.clock.advance(millisecondsInDay - 1);
    await server.runSweepJobs();

    await driver.call('disputeCashPayment', { rideId });
    expect(await server.getDocument('rides', rideId)).toMatchObject({ paymentStatus: 'unpaid' });
  });

  it('allows a booking during a dispute, which ends when the rider pays online', async () => {
    const { server, rider, driver } = await createScenario();
    const { rideId } = await takeRide(server, rider, driver, 'cash');
    await driver.call('disputeCashPayment', { rideId });
    await driver.call('disputeCashPayment', { rideId });
    expect(await server.listDocuments('notifications', { messageKey: 'cashDisputed' })).toHaveLength(1);
    await server.bookRide(rider);
    await topUpWallet(server, rider, 12_000);
    await rider.call('payRide', { rideId, paymentMethod: 'wallet' });

    expect(await server.getDocument('rides', rideId)).toMatchObject({
      paymentStatus: 'paid',
      disputedAt: null,
    });
    expect(await getOwedAmount(server, driver)).toBe(12_000);
  });
});

it('refuses a wallet booking below the estimate', async () => {
  const { server, rider } = await createScenario();
  await topUpWallet(server, rider, 11_999);
  await expectRefusal(server.bookRide(rider, { paymentMethod: 'wallet' }), 'insufficient_balance');
});

it('accepts cash and refuses UPI and top-ups without a gateway', async () => {
  const { server, rider, driver } = await createScenario({ paymentGateway: null });
  const refusal = { code: 'payment_unavailable' };
  expect(await rider.call('getServiceStatus', {})).toMatchObject({ isPaymentAvailable: false });
  await expect(startTopUp(rider, 1000)).rejects.toMatchObject(refusal);
  await expect(server.bookRide(rider, { paymentMethod: 'upi' })).rejects.toMatchObject(refusal);
  expect(await sendCallback(server, { orderId: 'order', amount: 1000 }, 'success')).toBe('unavailable');

  const { rideId } = await takeRide(server, rider, driver, 'cash');
  await expect(rider.call('payRide', { rideId, paymentMethod: 'upi' })).rejects.toMatchObject(refusal);
  await driver.call('confirmCashPayment', { rideId });
  expect(await server.getDocument('rides', rideId)).toMatchObject({ paymentStatus: 'paid' });
  expect(await server.listDocuments('walletTxns')).toEqual([]);
});
