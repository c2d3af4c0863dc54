import { defineQuery, type PageCursor, type QuerySpec } from '@/domain/data/query';

/** An `in` filter takes at most 30 values, and one batch of ride ids must fit in it. */
export const DELETION_BATCH_SIZE = 30;

export function queryUsersDueForDeletion(
  requestedBefore: number,
  startAfter: PageCursor | null,
): QuerySpec<'users'> {
  return defineQuery('users', {
    where: [['deletionRequestedAt', '<=', requestedBefore]],
    orderBy: ['deletionRequestedAt', 'asc'],
    startAfter,
    limit: DELETION_BATCH_SIZE,
  });
}

export function queryDeletionJobs(startAfter: PageCursor | null): QuerySpec<'deletionJobs'> {
  return defineQuery('deletionJobs', {
    orderBy: ['startedAt', 'asc'],
    startAfter,
    limit: DELETION_BATCH_SIZE,
  });
}
