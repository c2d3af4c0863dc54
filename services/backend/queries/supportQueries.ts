import { defineQuery, PAGE_SIZE, type QuerySpec } from '@/domain/data/query';

export function queryOwnTickets(userId: string): QuerySpec<'supportTickets'> {
  return defineQuery('supportTickets', {
    where: [['userId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  });
}
