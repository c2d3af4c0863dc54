import { FieldPath, type Firestore, type Timestamp } from 'firebase-admin/firestore';

import type { CollectionName, DocumentOf } from '@/domain/data/collections';
import { decodeSnapshot } from '@/domain/data/timestamps';

/** Yields every document as it was at `readTime`, which Firestore keeps for an hour. Takes no locks. */
export async function* scanCollection<Name extends CollectionName>(
  firestore: Firestore,
  collection: Name,
  readTime: Timestamp,
  pageSize: number,
): AsyncGenerator<DocumentOf<Name>> {
  const firstPageQuery = firestore.collection(collection).orderBy(FieldPath.documentId()).limit(pageSize);
  let query = firstPageQuery;
  for (;;) {
    const { docs } = await firestore.runTransaction((transaction) => transaction.get(query), {
      readOnly: true,
      readTime,
    });
    yield* docs.map(decodeSnapshot<DocumentOf<Name>>);
    if (docs.length < pageSize) return;
    query = firstPageQuery.startAfter(docs.at(-1));
  }
}
