import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

const EMULATOR_PROJECT_ID = 'demo-tipahi';

/** Uses Application Default Credentials, or the emulator that FIRESTORE_EMULATOR_HOST names. */
export function connectProject(): { projectId: string; firestore: Firestore } {
  const projectId =
    process.env.GOOGLE_CLOUD_PROJECT ||
    process.env.GCLOUD_PROJECT ||
    (process.env.FIRESTORE_EMULATOR_HOST && EMULATOR_PROJECT_ID);
  if (!projectId) throw new Error('GOOGLE_CLOUD_PROJECT or GCLOUD_PROJECT must name the Firebase project');
  // The emulator needs no credentials, and the search for them would query the Compute Engine metadata server.
  if (process.env.FIRESTORE_EMULATOR_HOST) process.env.METADATA_SERVER_DETECTION = 'none';
  return { projectId, firestore: getFirestore(initializeApp({ projectId })) };
}
