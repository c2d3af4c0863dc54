import { defineQuery, type QuerySpec } from '@/domain/data/query';

/** About twice the pings of a trip that runs to its timeout. */
const MAX_TRIP_PING_COUNT = 10_000;

/** Newest first. */
export function queryRidePings(
  rideId: string,
  fromTime: number,
  limit = MAX_TRIP_PING_COUNT,
): QuerySpec<'pings'> {
  return defineQuery('pings', {
    where: [
      ['rideId', '==', rideId],
      ['at', '>=', fromTime],
    ],
    orderBy: ['at', 'desc'],
    limit,
  });
}
