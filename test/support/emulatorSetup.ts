import { deleteApp, getApps as getClientApps } from 'firebase/app';
import { getApps as getAdminApps } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run this file with: npm test -- FILE');
}

// An open gRPC channel would keep Jest from exiting.
afterAll(() =>
  Promise.all([
    ...getClientApps().map(deleteApp),
    ...getAdminApps().map((app) => getFirestore(app).terminate()),
  ]),
);
