import type { MeteredRide } from '@/domain/money/meterRide';
import type { PaymentMethod, RidePayment } from '@/domain/money/types';
import type { Ride } from '@/domain/ride/ride';

/** A completed ride, which always has a driver and a bill. */
export type BilledRide = Ride & MeteredRide & { driverId: string };

/** A ride's payment from the driver's side. */
export type CollectionStatus = 'awaiting_cash' | 'awaiting_online' | 'disputed' | 'settled';

type PaymentState = Pick<RidePayment, 'paymentMethod' | 'paymentStatus' | 'disputedAt'>;

export function isBilledRide(ride: Ride): ride is BilledRide {
  return ride.status === 'completed';
}

/** Returns the payment fields of a new ride. */
export function createRidePayment(paymentMethod: PaymentMethod): RidePayment {
  return {
    paymentMethod,
    bookedPaymentMethod: paymentMethod,
    paymentStatus: 'unpaid',
    paymentOrderId: null,
    paidAt: null,
    cashDeadlineAt: null,
    disputedAt: null,
    carriedCancelFees: [],
    cancelFee: 0,
    cancelFeeStatus: null,
    cancelFeeRecipient: null,
    cancelFeePaymentRideId: null,
    refundedAmount: 0,
  };
}

export function getCollectionStatus(ride: PaymentState): CollectionStatus {
  if (ride.paymentStatus === 'paid') return 'settled';
  if (ride.disputedAt) return 'disputed';
  return ride.paymentMethod === 'cash' ? 'awaiting_cash' : 'awaiting_online';
}

export function shouldCollectCash(ride: PaymentState): boolean {
  return getCollectionStatus(ride) === 'awaiting_cash';
}

/** True once unconfirmed cash counts as paid, whether or not the sweep has settled it. */
export function isCashOverdue({ cashDeadlineAt }: RidePayment, now: number): boolean {
  return cashDeadlineAt !== null && now >= cashDeadlineAt;
}

/** Returns the ride to pay before booking again. One ride may await the driver's answer or be in dispute. */
export function findBlockingRide<State extends PaymentState>(rides: readonly State[]): State | undefined {
  const unpaidRides = rides.filter(({ paymentStatus }) => paymentStatus !== 'paid');
  return unpaidRides.find((ride) => getCollectionStatus(ride) === 'awaiting_online') ?? unpaidRides[1];
}

/** A completed ride's payment from the rider's side. */
export type PaymentStage = 'due' | 'upiPending' | 'upiFailed' | 'cashPending' | 'disputed' | 'paid';

export function getPaymentStage({ paymentMethod, paymentStatus, disputedAt }: PaymentState): PaymentStage {
  if (paymentStatus === 'paid') return 'paid';
  if (paymentStatus === 'failed') return 'upiFailed';
  if (paymentStatus === 'pending' && paymentMethod === 'upi') return 'upiPending';
  if (disputedAt) return 'disputed';
  return paymentStatus === 'pending' ? 'cashPending' : 'due';
}
