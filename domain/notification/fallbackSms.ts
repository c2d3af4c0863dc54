import type { AppNotification, NotificationKey } from '@/domain/notification/notification';

/** These go by SMS too, unless the app acknowledges them in time. `fallbackSms` in locales/ holds the text. */
const FALLBACK_SMS_KEYS = ['driverArrived', 'cancelledByDriver'] as const satisfies NotificationKey[];

export type FallbackSmsKey = (typeof FALLBACK_SMS_KEYS)[number];

export function isAwaitingAcknowledgement(
  notification: AppNotification,
): notification is AppNotification & { messageKey: FallbackSmsKey } {
  const { messageKey, read, acknowledgedAt, smsSentAt } = notification;
  return FALLBACK_SMS_KEYS.some((key) => key === messageKey) && !read && !acknowledgedAt && !smsSentAt;
}
