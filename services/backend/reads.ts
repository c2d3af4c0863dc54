import * as fullSdk from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';

import type { CollectionName, DocumentOf } from '@/domain/data/collections';
import type { QuerySpec } from '@/domain/data/query';
import { decodeSnapshot } from '@/domain/data/timestamps';
import { buildQuery } from '@/services/backend/buildQuery';
import type { FirebaseConnection } from '@/services/backend/connection';
import type { Observer, Unsubscribe } from '@/services/subscription';

export interface BackendReads {
  fetchDocument<Name extends CollectionName>(collection: Name, id: string): Promise<DocumentOf<Name> | null>;
  fetchQuery<Name extends CollectionName>(spec: QuerySpec<Name>): Promise<DocumentOf<Name>[]>;
  watchDocument<Name extends CollectionName>(
    collection: Name,
    id: string,
    observer: Observer<DocumentOf<Name> | null>,
  ): Unsubscribe;
  watchQuery<Name extends CollectionName>(
    spec: QuerySpec<Name>,
    observer: Observer<DocumentOf<Name>[]>,
  ): Unsubscribe;
}

// A snapshot from the cache can look empty, so listeners report only what the server has confirmed.
// That confirmation can be a change of metadata alone.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function createBackendReads({ firestore, liteFirestore }: FirebaseConnection): BackendReads {
  return {
    async fetchDocument(collection, id) {
      const snapshot = await liteSdk.getDoc(liteSdk.doc(liteFirestore, collection, id));
      return snapshot.exists() ? decodeSnapshot(snapshot) : null;
    },
    async fetchQuery(spec) {
      const { docs } = await liteSdk.getDocs(buildQuery(liteSdk, liteFirestore, spec));
      return docs.map((snapshot) => decodeSnapshot(snapshot));
    },
    watchDocument: (collection, id, { next, error }) =>
      fullSdk.onSnapshot(fullSdk.doc(firestore, collection, id), LISTEN_OPTIONS, {
        error,
        next(snapshot) {
          if (!snapshot.metadata.fromCache) next(snapshot.exists() ? decodeSnapshot(snapshot) : null);
        },
      }),
    watchQuery: (spec, { next, error }) =>
      fullSdk.onSnapshot(buildQuery(fullSdk, firestore, spec), LISTEN_OPTIONS, {
        error,
        next({ docs, metadata }) {
          if (!metadata.fromCache) next(docs.map((snapshot) => decodeSnapshot(snapshot)));
        },
      }),
  };
}
