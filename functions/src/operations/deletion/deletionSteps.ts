import type { DeletionJob } from '@/domain/account/deletion';
import type { CollectionName, DocumentOf } from '@/domain/data/collections';
import { defineQuery, type FieldOf, type QuerySpec } from '@/domain/data/query';
import type { Database } from '@/functions/src/db/database';

// Every step changes what its own query matches, so running it again continues where it stopped.

/** An `in` filter takes at most 30 values, and one batch of ride ids must fit in it. */
export const DELETION_BATCH_SIZE = 30;

export interface DeletionRun {
  db: Database;
  job: DeletionJob;
  /** Deletes the documents of every collection that declares `deleteWithRide`. */
  deleteRideDependents(rideIds: string[]): Promise<void>;
}

export type DeletionStep<Name extends CollectionName> =
  | { phase: 'ride'; field: FieldOf<Name> }
  | { phase: 'references'; field: FieldOf<Name>; execute(run: DeletionRun, collection: Name): Promise<void> }
  | { phase: 'ownDocuments'; execute(run: DeletionRun, collection: Name): Promise<void> };

type Filter<Name extends CollectionName> = NonNullable<QuerySpec<Name>['where']>[number];

function queryBatch<Name extends CollectionName>(collection: Name, filter: Filter<Name>): QuerySpec<Name> {
  return defineQuery(collection, { where: [filter], limit: DELETION_BATCH_SIZE });
}

/** Calls `processBatch` until `spec` matches no document. */
async function drainQuery<Name extends CollectionName>(
  db: Database,
  spec: QuerySpec<Name>,
  processBatch: (ids: string[]) => Promise<void>,
): Promise<void> {
  for (let batch = await db.query(spec); batch.length > 0; batch = await db.query(spec)) {
    await processBatch(batch.map(({ id }) => id));
  }
}

export function deleteMatching<Name extends CollectionName>(
  db: Database,
  collection: Name,
  filter: Filter<Name>,
): Promise<void> {
  return drainQuery(db, queryBatch(collection, filter), (ids) =>
    db.runTransaction((transaction) => ids.forEach((id) => transaction.delete(collection, id))),
  );
}

function updateDocuments<Name extends CollectionName>(
  db: Database,
  collection: Name,
  ids: string[],
  getChanges: (document: DocumentOf<Name>) => Partial<DocumentOf<Name>>,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    await transaction.prefetch(...ids.map((id) => [collection, id] as const));
    for (const id of ids) {
      const document = await transaction.get(collection, id);
      if (document) transaction.update(collection, id, getChanges(document));
    }
  });
}

/** Deletes the documents whose `field` is the uid. */
export function deleteWhere<Name extends CollectionName>(field: FieldOf<Name>): DeletionStep<Name> {
  return {
    phase: 'references',
    field,
    execute: ({ db, job }, collection) => deleteMatching(db, collection, [field, '==', job.id]),
  };
}

/** Deletes the documents whose `field` is the id of one of the user's rides, whichever party owns them. */
export function deleteWithRide<Name extends CollectionName>(field: FieldOf<Name>): DeletionStep<Name> {
  return { phase: 'ride', field };
}

/** Keeps the documents whose `field` is the uid, with the anonymous id there and with `getChanges` applied. */
export function anonymizeWhere<Name extends CollectionName>(
  field: FieldOf<Name>,
  getChanges: (document: DocumentOf<Name>) => Partial<DocumentOf<Name>> = () => ({}),
): DeletionStep<Name> {
  return {
    phase: 'references',
    field,
    execute: (run, collection) =>
      drainQuery(run.db, queryBatch(collection, [field, '==', run.job.id]), async (ids) => {
        // Once a ride is anonymous, a resumed job can no longer find its dependents.
        if (collection === 'rides') await run.deleteRideDependents(ids);
        await updateDocuments(run.db, collection, ids, (document) => ({
          ...getChanges(document),
          [field]: run.job.anonymousId,
        }));
      }),
  };
}

/** Replaces the uid with the anonymous id in the array `field`. */
export function anonymizeArray<Name extends CollectionName>(field: FieldOf<Name>): DeletionStep<Name> {
  return {
    phase: 'references',
    field,
    execute: ({ db, job }, collection) =>
      drainQuery(db, queryBatch(collection, [field, 'array-contains', job.id]), (ids) =>
        updateDocuments(db, collection, ids, (document) => {
          const userIds = (document[field] as string[]).map((id) => (id === job.id ? job.anonymousId : id));
          return { [field]: userIds } as Partial<DocumentOf<Name>>;
        }),
      ),
  };
}

/** Deletes the document whose id is the uid. */
export function deleteOwnDocument<Name extends CollectionName>(): DeletionStep<Name> {
  return {
    phase: 'ownDocuments',
    execute: ({ db, job }, collection) =>
      db.runTransaction((transaction) => transaction.delete(collection, job.id)),
  };
}

/**
 * Moves the document whose id is the uid to the anonymous id. `target` exists if money arrived while the
 * job was running.
 */
export function moveOwnDocument<Name extends CollectionName>(
  merge: (source: DocumentOf<Name>, target: DocumentOf<Name> | null, anonymousId: string) => DocumentOf<Name>,
): DeletionStep<Name> {
  return {
    phase: 'ownDocuments',
    execute: ({ db, job }, collection) =>
      db.runTransaction(async (transaction) => {
        await transaction.prefetch([collection, job.id], [collection, job.anonymousId]);
        const source = await transaction.get(collection, job.id);
        if (!source) return;
        const target = await transaction.get(collection, job.anonymousId);
        transaction.set(collection, merge(source, target, job.anonymousId));
        transaction.delete(collection, job.id);
      }),
  };
}
