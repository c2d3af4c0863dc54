import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFirestore as getLiteFirestore, type Firestore as LiteFirestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/api/operations';

export interface FirebaseConnection {
  auth: Auth;
  functions: Functions;
  /** Used for listeners. */
  firestore: Firestore;
  /** Used for single reads and writes: offline they fail, where the full SDK would queue them. */
  liteFirestore: LiteFirestore;
}

/** `appName` tells apart several connections in one process. */
export function createFirebaseConnection(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseConnection {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
    firestore: getFirestore(app),
    liteFirestore: getLiteFirestore(app),
  };
}
