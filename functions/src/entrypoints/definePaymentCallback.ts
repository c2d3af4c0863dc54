import { onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/https';
import { warn as logWarning } from 'firebase-functions/logger';

import type { ServerContext } from '@/functions/src/context';
import { SIGNATURE_HEADER } from '@/functions/src/gateways/signedRequest';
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
    const outcome = await processPaymentCallback(getContext(), {
      // rawBody is unset for a request without a body.
      rawBody: request.rawBody ?? Buffer.alloc(0),
      signature: request.get(SIGNATURE_HEADER),
    });
    if (outcome !== 'accepted') logWarning(`payment callback refused: ${outcome}`);
    response.status(HTTP_STATUSES[outcome]).json({ outcome });
  });
}
