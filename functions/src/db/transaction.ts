import type { Firestore, Timestamp, Transaction as FirestoreTransaction } from 'firebase-admin/firestore';

import type { CollectionName, DocumentOf } from '@/domain/data/collections';
import type { QuerySpec } from '@/domain/data/query';
import { decodeSnapshot, encodeFields } from '@/domain/data/timestamps';
import { buildQuery } from '@/functions/src/db/buildQuery';

export type DocumentKey = readonly [collection: CollectionName, id: string];
/** The time of a document's last write. */
export type DocumentVersion = Timestamp;

type PendingWrite = { kind: 'set' | 'update'; fields: object } | { kind: 'delete' };

/**
 * A unit of work over one Firestore transaction. Writes are buffered until the commit, so functions that
 * each read and write can be composed in any order. A document is fetched once and written once, and
 * `get` reflects buffered writes.
 */
export class Transaction {
  readonly effects: (() => Promise<void>)[] = [];
  private readonly documents = new Map<string, object | null>();
  private readonly writes = new Map<string, PendingWrite>();
  private readonly versions = new Map<string, DocumentVersion>();

  constructor(
    private readonly firestore: Firestore,
    private readonly transaction: FirestoreTransaction,
  ) {}

  /** Fetches and locks documents in one round trip, so that later `get` calls need none. */
  async prefetch(...keys: DocumentKey[]): Promise<void> {
    const paths = new Set(keys.map((key) => key.join('/')).filter((path) => !this.documents.has(path)));
    if (paths.size === 0) return;
    for (const snapshot of await this.transaction.getAll(
      ...[...paths].map((path) => this.firestore.doc(path)),
    )) {
      this.documents.set(snapshot.ref.path, snapshot.exists ? decodeSnapshot(snapshot) : null);
    }
  }

  async get<Name extends CollectionName>(collection: Name, id: string): Promise<DocumentOf<Name> | null> {
    const path = `${collection}/${id}`;
    const write = this.writes.get(path);
    if (write?.kind === 'delete') return null;
    if (write?.kind === 'set') return write.fields as DocumentOf<Name>;
    await this.prefetch([collection, id]);
    const stored = this.documents.get(path);
    return stored ? ({ ...stored, ...write?.fields } as DocumentOf<Name>) : null;
  }

  /** Matches and returns stored documents, without buffered writes. */
  async query<Name extends CollectionName>(spec: QuerySpec<Name>): Promise<DocumentOf<Name>[]> {
    const { docs } = await this.transaction.get(buildQuery(this.firestore, spec));
    const documents = docs.map(decodeSnapshot<DocumentOf<Name>>);
    for (const document of documents) this.documents.set(`${spec.collection}/${document.id}`, document);
    return documents;
  }

  set<Name extends CollectionName>(collection: Name, document: DocumentOf<Name>): void {
    this.writes.set(`${collection}/${document.id}`, { kind: 'set', fields: document });
  }

  /** The commit fails if the document does not exist. */
  update<Name extends CollectionName>(collection: Name, id: string, fields: Partial<DocumentOf<Name>>): void {
    const path = `${collection}/${id}`;
    const previous = this.writes.get(path);
    if (previous?.kind === 'delete') throw new Error(`cannot update a deleted document of ${collection}`);
    this.writes.set(path, { kind: previous?.kind ?? 'update', fields: { ...previous?.fields, ...fields } });
  }

  /** Guards the `update` of a document read without a lock: the commit fails unless it is still at `version`. */
  requireVersion(collection: CollectionName, id: string, version: DocumentVersion): void {
    this.versions.set(`${collection}/${id}`, version);
  }

  delete(collection: CollectionName, id: string): void {
    this.writes.set(`${collection}/${id}`, { kind: 'delete' });
  }

  /** Defers an external call until the commit has succeeded. Its failure is logged, not thrown. */
  runAfterCommit(effect: () => Promise<void>): void {
    this.effects.push(effect);
  }

  flushWrites(): void {
    for (const [path, write] of this.writes) {
      const reference = this.firestore.doc(path);
      const lastUpdateTime = this.versions.get(path);
      if (write.kind === 'delete') this.transaction.delete(reference);
      else if (write.kind === 'set') this.transaction.set(reference, encodeFields(write.fields));
      else if (lastUpdateTime)
        this.transaction.update(reference, encodeFields(write.fields), { lastUpdateTime });
      else this.transaction.update(reference, encodeFields(write.fields));
    }
  }
}
