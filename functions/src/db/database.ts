import { AggregateField, GrpcStatus, type Firestore } from 'firebase-admin/firestore';

import type { CollectionName, DocumentOf } from '@/domain/data/collections';
import { createPage, type Page, type QuerySpec } from '@/domain/data/query';
import { decodeSnapshot } from '@/domain/data/timestamps';
import { buildQuery, type SumQuerySpec } from '@/functions/src/db/buildQuery';
import { isClosedTransactionError } from '@/functions/src/db/isTransientError';
import { Transaction, type DocumentVersion } from '@/functions/src/db/transaction';
import { logFailure } from '@/functions/src/log';

/** A commit failed because a document passed to `Transaction.requireVersion` had changed. */
export class VersionConflictError extends Error {}

/** The SDK retries a transaction whose body rejects with ABORTED. */
function rethrowClosedAsAborted(error: Error): never {
  throw isClosedTransactionError(error) ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

/** Typed access to Firestore, with times in epoch milliseconds. */
export class Database {
  constructor(private readonly firestore: Firestore) {}

  async get<Name extends CollectionName>(collection: Name, id: string): Promise<DocumentOf<Name> | null> {
    const snapshot = await this.firestore.collection(collection).doc(id).get();
    return snapshot.exists ? decodeSnapshot(snapshot) : null;
  }

  /** Reads documents in one round trip, and maps the id of each one that exists to it. */
  async getMany<Name extends CollectionName>(
    collection: Name,
    ids: string[],
  ): Promise<Map<string, DocumentOf<Name>>> {
    const references = [...new Set(ids)].map((id) => this.firestore.collection(collection).doc(id));
    const snapshots = references.length > 0 ? await this.firestore.getAll(...references) : [];
    return new Map(
      snapshots.filter(({ exists }) => exists).map((snapshot) => [snapshot.id, decodeSnapshot(snapshot)]),
    );
  }

  async query<Name extends CollectionName>(spec: QuerySpec<Name>): Promise<DocumentOf<Name>[]> {
    const { docs } = await buildQuery(this.firestore, spec).get();
    return docs.map(decodeSnapshot<DocumentOf<Name>>);
  }

  async queryPage<Name extends CollectionName>(spec: QuerySpec<Name>): Promise<Page<DocumentOf<Name>>> {
    return createPage(spec, await this.query(spec));
  }

  /** Counts every match, whatever `spec.limit`. An aggregation costs one read for each 1,000 index entries. */
  async count<Name extends CollectionName>(spec: QuerySpec<Name>): Promise<number> {
    const snapshot = await buildQuery(this.firestore, { ...spec, limit: undefined })
      .count()
      .get();
    return snapshot.data().count;
  }

  async sum<Name extends CollectionName>(
    spec: SumQuerySpec<Name>,
  ): Promise<{ count: number; amount: number }> {
    const fields = { count: AggregateField.count(), amount: AggregateField.sum(spec.sumField) };
    return (await buildQuery(this.firestore, spec).aggregate(fields).get()).data();
  }

  async queryWithVersions<Name extends CollectionName>(
    spec: QuerySpec<Name>,
  ): Promise<{ document: DocumentOf<Name>; version: DocumentVersion }[]> {
    const { docs } = await buildQuery(this.firestore, spec).get();
    return docs.map((snapshot) => ({ document: decodeSnapshot(snapshot), version: snapshot.updateTime }));
  }

  /** `body` can run more than once, so it defers every external call with `runAfterCommit`. */
  async runTransaction<Result>(
    body: (transaction: Transaction) => Promise<Result> | Result,
  ): Promise<Result> {
    let isCommitting = false;
    const { result, effects } = await this.firestore
      .runTransaction(async (firestoreTransaction) => {
        isCommitting = false;
        const transaction = new Transaction(this.firestore, firestoreTransaction);
        const bodyResult = await Promise.resolve(body(transaction)).catch(rethrowClosedAsAborted);
        transaction.flushWrites();
        isCommitting = true;
        return { result: bodyResult, effects: transaction.effects };
      })
      .catch((error: Error & { code?: GrpcStatus }) => {
        // A query that lacks an index fails with the same status, but before the commit.
        if (!isCommitting || error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
        throw new VersionConflictError(error.message, { cause: error });
      });
    // The commit stands whether or not an effect succeeds, so the caller must not see a failure.
    await Promise.all(
      effects.map((effect) =>
        effect().catch((error: unknown) => logFailure('post-commit effect failed', error)),
      ),
    );
    return result;
  }
}
