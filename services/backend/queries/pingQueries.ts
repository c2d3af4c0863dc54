import { defineQuery, type QuerySpec } from '@/domain/data/query';

/** The riderId filter lets the rules allow the query without reading the ride. */
export function queryLatestPing(rideId: string, riderId: string): QuerySpec<'pings'> {
  return defineQuery('pings', {
    where: [
      ['rideId', '==', rideId],
      ['riderId', '==', riderId],
    ],
    orderBy: ['at', 'desc'],
    limit: 1,
  });
}
