import { expect } from '@playwright/test';

import { getEmulatorAdmin } from '@/dev/backend/admin';
import { getLocalUrl } from '@/dev/backend/environment';
import { DEV_SMS_COLLECTION } from '@/dev/collections';
import { createDevServices } from '@/dev/functions/devServices';
import { DEV_PROJECT_ID } from '@/dev/ports';
import { DEFAULT_DATA_DIRECTORY } from '@/scripts/places/writePlaceList';
import { createServerHarness } from '@/test/support/server/createServerHarness';

/** The screens benchmark leaves about 20,000 documents. */
const CLEAR_TIMEOUT_MS = 60_000;

export async function clearEmulators() {
  const projectPath = `emulator/v1/projects/${DEV_PROJECT_ID}`;
  for (const url of [
    `${getLocalUrl('firestore')}/${projectPath}/databases/(default)/documents`,
    `${getLocalUrl('auth')}/${projectPath}/accounts`,
  ]) {
    // The request fails while a task of the previous test holds a lock.
    await expect
      .poll(async () => (await fetch(url, { method: 'DELETE' })).status, { timeout: CLEAR_TIMEOUT_MS })
      .toBe(200);
  }
}

/** Returns the integration harness on the project that the pages use, with the real clock and task dispatcher. */
export function createE2eServer() {
  const { app, firestore } = getEmulatorAdmin();

  /** Returns the texts sent to `phone`, oldest first. */
  async function listSmsTexts(phone: string): Promise<string[]> {
    const query = firestore.collection(DEV_SMS_COLLECTION).where('phone', '==', phone).orderBy('sentAt');
    return (await query.get()).docs.map((snapshot) => snapshot.get('text'));
  }

  /** Waits for an SMS to `phone`, and returns the 6-digit code in the latest one. */
  async function waitForSmsCode(phone: string) {
    await expect.poll(() => listSmsTexts(phone)).not.toEqual([]);
    return /\d{6}/.exec((await listSmsTexts(phone)).at(-1)!)![0];
  }

  return {
    ...createServerHarness(app, createDevServices(app, DEFAULT_DATA_DIRECTORY)),
    listSmsTexts,
    waitForSmsCode,
  };
}

export type E2eServer = ReturnType<typeof createE2eServer>;
