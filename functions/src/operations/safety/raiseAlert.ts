import { OperationError } from '@/domain/api/errors';
import type { OperationInput, OperationResult } from '@/domain/api/operations';
import { getPartyRole } from '@/domain/ride/ride';
import type { SosAlert } from '@/domain/safety/sosAlert';
import type { UserContext } from '@/functions/src/context';
import { queryActiveAlerts, queryContactsToAlert } from '@/functions/src/db/queries/safetyQueries';
import { startSmsAttempt } from '@/functions/src/operations/safety/sendAlertSms';
import { createShareToken, getShareUrl } from '@/functions/src/operations/safety/shareTokens';
import { recordAlertPosition } from '@/functions/src/operations/safety/updateAlertPosition';
import { consumeRateLimit, getRateLimitKey } from '@/functions/src/transactions/rateLimits';
import { createStatusError, requireRide, requireUser } from '@/functions/src/transactions/requireDocuments';

/**
 * Accepts a ride that has ended, since the other party can end it and a request can arrive late. Writes nothing
 * that the other party can read.
 */
export async function raiseAlert(
  context: UserContext,
  { alertId, rideId, position }: OperationInput<'raiseAlert'>,
): Promise<OperationResult<'raiseAlert'>> {
  const { clock, db, uid } = context;
  const [user, ride, contacts] = await Promise.all([
    requireUser(db, uid),
    requireRide(db, rideId, uid),
    db.query(queryContactsToAlert(uid)),
  ]);
  if (!ride.driverId) throw createStatusError(ride, 'raiseAlert');

  function createAlert(): SosAlert {
    const token = createShareToken();
    return {
      id: alertId,
      userId: uid,
      rideId,
      role: getPartyRole(ride, uid),
      name: user.name,
      phone: user.phone,
      language: user.language,
      token,
      url: getShareUrl(context, token),
      position: null,
      contacts: contacts.map(({ name, phone }) => ({ name, phone, smsStatus: 'sending' })),
      operatorSmsStatus: 'sending',
      smsAttemptCount: 0,
      smsAttemptedAt: null,
      createdAt: clock.now(),
      endedAt: null,
      endedBy: null,
      closedAt: null,
      purgeAt: null,
    };
  }

  const limitSubject = `${rideId}:${uid}`;
  const committedAlert = await db.runTransaction(async (transaction) => {
    await transaction.prefetch(['sosAlerts', alertId], getRateLimitKey('alertsPerRideParty', limitSubject));
    let alert =
      (await transaction.get('sosAlerts', alertId)) ??
      (await transaction.query(queryActiveAlerts(uid))).find((activeAlert) => activeAlert.rideId === rideId);
    if (alert && alert.userId !== uid)
      throw new OperationError('forbidden', `alertId ${alertId} belongs to another user`);
    if (!alert) {
      await consumeRateLimit(context, transaction, 'alertsPerRideParty', limitSubject);
      alert = createAlert();
      transaction.set('sosAlerts', alert);
    }
    if (position) recordAlertPosition(context, transaction, alert, position);
    startSmsAttempt(context, transaction, alert);
    return alert;
  });
  return { alert: (await db.get('sosAlerts', committedAlert.id)) ?? committedAlert };
}
