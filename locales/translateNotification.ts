import type { TFunction } from 'i18next';

import { NOTIFICATION_KINDS, type AppNotification } from '@/domain/notification/notification';
import { translateMessage } from '@/locales/translateMessage';

export function translateNotification(
  t: TFunction,
  { messageKey, messageParams }: Pick<AppNotification, 'messageKey' | 'messageParams'>,
): Pick<AppNotification, 'title' | 'body'> {
  return {
    title: translateMessage(t, `notificationMessages.${messageKey}.title`, messageParams),
    body: translateMessage(t, `notificationMessages.${messageKey}.body`, messageParams),
  };
}

/** Falls back to the stored English text for a messageKey that is newer than this app. */
export function translateStoredNotification(
  t: TFunction,
  notification: AppNotification,
): Pick<AppNotification, 'title' | 'body'> {
  const { messageKey, title, body } = notification;
  return messageKey in NOTIFICATION_KINDS ? translateNotification(t, notification) : { title, body };
}
