import { randomUUID } from 'node:crypto';

import { DELETION_GRACE_PERIOD_MS, getDeletionDueTime } from '@/domain/account/deletion';
import type { CollectionName, DocumentOf } from '@/domain/data/collections';
import { createPage, type PageCursor, type QuerySpec } from '@/domain/data/query';
import type { ServerContext } from '@/functions/src/context';
import { queryDeletionJobs, queryUsersDueForDeletion } from '@/functions/src/db/queries/deletionQueries';
import { runDeletionJob } from '@/functions/src/operations/deletion/runDeletionJob';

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

/** Returns the failures, so that one account cannot hold up the accounts after it. */
async function processEachDocument<Name extends CollectionName>(
  { db }: ServerContext,
  queryPage: (cursor: PageCursor | null) => QuerySpec<Name>,
  processDocument: (document: DocumentOf<Name>) => Promise<void>,
): Promise<unknown[]> {
  const errors: unknown[] = [];
  let cursor: PageCursor | null = null;
  do {
    const spec = queryPage(cursor);
    const page = createPage(spec, await db.query(spec));
    for (const document of page.items)
      await processDocument(document).catch((error: unknown) => errors.push(error));
    cursor = page.nextCursor;
  } while (cursor);
  return errors;
}

/** Deletes every account whose grace period is over and that has no active ride, and resumes interrupted jobs. */
export async function processDataDeletions(context: ServerContext): Promise<void> {
  const requestedBefore = context.clock.now() - DELETION_GRACE_PERIOD_MS;
  const errors = [
    ...(await processEachDocument(
      context,
      (cursor) => queryUsersDueForDeletion(requestedBefore, cursor),
      ({ id }) => startDeletionJob(context, id),
    )),
    ...(await processEachDocument(context, queryDeletionJobs, (job) => runDeletionJob(context, job))),
  ];
  if (errors.length > 0)
    throw new AggregateError(errors, `data deletion failed for ${errors.length} accounts`);
}
