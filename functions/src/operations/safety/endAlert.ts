import { OperationError } from '@/domain/api/errors';
import type { OperationInput } from '@/domain/api/operations';
import type { UserContext } from '@/functions/src/context';
import { queryActiveAlerts } from '@/functions/src/db/queries/safetyQueries';

/** Also ends the caller's active alerts from other rides. They all stay open for the operator. */
export function endAlert(
  { clock, db, uid }: UserContext,
  { alertId }: OperationInput<'endAlert'>,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const alert = await transaction.get('sosAlerts', alertId);
    if (alert?.userId !== uid)
      throw new OperationError('not_found', `the caller has no alert with alertId ${alertId}`);
    if (alert.endedAt !== null) return;
    for (const { id } of await transaction.query(queryActiveAlerts(uid))) {
      transaction.update('sosAlerts', id, { endedAt: clock.now(), endedBy: 'sender' });
    }
  });
}
