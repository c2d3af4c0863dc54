import type { User } from '@/domain/account/user';
import { OperationError } from '@/domain/api/errors';
import type { OperationInput } from '@/domain/api/operations';
import { calculateBill } from '@/domain/money/fares';
import { getCollectionStatus, isBilledRide } from '@/domain/money/ridePayment';
import type { CancelFeeDue } from '@/domain/money/types';
import type { Ride } from '@/domain/ride/ride';
import type { UserContext } from '@/functions/src/context';
import type { Transaction } from '@/functions/src/db/transaction';
import { createAuditEntry, getRideAuditFields } from '@/functions/src/transactions/auditLog';
import { createNotification } from '@/functions/src/transactions/notifications';
import { requireDocument, requireExistingRider } from '@/functions/src/transactions/requireDocuments';
import { updateRidePayment } from '@/functions/src/transactions/settleRidePayment';

async function replaceCarriedFees(
  context: UserContext,
  transaction: Transaction,
  ride: Ride,
  carriedCancelFees: CancelFeeDue[],
): Promise<void> {
  if (!isBilledRide(ride)) return transaction.update('rides', ride.id, { carriedCancelFees });
  // The driver or the gateway may already have collected the old amountDue.
  if (getCollectionStatus(ride) !== 'awaiting_online' || ride.paymentStatus === 'pending') {
    throw new OperationError(
      'fee_being_paid',
      `ride ${ride.id} carries the fee and its payment is in progress`,
    );
  }
  const bill = calculateBill(
    { ...ride, carriedCancelFees },
    { distanceM: ride.actualDistanceM, durationS: ride.actualDurationS },
  );
  transaction.update('rides', ride.id, bill);
  await updateRidePayment(context, transaction, { ...ride, ...bill }, { carriedCancelFees });
}

/** A fee that is due is held by the rider, by the rider's active ride or by an unpaid ride. */
async function removeFee(
  context: UserContext,
  transaction: Transaction,
  rider: User,
  feeRideId: string,
): Promise<void> {
  const isOtherFee = ({ rideId }: CancelFeeDue): boolean => rideId !== feeRideId;
  transaction.update('users', rider.id, { cancelFeesDue: rider.cancelFeesDue.filter(isOtherFee) });
  for (const rideId of [rider.activeRideId, ...rider.unpaidRideIds]) {
    const ride = rideId ? await transaction.get('rides', rideId) : null;
    if (ride && !ride.carriedCancelFees.every(isOtherFee)) {
      await replaceCarriedFees(context, transaction, ride, ride.carriedCancelFees.filter(isOtherFee));
    }
  }
}

export function waiveCancelFee(
  context: UserContext,
  { rideId, reason }: OperationInput<'waiveCancelFee'>,
): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const ride = await requireDocument(transaction, 'rides', rideId);
    const { cancelFee: amount, cancelFeeStatus } = ride;
    if (cancelFeeStatus === 'waived') return;
    if (cancelFeeStatus !== 'due') {
      throw new OperationError('fee_not_due', `the cancelFeeStatus of ride ${rideId} is ${cancelFeeStatus}`);
    }
    const rider = await requireExistingRider(transaction, ride);
    await removeFee(context, transaction, rider, rideId);
    transaction.update('rides', rideId, { cancelFeeStatus: 'waived' });
    createNotification(context, transaction, {
      userId: rider.id,
      messageKey: 'cancelFeeWaived',
      messageParams: { amount },
      rideId,
    });
    createAuditEntry(context, transaction, {
      action: 'feeWaived',
      ...getRideAuditFields(ride),
      amount,
      note: reason,
    });
  });
}
