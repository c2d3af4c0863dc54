import { randomUUID } from 'node:crypto';

import { DELETION_GRACE_PERIOD_MS, getDeletionDueTime } from '@/domain/account/deletion';
import type { ServerContext } from '@/functions/src/context';
import { processPages } from '@/functions/src/db/processPages';
import { queryUsersDueForDeletion } from '@/functions/src/db/queries/sweepQueries';

/** Deletes the documents that authorise the user's writes, in the transaction that creates the job. */
function startDeletionJob({ clock, db }: ServerContext, uid: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    await transaction.prefetch(['users', uid], ['driverProfiles', uid]);
    const user = await transaction.get('users', uid);
    const now = clock.now();
    if (!user?.deletionRequestedAt || now < getDeletionDueTime(user.deletionRequestedAt)) return;
    if (user.activeRideId || (await transaction.get('driverProfiles', uid))?.activeOfferId) return;

    const anonymousId = `deleted-${randomUUID()}`;
    transaction.set('deletionJobs', { id: uid, anonymousId, startedAt: now });
    transaction.set('deletedAccounts', { id: anonymousId, role: user.role, deletedAt: now });
    transaction.delete('users', uid);
    transaction.delete('driverProfiles', uid);
  });
}

/** Starts a job for every account whose grace period is over and that has no active ride. */
export function startDeletionJobs(context: ServerContext): Promise<void> {
  const spec = queryUsersDueForDeletion(context.clock.now() - DELETION_GRACE_PERIOD_MS);
  return processPages(context.db, spec, ({ id }) => startDeletionJob(context, id));
}
