import { randomUUID } from 'node:crypto';

import type { Role } from '@/domain/account/user';
import type { BilledRide } from '@/domain/money/ridePayment';
import { isAwaitingAcknowledgement } from '@/domain/notification/fallbackSms';
import {
  NOTIFICATION_KINDS,
  NOTIFICATION_RETENTION_MS,
  type AppNotification,
  type NotificationKey,
} from '@/domain/notification/notification';
import type { ServerContext } from '@/functions/src/context';
import type { Transaction } from '@/functions/src/db/transaction';
import { i18n } from '@/locales';
import { translateNotification } from '@/locales/translateNotification';

type NotificationRequest = Pick<AppNotification, 'userId' | 'messageKey'> &
  Partial<Pick<AppNotification, 'messageParams' | 'rideId'>>;

export function createNotification(
  context: ServerContext,
  transaction: Transaction,
  { userId, messageKey, messageParams = {}, rideId = null }: NotificationRequest,
): void {
  const id = randomUUID();
  const now = context.clock.now();
  const notification: AppNotification = {
    id,
    userId,
    kind: NOTIFICATION_KINDS[messageKey],
    messageKey,
    messageParams,
    ...translateNotification(i18n.getFixedT('en'), { messageKey, messageParams }),
    rideId,
    read: false,
    createdAt: now,
    purgeAt: now + NOTIFICATION_RETENTION_MS,
  };
  transaction.set('notifications', notification);

  if (isAwaitingAcknowledgement(notification)) {
    transaction.runAfterCommit(() =>
      context.taskScheduler.scheduleTask({
        id: `${id}-sms`,
        task: { name: 'sendFallbackSms', notificationId: id },
        runAt: now + context.durations.acknowledgementTimeoutMs,
      }),
    );
  }
}

/** Money can move after its owner's account is deleted, and then there is nobody to notify. */
export async function notifyExistingUser(
  context: ServerContext,
  transaction: Transaction,
  request: NotificationRequest,
): Promise<void> {
  if (await transaction.get('users', request.userId)) createNotification(context, transaction, request);
}

export function notifyRideParty(
  context: ServerContext,
  transaction: Transaction,
  ride: BilledRide,
  role: Role,
  messageKey: NotificationKey,
): Promise<void> {
  return notifyExistingUser(context, transaction, {
    userId: ride[`${role}Id`],
    messageKey,
    messageParams: { amount: ride.amountDue },
    rideId: ride.id,
  });
}
