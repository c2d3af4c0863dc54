import type { OperationInput } from '@/domain/api/operations';
import type { UserContext } from '@/functions/src/context';
import { applyRideCompletion, meterStoredPings } from '@/functions/src/operations/money/completeRide';
import { createAuditEntry, getRideAuditFields } from '@/functions/src/transactions/auditLog';
import { requireDocument } from '@/functions/src/transactions/requireDocuments';
import { applyCancellation } from '@/functions/src/transactions/rideCancellation';

/**
 * Cancels a ride that has not started, without a fee, or completes a started one, metered to its last ping.
 * The caller names `status`, so a ride that starts while the operator is cancelling it is not billed.
 */
export async function forceEndRide(
  context: UserContext,
  { rideId, status, reason }: OperationInput<'forceEndRide'>,
): Promise<void> {
  const meteredRide = await requireDocument(context.db, 'rides', rideId);
  const meteredFields = status === 'completed' ? await meterStoredPings(context, meteredRide) : null;
  await context.db.runTransaction(async (transaction) => {
    const ride = await requireDocument(transaction, 'rides', rideId);
    if (ride.status === status) return;
    if (meteredFields) await applyRideCompletion(context, transaction, meteredRide, meteredFields);
    else await applyCancellation(context, transaction, ride, 'system', 'operator');
    createAuditEntry(context, transaction, {
      action: meteredFields ? 'rideCompleted' : 'rideCancelled',
      ...getRideAuditFields(ride),
      note: reason,
    });
  });
}
