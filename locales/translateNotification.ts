import type { TFunction } from 'i18next';

import type { AppNotification } from '@/domain/notification/notification';

export function translateNotification(
  t: TFunction,
  { messageKey, messageParams }: Pick<AppNotification, 'messageKey' | 'messageParams'>,
): Pick<AppNotification, 'title' | 'body'> {
  return {
    title: t(`notificationMessages.${messageKey}.title`, messageParams),
    body: t(`notificationMessages.${messageKey}.body`, messageParams),
  };
}
