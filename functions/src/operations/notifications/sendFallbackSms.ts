import { isAwaitingAcknowledgement } from '@/domain/notification/fallbackSms';
import type { ServerContext } from '@/functions/src/context';
import { i18n } from '@/locales';
import { translateMessage } from '@/locales/translateMessage';

/**
 * Sends an unacknowledged notification by SMS. smsSentAt is committed first, so a duplicate task sends nothing.
 * A gateway failure clears it and rejects, which makes the task queue retry.
 */
export async function sendFallbackSms(
  { clock, db, smsGateway }: ServerContext,
  { notificationId }: { notificationId: string },
): Promise<void> {
  const notification = await db.get('notifications', notificationId);
  if (!notification?.rideId || !isAwaitingAcknowledgement(notification)) return;
  const { messageKey, messageParams, rideId, userId } = notification;

  // These reads take no lock, so they cannot delay the commands of the ride.
  const [user, ride] = await Promise.all([db.get('users', userId), db.get('rides', rideId)]);
  if (!user) return;
  const isOutdated = messageKey === 'driverArrived' ? ride?.status !== 'arrived' : user.activeRideId !== null;
  if (isOutdated) return;

  const text = translateMessage(i18n.getFixedT(user.language), `fallbackSms.${messageKey}`, messageParams);
  const isClaimed = await db.runTransaction(async (transaction) => {
    const lockedNotification = await transaction.get('notifications', notificationId);
    if (!lockedNotification || !isAwaitingAcknowledgement(lockedNotification)) return false;
    transaction.update('notifications', notificationId, { smsSentAt: clock.now() });
    return true;
  });
  if (!isClaimed) return;

  try {
    await smsGateway.sendMessage({ phone: user.phone, template: messageKey, text });
  } catch (error) {
    await db.runTransaction((transaction) =>
      transaction.update('notifications', notificationId, { smsSentAt: null }),
    );
    throw error;
  }
}
