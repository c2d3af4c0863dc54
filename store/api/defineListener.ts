import type { Dispatch, UnknownAction } from '@reduxjs/toolkit';

import type { ApiError } from '@/domain/api/errors';
import type { CollectionName, DocumentOf } from '@/domain/data/collections';
import type { QuerySpec } from '@/domain/data/query';
import type { AppServices } from '@/services/appServices';
import type { BackendClient } from '@/services/backend/client';
import { convertToApiError } from '@/services/backend/errors';
import type { Observer, Unsubscribe } from '@/services/subscription';
import {
  selectSnapshot,
  snapshotReceived,
  type SnapshotName,
  type Snapshots,
  type SnapshotState,
} from '@/store/slices/snapshotsSlice';

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface ListenerState<Value> {
  /** Undefined until the first snapshot arrives, unless one is stored on the device. */
  value: Value | undefined;
  error: ApiError | null;
}

interface CacheEntryApi<Value> {
  dispatch: Dispatch;
  extra: unknown;
  cacheDataLoaded: Promise<unknown>;
  cacheEntryRemoved: Promise<void>;
  updateCachedData: (recipe: (state: ListenerState<Value>) => void) => unknown;
}

interface ListenerDefinition<Value> {
  keepUnusedDataFor: number;
  queryFn: (id: string, api: { getState: () => unknown }) => { data: ListenerState<Value> };
  onCacheEntryAdded: (id: string, api: CacheEntryApi<Value>) => Promise<void>;
}

/** Stores the latest value on the device: as the snapshot of this name, or by the action that this creates. */
type ListenerStorage<Value> =
  | { [Name in SnapshotName]: Value extends Snapshots[Name] ? Name : never }[SnapshotName]
  | ((id: string, value: Value) => UnknownAction);

const pendingRetries = new Set<() => void>();

export function restartFailedListeners(): void {
  for (const restartListener of [...pendingRetries]) restartListener();
}

/**
 * Defines a query endpoint that holds a Firestore listener open while it has subscribers. Its argument is
 * a uid or a document id.
 */
export function defineListener<Value>(
  subscribe: (backend: BackendClient, id: string, observer: Observer<Value>) => Unsubscribe,
  storage?: ListenerStorage<Value>,
): ListenerDefinition<Value> {
  const snapshotName: SnapshotName | undefined = typeof storage === 'function' ? undefined : storage;
  return {
    keepUnusedDataFor: 5,
    queryFn(id, { getState }) {
      const state = getState() as { snapshots: SnapshotState };
      const value = snapshotName && selectSnapshot(state, snapshotName, id);
      return { data: { value: value as Value | undefined, error: null } };
    },
    async onCacheEntryAdded(id, { dispatch, extra, cacheDataLoaded, cacheEntryRemoved, updateCachedData }) {
      let retryDelayMs = MIN_RETRY_DELAY_MS;
      let retryTimer: ReturnType<typeof setTimeout> | undefined;
      function cancelRetry(): void {
        clearTimeout(retryTimer);
        pendingRetries.delete(restartListener);
      }
      function restartListener(): void {
        cancelRetry();
        unsubscribe = startListener();
      }
      const startListener = (): Unsubscribe =>
        subscribe((extra as AppServices).backend, id, {
          next(value) {
            retryDelayMs = MIN_RETRY_DELAY_MS;
            updateCachedData((state) => void Object.assign(state, { value, error: null }));
            if (snapshotName) dispatch(snapshotReceived({ [snapshotName]: { id, value } }));
            if (typeof storage === 'function') dispatch(storage(id, value));
          },
          // Firestore never restarts a listener that has failed.
          error(error) {
            updateCachedData((state) => void (state.error = convertToApiError(error)));
            pendingRetries.add(restartListener);
            retryTimer = setTimeout(restartListener, retryDelayMs);
            retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
          },
        });

      await cacheDataLoaded;
      let unsubscribe = startListener();
      await cacheEntryRemoved;
      cancelRetry();
      unsubscribe();
    },
  };
}

export function defineDocumentListener<Name extends CollectionName>(
  collection: Name,
  storage?: ListenerStorage<DocumentOf<Name> | null>,
): ListenerDefinition<DocumentOf<Name> | null> {
  return defineListener<DocumentOf<Name> | null>(
    (backend, id, observer) => backend.watchDocument(collection, id, observer),
    storage,
  );
}

export function defineQueryListener<Name extends CollectionName>(
  createQuery: (id: string) => QuerySpec<Name>,
  storage?: ListenerStorage<DocumentOf<Name>[]>,
): ListenerDefinition<DocumentOf<Name>[]> {
  return defineListener((backend, id, observer) => backend.watchQuery(createQuery(id), observer), storage);
}
