import { OperationError } from '@/domain/api/errors';
import { calculateCancelFee, hasApproachedPickup } from '@/domain/money/cancelFee';
import type { CancelFeeDue } from '@/domain/money/types';
import type { Ride } from '@/domain/ride/ride';
import type { ServerContext } from '@/functions/src/context';
import { queryLatestRidePing } from '@/functions/src/db/queries/rideQueries';
import type { Transaction } from '@/functions/src/db/transaction';

async function addFeesDue(transaction: Transaction, userId: string, fees: CancelFeeDue[]): Promise<void> {
  const user = await transaction.get('users', userId);
  if (user) transaction.update('users', userId, { cancelFeesDue: [...user.cancelFeesDue, ...fees] });
}

/** Charges the rider's cancellation fee, if one applies. `ride` is the state before the cancellation. */
export async function chargeCancelFee(
  context: ServerContext,
  transaction: Transaction,
  ride: Ride,
  acceptedCancelFee: number,
): Promise<void> {
  const cancelFee = calculateCancelFee(ride, context.clock.now(), context.durations.freeCancelPeriodMs);
  if (cancelFee === 0) return;
  if (cancelFee > acceptedCancelFee) {
    throw new OperationError(
      'cancel_fee_not_accepted',
      `cancelFee ${cancelFee} exceeds acceptedCancelFee ${acceptedCancelFee}`,
      { cancelFee },
    );
  }
  // Read outside the transaction, which would otherwise contend with the driver's next ping.
  const [lastPing] = await context.db.query(queryLatestRidePing(ride.id));
  const driverPoint = lastPing ?? ride.acceptPoint;
  transaction.update('rides', ride.id, {
    cancelFee,
    cancelFeeStatus: 'due',
    cancelFeeRecipient: driverPoint && hasApproachedPickup(ride, driverPoint) ? 'driver' : 'operator',
  });
  await addFeesDue(transaction, ride.riderId, [{ rideId: ride.id, amount: cancelFee }]);
}

/** Returns the fees that were reserved to a ride that ends without a fare, for the next ride to reserve. */
export async function releaseCancelFees(transaction: Transaction, ride: Ride): Promise<void> {
  if (ride.carriedCancelFees.length === 0) return;
  transaction.update('rides', ride.id, { carriedCancelFees: [] });
  await addFeesDue(transaction, ride.riderId, ride.carriedCancelFees);
}
