import { defineQuery, PAGE_SIZE, type PageCursor, type QuerySpec } from '@/domain/data/query';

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

export function queryExpiredPaymentOrders(
  now: number,
  startAfter: PageCursor | null,
): QuerySpec<'paymentOrders'> {
  return defineQuery('paymentOrders', {
    where: [
      ['status', '==', 'pending'],
      ['expiresAt', '<=', now],
    ],
    orderBy: ['expiresAt', 'asc'],
    startAfter,
    limit: PAGE_SIZE,
  });
}

export function queryOverdueCashRides(now: number, startAfter: PageCursor | null): QuerySpec<'rides'> {
  return defineQuery('rides', {
    where: [['cashDeadlineAt', '<=', now]],
    orderBy: ['cashDeadlineAt', 'asc'],
    startAfter,
    limit: PAGE_SIZE,
  });
}
