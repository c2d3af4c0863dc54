import type { OperationInput, OperationResult } from '@/domain/api/operations';
import { pickLatestPosition, type AlertPosition, type SosAlert } from '@/domain/safety/sosAlert';
import type { ServerContext, UserContext } from '@/functions/src/context';
import { queryActiveAlerts } from '@/functions/src/db/queries/safetyQueries';
import type { Transaction } from '@/functions/src/db/transaction';

/** Bounds `position.at`, so that a wrong device clock cannot block later positions. */
export function recordAlertPosition(
  { clock }: ServerContext,
  transaction: Transaction,
  alert: SosAlert,
  position: AlertPosition,
): void {
  if (alert.endedAt !== null) return;
  const boundedPosition = { ...position, at: Math.min(position.at, clock.now()) };
  transaction.update('sosAlerts', alert.id, {
    position: pickLatestPosition(boundedPosition, alert.position),
  });
}

export function updateAlertPosition(
  context: UserContext,
  { position }: OperationInput<'updateAlertPosition'>,
): Promise<OperationResult<'updateAlertPosition'>> {
  return context.db.runTransaction(async (transaction) => {
    const alerts = await transaction.query(queryActiveAlerts(context.uid));
    for (const alert of alerts) recordAlertPosition(context, transaction, alert, position);
    return { hasActiveAlert: alerts.length > 0 };
  });
}
