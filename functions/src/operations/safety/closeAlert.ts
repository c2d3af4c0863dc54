import { OperationError } from '@/domain/api/errors';
import type { OperationInput } from '@/domain/api/operations';
import { CLOSED_ALERT_RETENTION_MS, getOtherPartyId } from '@/domain/safety/sosAlert';
import type { UserContext } from '@/functions/src/context';
import { createAuditEntry } from '@/functions/src/transactions/auditLog';
import { requireDocument } from '@/functions/src/transactions/requireDocuments';

export function closeAlert(
  context: UserContext,
  { alertId, note }: OperationInput<'closeAlert'>,
): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const alert = await requireDocument(transaction, 'sosAlerts', alertId);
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
