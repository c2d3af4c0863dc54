import type { Firestore } from 'firebase-admin/firestore';

import { getEmulatorAdmin } from '@/dev/backend/admin';
import { buildDevFunctions } from '@/dev/backend/buildDevFunctions';
import { ALL_EMULATORS, startEmulators } from '@/dev/backend/emulators';
import { startScheduler, startTaskDispatcher } from '@/dev/backend/taskDispatcher';
import { warmUpFunctions } from '@/dev/backend/warmUpFunctions';
import { assertPortsAvailable } from '@/dev/cli/prerequisites';
import { registerCleanup } from '@/dev/cli/supervisor';
import { DEV_SMS_COLLECTION, type DevSmsMessage } from '@/dev/collections';
import { startCheckoutServer } from '@/dev/payments/checkoutServer';
import { LOOPBACK_HOST } from '@/dev/ports';
import { DEFAULT_FARE_RULES } from '@/domain/money/fares';

interface BackendOptions {
  host?: string;
  /** Adds what a person needs and a test does not: rebuilds on edit, scheduled functions and an SMS log. */
  isInteractive: boolean;
}

async function writeDefaultFareRules(firestore: Firestore): Promise<void> {
  await Promise.all(
    Object.entries(DEFAULT_FARE_RULES).map(([vehicleType, rule]) =>
      firestore.doc(`fareRules/${vehicleType}`).set(rule),
    ),
  );
}

function logSmsMessages(firestore: Firestore): () => void {
  return firestore.collection(DEV_SMS_COLLECTION).onSnapshot((snapshot) => {
    for (const { type, doc } of snapshot.docChanges()) {
      const { phone, text } = doc.data() as DevSmsMessage;
      if (type === 'added') console.log(`[sms] to ${phone}: ${text}`);
    }
  });
}

/** Starts empty emulators with the dev functions, and resolves when the functions are warm. */
export async function startBackend({ host = LOOPBACK_HOST, isInteractive }: BackendOptions): Promise<void> {
  await assertPortsAvailable(['checkout'], host);
  await buildDevFunctions({ shouldWatch: isInteractive });
  await startEmulators({ names: ALL_EMULATORS, host });
  const { firestore } = getEmulatorAdmin();
  await Promise.all([writeDefaultFareRules(firestore), warmUpFunctions(isInteractive ? 4 : 2)]);
  registerCleanup(await startCheckoutServer(host));
  registerCleanup(startTaskDispatcher(firestore));
  if (isInteractive) {
    registerCleanup(startScheduler());
    registerCleanup(logSmsMessages(firestore));
  }
  console.log('backend ready');
}
