import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { boolean, constantFrom, integer, nat } from 'fast-check';

import { calculateFare, DEFAULT_FARE_RULES } from '@/domain/money/fares';
import { PAYMENT_METHODS, type PaymentMethod } from '@/domain/money/types';
import { getOrder, sendCallback, startTopUp } from '@/test/support/money';
import { defineCommand, selectTarget } from '@/test/support/money/defineCommand';
import {
  getAmountDue,
  settleModelRide,
  type ModelOrder,
  type ModelRide,
  type MoneyModel,
} from '@/test/support/money/model';
import { OPERATOR_COMMANDS } from '@/test/support/money/operatorCommands';
import { getPointNearPickup, type TestServer } from '@/test/support/server';
import { expectRefusal } from '@/test/support/server/expectRefusal';

const ORDER_TIMEOUT_MS = 15 * millisecondsInMinute;

const paymentMethods = constantFrom(...PAYMENT_METHODS);
const bookingArbitraries = {
  riderIndex: nat(1),
  driverIndex: nat(1),
  method: paymentMethods,
  isDriverNear: boolean(),
};

function isOpen(order: ModelOrder, server: TestServer) {
  return order.status === 'pending' && server.clock.now() < order.expiresAt;
}

function isCashOverdue(ride: ModelRide, server: TestServer) {
  const isAwaitingCash =
    !ride.isPaid && !ride.isDisputed && ride.method === 'cash' && ride.bookedMethod === 'cash';
  return isAwaitingCash && server.clock.now() - ride.cashChosenAt >= millisecondsInDay;
}

/** Returns null if the booking must be, and is, refused. */
async function bookRide(
  model: MoneyModel,
  server: TestServer,
  input: { riderIndex: number; driverIndex: number; method: PaymentMethod; isDriverNear: boolean },
) {
  const rider = model.riders[input.riderIndex]!;
  const driver = model.drivers[input.driverIndex]!;
  await driver.user.call('setDriverOnline', {
    online: true,
    position: getPointNearPickup(input.isDriverNear ? 50 : 2000),
  });
  const booking = server.bookRide(rider.user, {
    vehicleType: driver.vehicleType,
    paymentMethod: input.method,
  });

  const unpaidRides = model.rides.filter((ride) => ride.rider === rider && !ride.isPaid);
  const estFare = calculateFare(DEFAULT_FARE_RULES[driver.vehicleType], { distanceM: 5000, durationS: 900 });
  if (unpaidRides.length > 1 || unpaidRides.some((ride) => ride.method !== 'cash' && !ride.isDisputed)) {
    await expectRefusal(booking, 'unpaid_ride');
    return null;
  }
  if (input.method === 'wallet' && rider.balance < estFare) {
    await expectRefusal(booking, 'insufficient_balance');
    return null;
  }
  return { rideId: await booking, rider, driver };
}

const createTopUp = defineCommand(
  'createTopUp',
  { riderIndex: nat(1), amount: integer({ min: 4000, max: 20_000 }) },
  async (model, server, { riderIndex, amount }) => {
    const rider = model.riders[riderIndex]!;
    const { orderId } = await startTopUp(rider.user, amount);
    model.orders.push({
      orderId,
      amount,
      rider,
      ride: null,
      status: 'pending',
      expiresAt: server.clock.now() + ORDER_TIMEOUT_MS,
    });
  },
);

const deliverCallback = defineCommand(
  'deliverCallback',
  { index: nat(99), kind: constantFrom('success', 'success', 'success', 'failure', 'wrongAmount') },
  async (model, server, { index, kind }) => {
    const order = selectTarget(model.orders, index, ({ status }) => status !== 'success');
    if (!order) return;
    if (kind === 'wrongAmount') {
      expect(await sendCallback(server, { ...order, amount: order.amount + 1 }, 'success')).toBe(
        'amount_mismatch',
      );
      return;
    }
    expect(await sendCallback(server, order, kind)).toBe('accepted');
    if (order.status === 'success') return;
    if (kind === 'success') {
      if (order.ride && !order.ride.isPaid && isOpen(order, server))
        settleModelRide(model, order.ride, 'upi');
      else order.rider.balance += order.amount;
    }
    order.status = kind === 'success' ? 'success' : 'failed';
  },
);

const completeRide = defineCommand('completeRide', bookingArbitraries, async (model, server, input) => {
  const booking = await bookRide(model, server, input);
  if (!booking) return;
  const { rideId, rider, driver } = booking;
  const { finalFare } = await server.advanceRide(rideId, driver.user, 'completed');
  const ride: ModelRide = {
    ...booking,
    fare: finalFare!,
    fees: rider.feesDue.splice(0),
    bookedMethod: input.method,
    method: input.method,
    isPaid: false,
    isDisputed: false,
    refundedAmount: 0,
    cashChosenAt: server.clock.now(),
  };
  model.rides.push(ride);
  if (ride.method === 'wallet' && rider.balance >= getAmountDue(ride)) settleModelRide(model, ride, 'wallet');
});

const cancelRide = defineCommand(
  'cancelRide',
  { ...bookingArbitraries, status: constantFrom('accepted', 'arrived', 'arrived') },
  async (model, server, input) => {
    const booking = await bookRide(model, server, input);
    if (!booking) return;
    const { rideId, rider, driver } = booking;
    const amount = DEFAULT_FARE_RULES[driver.vehicleType].cancelFee;
    await server.advanceRide(rideId, driver.user, input.status);
    await rider.user.call('cancelRide', { rideId, acceptedCancelFee: amount });
    if (input.status === 'arrived')
      rider.feesDue.push({ rideId, amount, recipient: input.isDriverNear ? driver : null });
  },
);

const payRide = defineCommand(
  'payRide',
  { index: nat(99), method: paymentMethods },
  async (model, server, { index, method }) => {
    const ride = selectTarget(model.rides, index, ({ isPaid }) => !isPaid);
    if (!ride) return;
    const { rideId, rider } = ride;
    const payment = rider.user.call('payRide', { rideId, paymentMethod: method });
    if (isCashOverdue(ride, server)) settleModelRide(model, ride, 'cash');
    if (ride.isPaid) return expect(payment).resolves.toEqual({});
    if (method === 'wallet' && rider.balance < getAmountDue(ride))
      return expectRefusal(payment, 'insufficient_balance');

    const result = await payment;
    if (ride.method !== 'cash' && method === 'cash') ride.cashChosenAt = server.clock.now();
    ride.method = method;
    if (method === 'wallet') settleModelRide(model, ride, method);
    if (method !== 'upi') return;
    const order = getOrder(result);
    const openOrder = model.orders.find((other) => other.ride === ride && isOpen(other, server));
    expect(order.amount).toBe(getAmountDue(ride));
    if (openOrder) expect(order.orderId).toBe(openOrder.orderId);
    else
      model.orders.push({
        ...order,
        rider,
        ride,
        status: 'pending',
        expiresAt: server.clock.now() + ORDER_TIMEOUT_MS,
      });
  },
);

const answerCash = defineCommand(
  'answerCash',
  { index: nat(99), isCollected: boolean() },
  async (model, server, { index, isCollected }) => {
    const ride = selectTarget(model.rides, index, ({ isPaid }) => !isPaid);
    if (!ride) return;
    const answer = ride.driver.user.call(isCollected ? 'confirmCashPayment' : 'disputeCashPayment', {
      rideId: ride.rideId,
    });
    const isCash = ride.method === 'cash';
    if (!isCollected && isCashOverdue(ride, server)) return expectRefusal(answer, 'ride_already_paid');
    if (ride.isPaid) return isCollected && isCash ? answer : expectRefusal(answer, 'ride_already_paid');
    if (!isCash && !ride.isDisputed && !(isCollected && ride.bookedMethod === 'cash'))
      return expectRefusal(answer, 'cash_not_due');

    await answer;
    if (isCollected) settleModelRide(model, ride, 'cash');
    else ride.isDisputed = true;
  },
);

const advanceClock = defineCommand(
  'advanceClock',
  {
    durationMs: constantFrom(millisecondsInMinute, ORDER_TIMEOUT_MS, millisecondsInDay),
    shouldSweep: boolean(),
  },
  async (model, server, { durationMs, shouldSweep }) => {
    server.clock.advance(durationMs);
    if (!shouldSweep) return;
    await server.runSweepJobs();
    for (const ride of model.rides) {
      if (isCashOverdue(ride, server)) settleModelRide(model, ride, 'cash');
    }
  },
);

/** A repeated entry is generated more often. */
export const MONEY_COMMANDS = [
  createTopUp,
  deliverCallback,
  deliverCallback,
  deliverCallback,
  completeRide,
  completeRide,
  cancelRide,
  cancelRide,
  payRide,
  payRide,
  payRide,
  answerCash,
  answerCash,
  advanceClock,
  ...OPERATOR_COMMANDS,
];
