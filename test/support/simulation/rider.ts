import { movePoint } from '@/dev/simulator/route';
import { VEHICLE_TYPES } from '@/domain/account/vehicle';
import type { CheckoutResult } from '@/domain/api/moneyOperations';
import { PAYMENT_METHODS, type PaymentMethod } from '@/domain/money/types';
import { getNextSearchCheckAt } from '@/domain/ride/booking';
import { isActiveStatus } from '@/domain/ride/stateMachine';
import type { PaymentResult } from '@/functions/src/gateways/types';
import { getOrder, sendCallback } from '@/test/support/money';

import { DURATIONS, type City } from './city';
import { sendRequest } from './network';
import { reviewRide } from './operator';
import { createProcess, type Process } from './scheduler';

const MAX_BOOKING_ATTEMPT_COUNT = 20;
const ANY_AMOUNT = 1_000_000;

/** The rider pays, is declined or abandons the checkout, and the gateway sends its callbacks. */
function completeCheckout(city: City, checkout: CheckoutResult | undefined, rideIds: string[]) {
  const { random, scheduler } = city;
  if (!checkout?.gatewayCheckoutUrl || random.drawBoolean(0.05)) return;
  const order = getOrder(checkout);
  if (city.checkedOutOrderIds.has(order.orderId)) return;
  city.checkedOutOrderIds.add(order.orderId);

  const outcomes: PaymentResult['outcome'][] = [random.drawBoolean(0.88) ? 'success' : 'failure'];
  if (random.drawFault('callbackRepeated')) outcomes.push(random.drawItem(['success', 'failure']));
  if (outcomes.includes('success')) city.totals.capturedAmount += order.amount;
  for (const outcome of outcomes) {
    const extraDelayMs = random.drawFault('callbackLate') ? DURATIONS.paymentOrderTimeoutMs : 0;
    const process = createProcess(async () => {
      const result = await sendCallback(city.server, order, outcome);
      if (result !== 'accepted')
        city.failures.push(`a callback for ${order.amount} paise was refused: ${result}`);
      await city.refreshRides(rideIds);
    });
    scheduler.startProcess(
      process,
      random.drawInteger(2_000, 15_000) + extraDelayMs * random.drawUniform(0.3, 2),
    );
  }
}

async function* payForRide(city: City, uid: string, rideId: string, paymentMethod: PaymentMethod): Process {
  const { result } = yield* sendRequest(city, uid, 'payRide', { rideId, paymentMethod });
  completeCheckout(city, result, [rideId]);
  yield 20_000;
}

export function drawBooking({ random, drawPoint }: City, rideId: string) {
  const pickup = drawPoint();
  return {
    rideId,
    pickup: { ...pickup, label: 'Pickup' },
    drop: { ...movePoint(pickup, random.drawUniform(500, 1_500), random.drawUniform(0, 360)), label: 'Drop' },
    vehicleType: random.drawItem(VEHICLE_TYPES),
    paymentMethod: random.drawItem(PAYMENT_METHODS),
    quotedFare: ANY_AMOUNT,
  };
}

/** Does what each refusal asks of the rider. Throws if that does not lead to a booking. */
async function* bookRide(city: City, uid: string, rideId: string): Process {
  const { random } = city;
  const booking = drawBooking(city, rideId);
  for (let attemptIndex = 0; attemptIndex < MAX_BOOKING_ATTEMPT_COUNT; attemptIndex += 1) {
    const { error } = yield* sendRequest(city, uid, 'bookRide', booking);
    if (!error) return;
    if (error.code === 'unpaid_ride') {
      yield* payForRide(city, uid, String(error.params.rideId), 'upi');
    } else if (error.code === 'insufficient_balance') {
      const topUp = { txnId: `${rideId}-${attemptIndex}`, amount: random.drawInteger(6_000, 30_000) };
      completeCheckout(city, (yield* sendRequest(city, uid, 'createTopUp', topUp)).result, []);
      yield 16_000;
    } else throw new Error(`${uid} is blocked by ${error.code}`);
  }
  throw new Error(`${uid} could not book in ${MAX_BOOKING_ATTEMPT_COUNT} attempts`);
}

async function* followRide(city: City, uid: string, rideId: string): Process {
  const { random, scheduler } = city;
  // An app in the background does not run its search watchdog.
  let checkedAt = random.drawBoolean(0.8) ? scheduler.now() : Infinity;
  let cancelTime = random.drawBoolean(0.12) ? scheduler.now() + random.drawInteger(0, 45_000) : Infinity;
  for (let ride = city.rides.get(rideId)!; isActiveStatus(ride.status); ride = city.rides.get(rideId)!) {
    if (scheduler.now() >= cancelTime) {
      cancelTime = Infinity;
      const { error } = yield* sendRequest(city, uid, 'cancelRide', { rideId });
      if (error?.code === 'cancel_fee_not_accepted')
        yield* sendRequest(city, uid, 'cancelRide', {
          rideId,
          acceptedCancelFee: Number(error.params.cancelFee),
        });
    } else if (ride.status === 'requested' && scheduler.now() >= getNextSearchCheckAt(ride, checkedAt)) {
      checkedAt = scheduler.now();
      yield* sendRequest(city, uid, 'advanceSearch', { rideId });
    }
    yield ride.status === 'started' ? 5_000 : 1_000;
  }
}

export async function* takeRides(city: City, uid: string): Process {
  const { options, random, rides, totals } = city;
  while (totals.bookingCount < options.rideCount) {
    totals.bookingCount += 1;
    const rideId = `ride-${totals.bookingCount}`;
    yield random.drawInteger(0, 40_000);
    yield* bookRide(city, uid, rideId);
    yield* followRide(city, uid, rideId);
    city.scheduler.startProcess(reviewRide(city, rideId), random.drawInteger(5_000, 90_000));
    if (rides.get(rideId)!.status !== 'completed') continue;

    for (const paymentMethod of [rides.get(rideId)!.paymentMethod, random.drawItem(PAYMENT_METHODS)]) {
      if (rides.get(rideId)!.paymentStatus !== 'paid') yield* payForRide(city, uid, rideId, paymentMethod);
    }
    if (random.drawBoolean(0.2))
      yield* sendRequest(city, uid, 'rateRide', { rideId, rating: random.drawInteger(1, 6) });
  }
}
