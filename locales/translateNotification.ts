import type { TFunction } from 'i18next';

import type { AppNotification } from '@/domain/notification/notification';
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
