import type { OperationInput } from '@/domain/api/operations';
import type { UserContext } from '@/functions/src/context';
import { runRideCommand } from '@/functions/src/operations/rides/runRideCommand';
import { applyRideTransition } from '@/functions/src/transactions/applyRideTransition';
import { createNotification } from '@/functions/src/transactions/notifications';
import { createStatusError } from '@/functions/src/transactions/requireDocuments';

export function markArrived(context: UserContext, { rideId }: OperationInput<'markArrived'>): Promise<void> {
  return runRideCommand(context, { rideId, role: 'driver' }, async (transaction, ride) => {
    if (ride.status === 'cancelled') return createStatusError(ride, 'markArrived');
    if (ride.status !== 'accepted') return null;
    await applyRideTransition(context, transaction, ride, 'arrived');
    createNotification(context, transaction, {
      userId: ride.riderId,
      messageKey: 'driverArrived',
      messageParams: { regNumber: ride.driver?.regNumber ?? '' },
      rideId,
    });
    return null;
  });
}
