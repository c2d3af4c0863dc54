import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { setEmulatorEnvironment } from '@/dev/backend/environment';
import { DEV_PROJECT_ID } from '@/dev/ports';

/** Returns Admin SDK clients for the emulators at PORT_OFFSET. They bypass the security rules. */
export function getEmulatorAdmin(projectId = DEV_PROJECT_ID): { app: App; auth: Auth; firestore: Firestore } {
  setEmulatorEnvironment();
  const app = getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return { app, auth: getAuth(app), firestore: getFirestore(app) };
}
