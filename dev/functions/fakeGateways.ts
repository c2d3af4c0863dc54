import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';

import { DEV_SMS_COLLECTION, DEV_TASK_COLLECTION } from '@/dev/collections';
import type { CallMaskingService, SmsGateway, TaskScheduler } from '@/functions/src/gateways/types';

/** No Indian subscriber number starts with 0, so a phone that dials this reaches nobody. */
export const FAKE_PROXY_PHONE = '+910000000000';

export const fakeCallMasking: CallMaskingService = {
  createSession: () => Promise.resolve({ proxyPhone: FAKE_PROXY_PHONE }),
};

export function createFakeSmsGateway(firestore: Firestore): SmsGateway {
  return {
    async sendMessage({ phone, text }) {
      await firestore.collection(DEV_SMS_COLLECTION).add({ phone, text, sentAt: new Date() });
    },
  };
}

/** Stores each task as a document, which dev/backend/taskDispatcher.ts delivers when it is due. */
export function createFakeTaskScheduler(firestore: Firestore): TaskScheduler {
  return {
    async scheduleTask({ id, task, runAt }) {
      try {
        await firestore.collection(DEV_TASK_COLLECTION).doc(id).create({ task, runAt });
      } catch (error) {
        if ((error as { code?: GrpcStatus }).code !== GrpcStatus.ALREADY_EXISTS) throw error;
      }
    },
  };
}
