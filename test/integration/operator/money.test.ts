import { randomUUID } from 'node:crypto';

import { DELETION_GRACE_PERIOD_MS } from '@/domain/account/deletion';
import {
  getBalance,
  getOrder,
  getOwedAmount,
  sendCallback,
  takeRide,
  topUpWallet,
} from '@/test/support/money';
import { setUpMoneyTest } from '@/test/support/money/setUpMoneyTest';
import { cancelWithFee, listAuditActions, REASON as reason } from '@/test/support/operator';
import { expectRefusal } from '@/test/support/server/expectRefusal';

// Every ride costs ₹120 and the cancellation fee is ₹10.
const createMoneyScenario = setUpMoneyTest();

async function createScenario() {
  const scenario = await createMoneyScenario();
  return { ...scenario, operator: await scenario.server.createOperator() };
}

describe('refundRide', () => {
  it('credits concurrent repeats once, and never more than was paid', async () => {
    const { server, operator, rider, driver } = await createScenario();
    const { rideId } = await takeRide(server, rider, driver, 'cash');
    const sendRefund = (amount: number, requestId: string = randomUUID()) =>
      operator.call('refundRide', { requestId, rideId, amount, reason });
    await expectRefusal(sendRefund(1), 'refund_too_large');
    await driver.call('confirmCashPayment', { rideId });

    await Promise.all([sendRefund(5000, 'first'), sendRefund(5000, 'first')]);
    await expectRefusal(sendRefund(6000, 'first'), 'request_conflict');
    await expect(sendRefund(7001)).rejects.toMatchObject({ params: { maxAmount: 7000 } });
    const outcomes = await Promise.allSettled([sendRefund(7000), sendRefund(7000)]);

    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await getBalance(server, rider)).toBe(12_000);
    expect(await listAuditActions(server)).toEqual(['rideRefunded', 'rideRefunded']);
    expect(await server.listDocuments('notifications', { messageKey: 'rideRefunded' })).toHaveLength(2);
  });
});

describe('waiveCancelFee', () => {
  it('removes one of two fees from an active ride, once', async () => {
    const { server, operator, rider, driver } = await createScenario();
    const waivedRideId = await cancelWithFee(server, rider, driver);
    const otherRideId = await cancelWithFee(server, rider, driver);
    const rideId = await server.bookRide(rider);

    await operator.call('waiveCancelFee', { rideId: waivedRideId, reason });
    await operator.call('waiveCancelFee', { rideId: waivedRideId, reason });

    expect((await server.advanceRide(rideId, driver, 'completed')).amountDue).toBe(13_000);
    await expectRefusal(operator.call('waiveCancelFee', { rideId: otherRideId, reason }), 'fee_being_paid');
    await driver.call('confirmCashPayment', { rideId });
    await expectRefusal(operator.call('waiveCancelFee', { rideId: otherRideId, reason }), 'fee_not_due');
    expect((await server.getDocument('rides', otherRideId)).cancelFeePaymentRideId).toBe(rideId);
    expect(await listAuditActions(server)).toEqual(['feeWaived']);
    expect(await server.listDocuments('notifications', { messageKey: 'cancelFeeWaived' })).toHaveLength(1);
  });

  it('lowers an unpaid bill, except while its UPI order is open', async () => {
    const { server, operator, rider, driver } = await createScenario();
    const input = { rideId: await cancelWithFee(server, rider, driver), reason };
    const { rideId } = await takeRide(server, rider, driver, 'upi');
    const openOrder = async () => getOrder(await rider.call('payRide', { rideId, paymentMethod: 'upi' }));
    const order = await openOrder();
    await expectRefusal(operator.call('waiveCancelFee', input), 'fee_being_paid');

    await sendCallback(server, order, 'failure');
    await operator.call('waiveCancelFee', input);

    expect([order.amount, (await openOrder()).amount]).toEqual([13_000, 12_000]);
  });
});

describe('resolveDispute', () => {
  it.each([
    ['disputePaidInCash', 20_000, 0],
    ['disputeChargedToWallet', 8000, 12_000],
    ['disputePaidByOperator', 20_000, 12_000],
  ] as const)('applies %s once', async (outcome, expectedBalance, expectedOwedAmount) => {
    const { server, operator, rider, driver } = await createScenario();
    await topUpWallet(server, rider, 20_000);
    const { rideId } = await takeRide(server, rider, driver, 'cash');
    await expectRefusal(operator.call('resolveDispute', { rideId, outcome, reason }), 'ride_not_disputed');
    await driver.call('disputeCashPayment', { rideId });
    expect((await operator.call('listRides', { filter: 'disputed' })).items).toMatchObject([{ id: rideId }]);

    await operator.call('resolveDispute', { rideId, outcome, reason });
    await operator.call('resolveDispute', { rideId, outcome, reason });

    expect(await getBalance(server, rider)).toBe(expectedBalance);
    expect(await getOwedAmount(server, driver)).toBe(expectedOwedAmount);
    expect((await server.getDocument('users', rider.uid)).unpaidRideIds).toEqual([]);
    expect((await operator.call('listRides', { filter: 'disputed' })).items).toEqual([]);
    expect(await listAuditActions(server)).toEqual([outcome]);
  });
});

describe('settlement', () => {
  it('lists what is owed and records each bank transfer once', async () => {
    const { server, operator, rider, driver } = await createScenario();
    await topUpWallet(server, rider, 20_000);
    await takeRide(server, rider, driver, 'wallet');
    await driver.call('setPayoutUpiId', { upiId: ' Ravi.K@OKaxis ' });
    await expectRefusal(rider.call('setPayoutUpiId', { upiId: 'asha@upi' }), 'forbidden');
    const sendPayout = (amount: number, reference: string, requestId: string = randomUUID()) =>
      operator.call('recordPayout', { requestId, driverId: driver.uid, amount, reference });
    expect((await operator.call('exportSettlements', {})).csv).toContain('"ravi.k@okaxis","120.00"');

    await Promise.all([sendPayout(5000, 'UTR000001', 'first'), sendPayout(5000, 'UTR000001', 'first')]);
    await expectRefusal(sendPayout(5000, 'utr 000-001'), 'payout_already_recorded');
    await expectRefusal(sendPayout(7001, 'UTR000002'), 'payout_too_large');
    expect(await operator.call('getSettlementTotal', {})).toEqual({ count: 1, amount: 7000 });
    expect((await operator.call('listSettlements', {})).items).toMatchObject([
      { owedAmount: 7000, payoutUpiId: 'ravi.k@okaxis' },
    ]);
    await sendPayout(7000, 'UTR000002');

    expect((await operator.call('listSettlements', {})).items).toEqual([]);
    expect(await listAuditActions(server)).toEqual([
      'payoutRecorded',
      'payoutRecorded',
      'settlementExported',
    ]);
    expect(await server.listDocuments('notifications', { messageKey: 'payoutSent' })).toHaveLength(2);
  });
});

it('pays out a deleted driver under the anonymous id, and refunds no deleted rider', async () => {
  const { server, operator, rider, driver } = await createScenario();
  await topUpWallet(server, rider, 20_000);
  const { rideId } = await takeRide(server, rider, driver, 'wallet');
  for (const user of [rider, driver]) await user.call('requestDataDeletion', {});
  server.clock.advance(DELETION_GRACE_PERIOD_MS);
  await server.runHourlyJobs();

  const [record] = (await operator.call('listSettlements', {})).items;
  expect(record).toMatchObject({ id: expect.stringMatching(/^deleted-/), user: null, owedAmount: 12_000 });
  await operator.call('recordPayout', {
    requestId: 'payout',
    driverId: record!.id,
    amount: 12_000,
    reference: 'UTR123',
  });

  expect(await operator.call('getSettlementTotal', {})).toEqual({ count: 0, amount: 0 });
  expect(await operator.call('getRideRecord', { rideId })).toMatchObject({ rider: null, driver: null });
  await expectRefusal(
    operator.call('refundRide', { requestId: 'refund', rideId, amount: 1, reason }),
    'account_deleted',
  );
});

describe('forceEndRide', () => {
  it.each(['requested', 'arrived'] as const)('cancels a ride in status %s without a fee', async (status) => {
    const { server, operator, rider, driver } = await createScenario();
    const rideId = await server.bookRide(rider);
    if (status === 'arrived') await server.advanceRide(rideId, driver, status);
    await expectRefusal(
      operator.call('forceEndRide', { rideId, status: 'completed', reason }),
      'invalid_ride_status',
    );

    await operator.call('forceEndRide', { rideId, status: 'cancelled', reason });
    await operator.call('forceEndRide', { rideId, status: 'cancelled', reason });

    expect(await server.getDocument('rides', rideId)).toMatchObject({ cancelledBy: 'system', cancelFee: 0 });
    expect(await server.getDocument('driverProfiles', driver.uid)).toMatchObject({
      activeRideId: null,
      activeOfferId: null,
    });
    expect(await listAuditActions(server)).toEqual(['rideCancelled']);
  });

  it('completes a started ride without billing the time since its last ping', async () => {
    const { server, operator, rider, driver } = await createScenario();
    const { id: rideId } = await server.advanceRide(await server.bookRide(rider), driver, 'started');
    server.clock.advance(3_600_000);
    await expectRefusal(
      operator.call('forceEndRide', { rideId, status: 'cancelled', reason }),
      'invalid_ride_status',
    );

    await operator.call('forceEndRide', { rideId, status: 'completed', reason });
    await operator.call('forceEndRide', { rideId, status: 'completed', reason });

    expect(await server.getDocument('rides', rideId)).toMatchObject({
      status: 'completed',
      actualDurationS: 0,
    });
    expect(await listAuditActions(server)).toEqual(['rideCompleted']);
  });
});
