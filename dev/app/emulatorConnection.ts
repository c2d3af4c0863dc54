import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { DEV_PROJECT_ID, LOOPBACK_HOST, type Ports } from '@/dev/ports';
import type { FirebaseConnection } from '@/services/backend/connection';

export const DEV_FIREBASE_OPTIONS = { projectId: DEV_PROJECT_ID, apiKey: 'demo-key', appId: 'demo-app' };

/** Points `connection` at the emulators, and returns it. */
export function connectEmulators(
  connection: FirebaseConnection,
  ports: Ports,
  host = LOOPBACK_HOST,
): FirebaseConnection {
  connectAuthEmulator(connection.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, host, ports.firestore);
  connectLiteFirestoreEmulator(connection.liteFirestore, host, ports.firestore);
  connectFunctionsEmulator(connection.functions, host, ports.functions);
  return connection;
}
