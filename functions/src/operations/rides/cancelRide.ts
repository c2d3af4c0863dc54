import type { OperationInput } from '@/domain/api/operations';
import { parseCancelReason } from '@/domain/ride/cancelReasons';
import { getPartyRole, isOtpLocked } from '@/domain/ride/ride';
import type { UserContext } from '@/functions/src/context';
import { runRideCommand } from '@/functions/src/operations/rides/runRideCommand';
import { chargeCancelFee } from '@/functions/src/transactions/cancelFees';
import { applyCancellation } from '@/functions/src/transactions/rideCancellation';

export function cancelRide(
  context: UserContext,
  { rideId, reason, acceptedCancelFee }: OperationInput<'cancelRide'>,
): Promise<void> {
  return runRideCommand(context, { rideId }, async (transaction, ride) => {
    if (ride.status === 'cancelled' || ride.status === 'no_driver') return null;
    const role = getPartyRole(ride, context.uid);
    const defaultReason = isOtpLocked(ride) ? 'otp_locked' : null;
    if (role === 'rider') await chargeCancelFee(context, transaction, ride, acceptedCancelFee ?? 0);
    await applyCancellation(
      context,
      transaction,
      ride,
      role,
      reason ? parseCancelReason(role, reason) : defaultReason,
    );
    return null;
  });
}
