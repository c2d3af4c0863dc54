import type { NotificationKey } from '@/domain/notification/notification';
import type { CancelReason } from '@/domain/ride/cancelReasons';
import type { Ride } from '@/domain/ride/ride';
import type { ServerContext } from '@/functions/src/context';
import type { Transaction } from '@/functions/src/db/transaction';
import { applyRideTransition } from '@/functions/src/transactions/applyRideTransition';
import { releaseCancelFees } from '@/functions/src/transactions/cancelFees';
import { createNotification } from '@/functions/src/transactions/notifications';
import { closePendingOffer } from '@/functions/src/transactions/offers';

type Canceller = NonNullable<Ride['cancelledBy']>;

const MESSAGE_KEYS: Record<Canceller, NotificationKey> = {
  rider: 'cancelledByRider',
  driver: 'cancelledByDriver',
  system: 'cancelledBySystem',
};

async function endWithoutFare(
  context: ServerContext,
  transaction: Transaction,
  ride: Ride,
  status: 'cancelled' | 'no_driver',
  fields?: Partial<Ride>,
): Promise<Ride> {
  const endedRide = await applyRideTransition(context, transaction, ride, status, fields);
  await releaseCancelFees(transaction, ride);
  return closePendingOffer(transaction, endedRide, 'expired');
}

/** Cancels a ride that has not started, and notifies each party who did not cancel it. Charges no fee. */
export async function applyCancellation(
  context: ServerContext,
  transaction: Transaction,
  ride: Ride,
  cancelledBy: Canceller,
  cancelReason: CancelReason | null,
): Promise<Ride> {
  const cancelledRide = await endWithoutFare(context, transaction, ride, 'cancelled', {
    cancelledBy,
    cancelReason,
  });
  for (const role of ['rider', 'driver'] as const) {
    const userId = ride[`${role}Id`];
    if (userId && role !== cancelledBy) {
      createNotification(context, transaction, {
        userId,
        messageKey: MESSAGE_KEYS[cancelledBy],
        rideId: ride.id,
      });
    }
  }
  return cancelledRide;
}

/** Ends `ride` if its search or pickup is past deadlineAt, and returns its current state. */
export async function expireOverdueRide(
  context: ServerContext,
  transaction: Transaction,
  ride: Ride,
): Promise<Ride> {
  if (context.clock.now() < (ride.deadlineAt ?? Infinity)) return ride;
  if (ride.status === 'accepted' || ride.status === 'arrived') {
    return applyCancellation(context, transaction, ride, 'system', 'pickup_timeout');
  }
  if (ride.status !== 'requested') return ride;
  createNotification(context, transaction, {
    userId: ride.riderId,
    messageKey: 'noDriverFound',
    rideId: ride.id,
  });
  return endWithoutFare(context, transaction, ride, 'no_driver');
}
