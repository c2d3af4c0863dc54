import { onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/https';

import type { ServerContext } from '@/functions/src/context';
import { SIGNATURE_HEADER } from '@/functions/src/gateways/signedRequest';
import { addLogFields, runWithLog } from '@/functions/src/log';
import {
  processPaymentCallback,
  type CallbackOutcome,
} from '@/functions/src/operations/money/processPaymentCallback';

const HTTP_STATUSES: Record<CallbackOutcome, number> = {
  accepted: 200,
  invalid_callback: 401,
  unknown_order: 404,
  amount_mismatch: 409,
  unavailable: 503,
};

export function definePaymentCallback(options: HttpsOptions, getContext: () => ServerContext): HttpsFunction {
  return onRequest(options, async (request, response) => {
    if (request.method !== 'POST') {
      response.set('Allow', 'POST').sendStatus(405);
      return;
    }
    // rawBody is unset for a request without a body.
    const callback = {
      rawBody: request.rawBody ?? Buffer.alloc(0),
      signature: request.get(SIGNATURE_HEADER),
    };
    const context = getContext();
    // Status 503 tells the gateway to send the callback again.
    const outcome = await runWithLog({ operation: 'paymentCallback' }, async () => {
      const result = await processPaymentCallback(context, callback);
      addLogFields({ outcome: result });
      return result;
    }).catch((): CallbackOutcome => 'unavailable');
    response.status(HTTP_STATUSES[outcome]).json({ outcome });
  });
}
