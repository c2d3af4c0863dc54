import { OperationError } from '@/domain/api/errors';
import type { OperationInput } from '@/domain/api/operations';
import { isCashOverdue } from '@/domain/money/ridePayment';
import type { Ride } from '@/domain/ride/ride';
import type { UserContext } from '@/functions/src/context';
import { notifyRideParty } from '@/functions/src/transactions/notifications';
import { requireBilledRide, requireRide } from '@/functions/src/transactions/requireDocuments';
import { settleRidePayment, updateRidePayment } from '@/functions/src/transactions/settleRidePayment';

function createAlreadyPaidError({ id, paymentMethod }: Ride): OperationError {
  return new OperationError('ride_already_paid', `ride ${id} is paid by ${paymentMethod}`);
}

function createCashNotDueError({ id, paymentMethod }: Ride): OperationError {
  return new OperationError('cash_not_due', `the paymentMethod of ride ${id} is ${paymentMethod}`);
}

export function confirmCashPayment(
  context: UserContext,
  { rideId }: OperationInput<'confirmCashPayment'>,
): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const ride = requireBilledRide(await requireRide(transaction, rideId, context.uid, 'driver'));
    if (ride.paymentMethod !== 'cash') {
      if (ride.paymentStatus === 'paid') throw createAlreadyPaidError(ride);
      // A confirmation from the outbox can arrive after the rider has left cash for another method.
      if (ride.bookedPaymentMethod !== 'cash' && !ride.disputedAt) throw createCashNotDueError(ride);
    }
    await settleRidePayment(context, transaction, ride, 'cash');
  });
}

export function disputeCashPayment(
  context: UserContext,
  { rideId }: OperationInput<'disputeCashPayment'>,
): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const ride = requireBilledRide(await requireRide(transaction, rideId, context.uid, 'driver'));
    const now = context.clock.now();
    if (ride.disputedAt) return;
    if (ride.paymentStatus === 'paid' || isCashOverdue(ride, now)) {
      throw createAlreadyPaidError(ride);
    }
    if (ride.paymentMethod !== 'cash') throw createCashNotDueError(ride);
    await updateRidePayment(context, transaction, ride, { paymentStatus: 'unpaid', disputedAt: now });
    await notifyRideParty(context, transaction, ride, 'rider', 'cashDisputed');
  });
}
