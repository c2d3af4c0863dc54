import { defineQuery, PAGE_SIZE, type QuerySpec } from '@/domain/data/query';

export function queryRideHistory(riderId: string): QuerySpec<'rides'> {
  return defineQuery('rides', {
    where: [['riderId', '==', riderId]],
    orderBy: ['requestedAt', 'desc'],
    limit: PAGE_SIZE,
  });
}
