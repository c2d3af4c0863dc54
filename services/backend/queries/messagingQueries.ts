import { MESSAGE_PAGE_SIZE } from '@/domain/chat/message';
import { defineQuery, PAGE_SIZE, type PageCursor, type QuerySpec } from '@/domain/data/query';

export const UNREAD_BATCH_SIZE = 400;

export function queryMessages(rideId: string, startAfter?: PageCursor): QuerySpec<'messages'> {
  return defineQuery('messages', {
    where: [['rideId', '==', rideId]],
    orderBy: ['sentAt', 'desc'],
    startAfter,
    limit: MESSAGE_PAGE_SIZE,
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
