import { randomUUID } from 'node:crypto';

import { inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteFirestoreEmulator } from 'firebase/firestore/lite';
import { FunctionsError } from 'firebase/functions';

import { DEV_FIREBASE_OPTIONS } from '@/dev/app/emulatorConnection';
import { getLocalPorts } from '@/dev/backend/environment';
import { LOOPBACK_HOST } from '@/dev/ports';
import { ERROR_STATUSES, OperationError } from '@/domain/api/errors';
import { createBackendClient, type BackendClient } from '@/services/backend/client';
import { createFirebaseConnection } from '@/services/backend/connection';

import type { TestUser } from './accountFixtures';
import type { TestServer } from './createTestServer';

/** Returns the app's backend client, signed in as `user`. Reads and writes pass the rules; operations run in this process. */
export function connectClient({ projectId, clock }: TestServer, user: TestUser): BackendClient {
  const connection = createFirebaseConnection(
    { ...DEV_FIREBASE_OPTIONS, projectId },
    inMemoryPersistence,
    randomUUID(),
  );
  const address = [LOOPBACK_HOST, getLocalPorts().firestore, { mockUserToken: { sub: user.uid } }] as const;
  connectFirestoreEmulator(connection.firestore, ...address);
  connectLiteFirestoreEmulator(connection.liteFirestore, ...address);

  return {
    ...createBackendClient(connection),
    async callOperation(operation, input) {
      try {
        return { ...Object(await user.call(operation, input)), serverTime: clock.now() };
      } catch (error) {
        if (!(error instanceof OperationError)) throw error;
        throw new FunctionsError(ERROR_STATUSES[error.code], error.message, {
          ...error.params,
          code: error.code,
        });
      }
    },
    watchUid(listener) {
      const timer = setTimeout(() => listener(user.uid));
      return () => clearTimeout(timer);
    },
  };
}
