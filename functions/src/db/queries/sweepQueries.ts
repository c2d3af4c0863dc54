import type { CollectionName } from '@/domain/data/collections';
import { defineQuery, type FieldOf, type QuerySpec } from '@/domain/data/query';

const SWEEP_PAGE_SIZE = 50;

function queryDueDocuments<Name extends CollectionName>(
  collection: Name,
  timeField: FieldOf<Name>,
  maxTime: number,
  filters: QuerySpec<Name>['where'] = [],
): QuerySpec<Name> {
  return defineQuery(collection, {
    where: [...filters, [timeField, '<=', maxTime]],
    orderBy: [timeField, 'asc'],
    limit: SWEEP_PAGE_SIZE,
  });
}

export function queryOverdueRides(now: number): QuerySpec<'rides'> {
  return queryDueDocuments('rides', 'deadlineAt', now);
}

export function queryOverdueCashRides(now: number): QuerySpec<'rides'> {
  return queryDueDocuments('rides', 'cashDeadlineAt', now);
}

export function queryExpiredPaymentOrders(now: number): QuerySpec<'paymentOrders'> {
  return queryDueDocuments('paymentOrders', 'expiresAt', now, [['status', '==', 'pending']]);
}

export function queryDriversDueForStaleCheck(now: number): QuerySpec<'driverProfiles'> {
  return queryDueDocuments('driverProfiles', 'staleCheckAt', now);
}

export function queryUsersDueForDeletion(requestedBefore: number): QuerySpec<'users'> {
  return queryDueDocuments('users', 'deletionRequestedAt', requestedBefore);
}

/** A page holds one job, because two jobs can lock the same rides. */
export function queryDeletionJobs(): QuerySpec<'deletionJobs'> {
  return defineQuery('deletionJobs', { orderBy: ['startedAt', 'asc'], limit: 1 });
}
