import { MAX_VISIBLE_MESSAGE_COUNT } from '@/domain/chat/message';
import { defineQuery, PAGE_SIZE, type QuerySpec } from '@/domain/data/query';

export const UNREAD_BATCH_SIZE = 400;

export function queryMessages(rideId: string): QuerySpec<'messages'> {
  return defineQuery('messages', {
    where: [['rideId', '==', rideId]],
    orderBy: ['sentAt', 'desc'],
    limit: MAX_VISIBLE_MESSAGE_COUNT,
  });
}

export function queryNotifications(userId: string): QuerySpec<'notifications'> {
  return defineQuery('notifications', {
    where: [['userId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  });
}

export function queryUnreadNotifications(userId: string): QuerySpec<'notifications'> {
  return defineQuery('notifications', {
    where: [
      ['userId', '==', userId],
      ['read', '==', false],
    ],
    limit: UNREAD_BATCH_SIZE,
  });
}
