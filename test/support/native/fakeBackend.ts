import type { CollectionName, DocumentOf } from '@/domain/data/collections';
import type { QuerySpec } from '@/domain/data/query';
import type { BackendClient } from '@/services/backend/client';

export const RIDE_ID = 'ride-1';

export type FakeBackend = ReturnType<typeof createFakeBackend>;

/** Returns in-memory replacements for the reads, listeners and position writes of a client signed in as `uid`. */
export function createFakeBackend(uid: string | null) {
  const collections: { [Name in CollectionName]?: Record<string, DocumentOf<Name>> } = {};
  const listeners = new Set<() => void>();

  function getDocument<Name extends CollectionName>(collection: Name, id: string): DocumentOf<Name> | null {
    return collections[collection]?.[id] ?? null;
  }

  /** Applies equality filters only. */
  function runQuery<Name extends CollectionName>({ collection, where = [] }: QuerySpec<Name>) {
    return Object.values<DocumentOf<Name>>(collections[collection] ?? {}).filter((document) =>
      where.every(([field, operator, value]) => operator !== '==' || document[field] === value),
    );
  }

  function addListener(listener: () => void) {
    listeners.add(listener);
    void Promise.resolve().then(listener);
    return () => void listeners.delete(listener);
  }

  const backend = {
    fetchDocument: async (collection, id) => getDocument(collection, id),
    fetchQuery: async (spec) => runQuery(spec),
    watchDocument: (collection, id, { next }) => addListener(() => next(getDocument(collection, id))),
    watchQuery: (spec, { next }) => addListener(() => next(runQuery(spec))),
    watchSyncState: (_uid, { next }) => addListener(() => next(true)),
    watchUid(listener) {
      void Promise.resolve(uid).then(listener);
      return () => {};
    },
    reconnect: async () => {},
    callOperation: jest.fn().mockImplementation(async () => ({ serverTime: Date.now() })),
    acknowledgeNotifications: jest.fn().mockResolvedValue(undefined),
    markNotificationsRead: jest.fn().mockResolvedValue(undefined),
    createMessage: jest.fn().mockResolvedValue(undefined),
    createPings: jest.fn().mockResolvedValue(undefined),
    signOut: jest.fn().mockResolvedValue(undefined),
    updateDriverPosition: jest.fn().mockResolvedValue(undefined),
    updateUser: jest.fn().mockResolvedValue(undefined),
  } satisfies Partial<BackendClient>;

  return {
    backend,
    /** Listeners see the change only after `notifyListeners`. */
    mergeDocument<Name extends CollectionName>(
      collection: Name,
      id: string,
      fields: Partial<DocumentOf<Name>>,
    ) {
      const document = { ...getDocument(collection, id), ...fields, id };
      Object.assign(collections, { [collection]: { ...collections[collection], [id]: document } });
    },
    notifyListeners: () => [...listeners].forEach((listener) => listener()),
  };
}

export function listInputs({ backend }: RiderBackend, operation: string) {
  return backend.callOperation.mock.calls.filter(([name]) => name === operation).map(([, input]) => input);
}
