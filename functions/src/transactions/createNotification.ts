import { randomUUID } from 'node:crypto';

import { NOTIFICATION_KINDS, type AppNotification } from '@/domain/notification/notification';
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
  transaction.set('notifications', {
    id: randomUUID(),
    userId,
    kind: NOTIFICATION_KINDS[messageKey],
    messageKey,
    messageParams,
    ...translateNotification(i18n.getFixedT('en'), { messageKey, messageParams }),
    rideId,
    read: false,
    createdAt: context.clock.now(),
  });
}
