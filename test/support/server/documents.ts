import type { Firestore, Query } from 'firebase-admin/firestore';

import type { CollectionName, DocumentOf } from '@/domain/data/collections';
import { decodeSnapshot, encodeFields } from '@/domain/data/timestamps';

type Fields<Name extends CollectionName> = Partial<DocumentOf<Name>>;

/** Reads and writes that bypass the rules, with times in epoch milliseconds. */
export function createDocumentAccess(firestore: Firestore) {
  return {
    /** Throws if the document does not exist. */
    async getDocument<Name extends CollectionName>(collection: Name, id: string) {
      const snapshot = await firestore.collection(collection).doc(id).get();
      if (!snapshot.exists) throw new Error(`${collection}/${id} does not exist`);
      return decodeSnapshot<DocumentOf<Name>>(snapshot);
    },
    /** Lists the documents whose fields equal those of `filter`, ordered by id. */
    async listDocuments<Name extends CollectionName>(collection: Name, filter: Fields<Name> = {}) {
      let query: Query = firestore.collection(collection);
      for (const [field, value] of Object.entries(encodeFields(filter)))
        query = query.where(field, '==', value);
      return (await query.get()).docs.map(decodeSnapshot<DocumentOf<Name>>);
    },
    /** Merges `fields` into the document, which it creates if necessary. */
    async mergeDocument<Name extends CollectionName>(collection: Name, id: string, fields: Fields<Name>) {
      await firestore.collection(collection).doc(id).set(encodeFields(fields), { merge: true });
    },
  };
}

export type DocumentAccess = ReturnType<typeof createDocumentAccess>;
