import { OperationError } from '@/domain/api/errors';
import type { OperationInput } from '@/domain/api/operations';
import { CLOSED_ALERT_RETENTION_MS, getOtherPartyId } from '@/domain/safety/sosAlert';
import type { UserContext } from '@/functions/src/context';
import { queryActiveAlerts } from '@/functions/src/db/queries/safetyQueries';
import { createAuditEntry } from '@/functions/src/transactions/auditLog';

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

export function closeAlert(
  context: UserContext,
  { alertId, note }: OperationInput<'closeAlert'>,
): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const alert = await transaction.get('sosAlerts', alertId);
    if (!alert) throw new OperationError('not_found', `no alert has alertId ${alertId}`);
    if (alert.closedAt !== null) return;
    if (context.uid === getOtherPartyId(alert, await context.db.get('rides', alert.rideId))) {
      throw new OperationError('forbidden', `the caller is the other party of alert ${alertId}`);
    }
    const now = context.clock.now();
    transaction.update('sosAlerts', alertId, {
      endedAt: alert.endedAt ?? now,
      endedBy: alert.endedBy ?? 'operator',
      closedAt: now,
      purgeAt: now + CLOSED_ALERT_RETENTION_MS,
    });
    createAuditEntry(context, transaction, {
      action: 'alertClosed',
      userId: alert.userId,
      rideId: alert.rideId,
      note,
    });
  });
}
