import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';

import type { FirebaseConnection } from '@/services/backend/connection';
import type { Observer, Unsubscribe } from '@/services/subscription';

export interface BackendSync {
  /** Reopens the stream that every listener shares, without Firestore's back-off of up to a minute. */
  reconnect(): Promise<void>;
  /** Reports whether the listeners are up to date with the server. */
  watchSyncState(uid: string, observer: Observer<boolean>): Unsubscribe;
}

export function createBackendSync({ firestore }: FirebaseConnection): BackendSync {
  return {
    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
    // The SDK shares this target with the app's listener on the same document, so it costs no read.
    watchSyncState: (uid, { next, error }) =>
      onSnapshot(
        doc(firestore, 'users', uid),
        { includeMetadataChanges: true },
        { next: ({ metadata }) => next(!metadata.fromCache), error },
      ),
  };
}
