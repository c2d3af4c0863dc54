import type { DeletionJob } from '@/domain/account/deletion';
import type { CollectionName } from '@/domain/data/collections';
import type { ServerContext } from '@/functions/src/context';
import { ignoreMissingAuthUser } from '@/functions/src/db/authUsers';
import { processPages } from '@/functions/src/db/processPages';
import { queryDeletionJobs } from '@/functions/src/db/queries/sweepQueries';
import {
  deleteMatching,
  type DeletionRun,
  type DeletionStep,
} from '@/functions/src/operations/deletion/deletionSteps';
import {
  DELETION_TREATMENTS,
  type DeletionTreatment,
} from '@/functions/src/operations/deletion/deletionTreatments';

/** A late payment copies ids from these collections into others, so they lose the uid first. */
const SOURCE_COLLECTIONS: CollectionName[] = ['rides', 'paymentOrders'];

export function listDeletionSteps(): { collection: CollectionName; step: DeletionStep<CollectionName> }[] {
  const collections = new Set([
    ...SOURCE_COLLECTIONS,
    ...(Object.keys(DELETION_TREATMENTS) as CollectionName[]),
  ]);
  return [...collections].flatMap((collection) => {
    const treatment = DELETION_TREATMENTS[collection] as DeletionTreatment<CollectionName>;
    return Array.isArray(treatment) ? treatment.map((step) => ({ collection, step })) : [];
  });
}

/** Removes the user from Firebase Auth and every collection. It is safe to run again after a failure. */
async function runDeletionJob({ auth, db }: ServerContext, job: DeletionJob): Promise<void> {
  const steps = listDeletionSteps();
  const run: DeletionRun = {
    db,
    job,
    async deleteRideDependents(rideIds) {
      for (const { collection, step } of steps) {
        if (step.phase === 'ride') await deleteMatching(db, collection, [step.field, 'in', rideIds]);
      }
    },
  };

  await ignoreMissingAuthUser(auth.deleteUser(job.id));
  // Balances move last, when no record is left from which a late payment could credit the uid.
  for (const phase of ['references', 'ownDocuments'] as const) {
    for (const { collection, step } of steps) {
      if (step.phase === phase) await step.execute(run, collection);
    }
  }
  await db.runTransaction((transaction) => transaction.delete('deletionJobs', job.id));
}

export function runDeletionJobs(context: ServerContext): Promise<void> {
  return processPages(context.db, queryDeletionJobs(), (job) => runDeletionJob(context, job));
}
