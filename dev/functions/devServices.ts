import type { App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { getFunctionUrl } from '@/dev/backend/environment';
import { createFakeSmsGateway, createFakeTaskScheduler, fakeCallMasking } from '@/dev/functions/fakeGateways';
import { fakePaymentGateway } from '@/dev/payments/fakePaymentGateway';
import { DEFAULT_DURATIONS } from '@/domain/durations';
import type { ServerServices } from '@/functions/src/context';
import { createBundledGeoService } from '@/functions/src/gateways/geo/bundledGeoService';

export function createDevServices(app: App, dataDirectory: string): ServerServices {
  const firestore = getFirestore(app);
  return {
    clock: Date,
    durations: DEFAULT_DURATIONS,
    geo: createBundledGeoService(dataDirectory),
    smsGateway: createFakeSmsGateway(firestore),
    paymentGateway: fakePaymentGateway,
    callMasking: fakeCallMasking,
    taskScheduler: createFakeTaskScheduler(firestore),
    sharePageUrl: getFunctionUrl('handleSharePage'),
  };
}
