import { object, string } from 'yup';

import { createEnumSchema, idSchema, paiseSchema } from '@/domain/validation';
import {
  isSignatureValid,
  postSignedJson,
  type GatewayEndpoint,
} from '@/functions/src/gateways/signedRequest';
import type { PaymentGateway, PaymentResult } from '@/functions/src/gateways/types';

const orderResponseSchema = object({
  gatewayOrderId: string().strict().max(200).required(),
  // The app opens this URL, so no other scheme is allowed.
  checkoutUrl: string()
    .strict()
    .max(2000)
    .matches(/^(https:\/\/|upi:\/\/pay\?)\S+$/)
    .required(),
});

const callbackSchema = object({
  orderId: idSchema,
  amount: paiseSchema,
  outcome: createEnumSchema(['success', 'failure'] as const),
});

export function verifyPaymentCallback(
  secret: string,
  { rawBody, signature }: Parameters<PaymentGateway['verify']>[0],
): PaymentResult | null {
  if (!isSignatureValid(secret, rawBody, signature)) return null;
  try {
    return callbackSchema.validateSync(JSON.parse(rawBody.toString()), { stripUnknown: true });
  } catch {
    return null;
  }
}

export function createHttpPaymentGateway(endpoint: GatewayEndpoint): PaymentGateway {
  return {
    async createOrder({ orderId, amount }) {
      const response = await postSignedJson(endpoint, { orderId, amount, currency: 'INR' });
      return orderResponseSchema.validate(await response.json(), { stripUnknown: true });
    },
    verify: (callback) => verifyPaymentCallback(endpoint.getSecret(), callback),
  };
}
