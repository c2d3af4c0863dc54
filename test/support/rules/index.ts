import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel, type Firestore } from 'firebase/firestore';

import { getEmulatorAdmin } from '@/dev/backend/admin';
import { encodeFields } from '@/domain/data/timestamps';

export function assertOutcome(isAllowed: boolean, request: Promise<unknown>) {
  return isAllowed ? assertSucceeds(request) : assertFails(request);
}

/** Loads firestore.rules into an emulator project of the calling test file's own, emptied before each test. */
export function setUpRulesTest() {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const clients = new Map<string | null, unknown>();
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules: readFileSync(process.env.RULES_PATH ?? 'firestore.rules', 'utf8') },
    });
  });
  beforeEach(() => environment.clearFirestore());

  return {
    /** Returns a client for the functions of `firebase/firestore`. A null `uid` is signed out. */
    getFirestoreAs(uid: string | null) {
      if (!clients.has(uid)) {
        const context = uid ? environment.authenticatedContext(uid) : environment.unauthenticatedContext();
        clients.set(uid, context.firestore());
      }
      return clients.get(uid) as Firestore;
    },
    /** Writes documents by path, bypassing the rules. Times can be in epoch milliseconds. */
    async seedDocuments(documentsByPath: Record<string, object>) {
      const { firestore } = getEmulatorAdmin(projectId);
      const batch = firestore.batch();
      for (const [path, fields] of Object.entries(documentsByPath))
        batch.set(firestore.doc(path), encodeFields(fields));
      await batch.commit();
    },
  };
}
