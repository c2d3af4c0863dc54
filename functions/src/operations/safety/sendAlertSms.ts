import type { Language } from '@/domain/account/user';
import { getFirstName } from '@/domain/ride/createRide';
import { getOtherPartyId, listSmsStatuses, type SmsStatus, type SosAlert } from '@/domain/safety/sosAlert';
import type { ServerContext } from '@/functions/src/context';
import { queryOperatorsToAlert } from '@/functions/src/db/queries/safetyQueries';
import type { Transaction } from '@/functions/src/db/transaction';
import { logFailure } from '@/functions/src/log';
import { i18n } from '@/locales';

/** Longer than the gateway's timeout, so an attempt that is still `sending` after this has crashed. */
const ATTEMPT_TIMEOUT_MS = 20_000;
const RETRY_DELAY_MS = 30_000;
const MAX_AUTOMATIC_ATTEMPT_COUNT = 5;
const MAX_DLT_VARIABLE_LENGTH = 30;

async function sendPendingMessages({ db, smsGateway }: ServerContext, alert: SosAlert): Promise<void> {
  const [ride, operators] = await Promise.all([
    db.get('rides', alert.rideId),
    db.query(queryOperatorsToAlert()),
  ]);
  const otherPartyId = getOtherPartyId(alert, ride);
  const params = {
    name: getFirstName(alert.name).slice(0, MAX_DLT_VARIABLE_LENGTH),
    regNumber: ride?.driver?.regNumber ?? '',
    url: alert.url,
  };

  async function sendMessage(
    template: 'sosContact' | 'sosOperator',
    phone: string,
    language: Language,
  ): Promise<SmsStatus> {
    try {
      await smsGateway.sendMessage({
        phone,
        template,
        text: i18n.getFixedT(language)(`sosSms.${template}`, params),
      });
      return 'sent';
    } catch (error) {
      logFailure('sms gateway failed', error, { operation: template, rideId: alert.rideId });
      return 'failed';
    }
  }

  async function sendOperatorMessages(): Promise<SmsStatus> {
    if (alert.operatorSmsStatus === 'sent') return 'sent';
    const statuses = await Promise.all(
      operators
        .filter(({ id }) => id !== otherPartyId)
        .map(({ phone, language }) => sendMessage('sosOperator', phone, language)),
    );
    return statuses.includes('sent') ? 'sent' : 'failed';
  }

  const [operatorSmsStatus, ...contacts] = await Promise.all([
    sendOperatorMessages(),
    ...alert.contacts.map(async (contact) =>
      contact.smsStatus === 'sent'
        ? contact
        : { ...contact, smsStatus: await sendMessage('sosContact', contact.phone, alert.language) },
    ),
  ]);
  await db.runTransaction((transaction) =>
    transaction.update('sosAlerts', alert.id, { contacts, operatorSmsStatus }),
  );
}

/**
 * Claims the unsent messages of `alert` in `transaction`, so that concurrent requests send each once. They are
 * sent after the commit, so operators see the alert whatever the gateway does.
 */
export function startSmsAttempt(context: ServerContext, transaction: Transaction, alert: SosAlert): void {
  const now = context.clock.now();
  const statuses = listSmsStatuses(alert);
  const isAttemptRunning =
    statuses.includes('sending') &&
    alert.smsAttemptedAt !== null &&
    now < alert.smsAttemptedAt + ATTEMPT_TIMEOUT_MS;
  if (alert.endedAt !== null || isAttemptRunning || statuses.every((status) => status === 'sent')) return;

  const claimStatus = (status: SmsStatus): SmsStatus => (status === 'sent' ? status : 'sending');
  const changes = {
    contacts: alert.contacts.map((contact) => ({ ...contact, smsStatus: claimStatus(contact.smsStatus) })),
    operatorSmsStatus: claimStatus(alert.operatorSmsStatus),
    smsAttemptCount: alert.smsAttemptCount + 1,
    smsAttemptedAt: now,
  };
  transaction.update('sosAlerts', alert.id, changes);
  transaction.runAfterCommit(() => sendPendingMessages(context, { ...alert, ...changes }));
  if (changes.smsAttemptCount >= MAX_AUTOMATIC_ATTEMPT_COUNT) return;
  transaction.runAfterCommit(() =>
    context.taskScheduler.scheduleTask({
      id: `${alert.id}-sos-${changes.smsAttemptCount}`,
      task: { name: 'retryAlertSms', alertId: alert.id },
      runAt: now + RETRY_DELAY_MS,
    }),
  );
}

export function retryAlertSms(context: ServerContext, { alertId }: { alertId: string }): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const alert = await transaction.get('sosAlerts', alertId);
    if (alert) startSmsAttempt(context, transaction, alert);
  });
}
