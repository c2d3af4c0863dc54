import path from 'node:path';

import { DEFAULT_DURATIONS } from '@/domain/durations';
import type { ServerServices } from '@/functions/src/context';
import { createFunctions } from '@/functions/src/entrypoints/createFunctions';
import { createCloudTaskScheduler } from '@/functions/src/gateways/cloudTaskScheduler';
import { createBundledGeoService } from '@/functions/src/gateways/geo/bundledGeoService';
import { createHttpCallMasking } from '@/functions/src/gateways/httpCallMasking';
import { createHttpPaymentGateway } from '@/functions/src/gateways/httpPaymentGateway';
import { createHttpSmsGateway } from '@/functions/src/gateways/httpSmsGateway';
import {
  CALL_GATEWAY,
  MIN_INSTANCES,
  PAYMENT_GATEWAY,
  readEndpoint,
  readOptionalEndpoint,
  readRequiredSetting,
  readSharePageUrl,
  SMS_GATEWAY,
  TASK_SERVICE_ACCOUNT,
} from '@/functions/src/settings';

function createProductionServices(): ServerServices {
  const paymentEndpoint = readOptionalEndpoint(PAYMENT_GATEWAY);
  const callEndpoint = readOptionalEndpoint(CALL_GATEWAY);
  return {
    clock: Date,
    durations: DEFAULT_DURATIONS,
    geo: createBundledGeoService(path.join(__dirname, '../data')),
    smsGateway: createHttpSmsGateway(readEndpoint(SMS_GATEWAY)),
    paymentGateway: paymentEndpoint && createHttpPaymentGateway(paymentEndpoint),
    callMasking: callEndpoint && createHttpCallMasking(callEndpoint),
    taskScheduler: createCloudTaskScheduler(readRequiredSetting(TASK_SERVICE_ACCOUNT)),
    sharePageUrl: readSharePageUrl(),
  };
}

module.exports = createFunctions(createProductionServices, {
  secrets: { sms: SMS_GATEWAY.secret, payment: PAYMENT_GATEWAY.secret, callMasking: CALL_GATEWAY.secret },
  minInstances: MIN_INSTANCES,
});
