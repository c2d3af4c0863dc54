import { randomUUID } from 'node:crypto';

import { constantFrom, nat } from 'fast-check';

import { DISPUTE_OUTCOMES } from '@/domain/operator/rideActions';
import { defineCommand, selectTarget } from '@/test/support/money/defineCommand';
import { getAmountDue, settleModelRide, type ModelRide, type MoneyModel } from '@/test/support/money/model';
import { REASON } from '@/test/support/operator';
import { expectRefusal } from '@/test/support/server/expectRefusal';

const amountKinds = constantFrom('half', 'all', 'excess');

function selectAmount(maxAmount: number, kind: 'half' | 'all' | 'excess') {
  return Math.max(1, { half: Math.floor(maxAmount / 2), all: maxAmount, excess: maxAmount + 1 }[kind]);
}

/** The model applies an accepted request once, so any effect of the repeat fails the comparison. */
async function sendTwice(sendRequest: () => Promise<unknown>) {
  await sendRequest();
  await sendRequest();
}

function refundModelRide(model: MoneyModel, ride: ModelRide, amount: number) {
  ride.refundedAmount += amount;
  ride.rider.balance += amount;
  model.operatorAmount -= amount;
}

const refundRide = defineCommand(
  'refundRide',
  { index: nat(99), kind: amountKinds },
  async (model, _server, { index, kind }) => {
    const ride = selectTarget(model.rides, index, ({ isPaid }) => isPaid);
    if (!ride) return;
    const maxAmount = ride.isPaid ? getAmountDue(ride) - ride.refundedAmount : 0;
    const amount = selectAmount(maxAmount, kind);
    const input = { requestId: randomUUID(), rideId: ride.rideId, amount, reason: REASON };
    const sendRequest = () => model.operator.call('refundRide', input);
    if (amount > maxAmount) return expectRefusal(sendRequest(), 'refund_too_large');
    await sendTwice(sendRequest);
    refundModelRide(model, ride, amount);
  },
);

const waiveCancelFee = defineCommand(
  'waiveCancelFee',
  { index: nat(99) },
  async (model, server, { index }) => {
    const holders = [
      ...model.riders.map(({ feesDue }) => ({ fees: feesDue, ride: null })),
      ...model.rides.map((ride) => ({ fees: ride.fees, ride })),
    ];
    const targets = holders.flatMap((holder) => holder.fees.map((fee) => ({ ...holder, fee })));
    const target = selectTarget(targets, index, ({ ride }) => !ride?.isPaid);
    if (!target) return;
    const { fee, fees, ride } = target;
    const sendRequest = () => model.operator.call('waiveCancelFee', { rideId: fee.rideId, reason: REASON });
    if (ride?.isPaid) return expectRefusal(sendRequest(), 'fee_not_due');
    if (ride) {
      // The model does not track whether a sweep has expired a UPI order.
      const isPending = (await server.getDocument('rides', ride.rideId)).paymentStatus === 'pending';
      if (isPending || ride.isDisputed || ride.method === 'cash')
        return expectRefusal(sendRequest(), 'fee_being_paid');
    }
    await sendTwice(sendRequest);
    fees.splice(fees.indexOf(fee), 1);
  },
);

const resolveDispute = defineCommand(
  'resolveDispute',
  { index: nat(99), outcome: constantFrom(...DISPUTE_OUTCOMES) },
  async (model, _server, { index, outcome }) => {
    const unpaidRides = model.rides.filter(({ isPaid }) => !isPaid);
    const ride = selectTarget(unpaidRides, index, ({ isDisputed }) => isDisputed);
    if (!ride) return;
    const sendRequest = () =>
      model.operator.call('resolveDispute', { rideId: ride.rideId, outcome, reason: REASON });
    if (!ride.isDisputed) return expectRefusal(sendRequest(), 'ride_not_disputed');
    if (outcome === 'disputeChargedToWallet' && ride.rider.balance < getAmountDue(ride)) {
      return expectRefusal(sendRequest(), 'rider_balance_too_low');
    }
    await sendTwice(sendRequest);
    if (outcome === 'disputePaidByOperator') refundModelRide(model, ride, getAmountDue(ride));
    settleModelRide(model, ride, outcome === 'disputePaidInCash' ? 'cash' : 'wallet');
  },
);

const recordPayout = defineCommand(
  'recordPayout',
  { index: nat(99), kind: amountKinds },
  async (model, _server, { index, kind }) => {
    const driver = selectTarget(model.drivers, index, ({ owedAmount }) => owedAmount > 0)!;
    const amount = selectAmount(driver.owedAmount, kind);
    const input = { requestId: randomUUID(), driverId: driver.user.uid, amount, reference: randomUUID() };
    const sendRequest = () => model.operator.call('recordPayout', input);
    if (amount > driver.owedAmount) return expectRefusal(sendRequest(), 'payout_too_large');
    await sendTwice(sendRequest);
    driver.owedAmount -= amount;
    model.payoutAmount += amount;
  },
);

export const OPERATOR_COMMANDS = [refundRide, waiveCancelFee, resolveDispute, recordPayout];
