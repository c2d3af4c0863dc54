import { getLocalPorts } from '@/dev/backend/environment';
import { LOOPBACK_HOST } from '@/dev/ports';
import { verifyPaymentCallback } from '@/functions/src/gateways/httpPaymentGateway';
import { signBody } from '@/functions/src/gateways/signedRequest';
import type { PaymentGateway, PaymentResult } from '@/functions/src/gateways/types';

const FAKE_GATEWAY_SECRET = 'fake-payment-gateway-secret';

export function signFakeCallback(result: PaymentResult): { rawBody: Buffer; signature: string } {
  const rawBody = Buffer.from(JSON.stringify(result));
  return { rawBody, signature: signBody(FAKE_GATEWAY_SECRET, rawBody) };
}

/** The fake keeps no state: a checkout URL holds its order. Returns null for any other URL or path. */
export function parseCheckoutUrl(url: string): Omit<PaymentResult, 'outcome'> | null {
  const [, orderId, amount] = /\/checkout\/(\w+)\/(\d+)$/.exec(url) ?? [];
  return orderId ? { orderId, amount: Number(amount) } : null;
}

export const fakePaymentGateway: PaymentGateway = {
  createOrder({ orderId, amount }) {
    const origin = `http://${process.env.DEV_CHECKOUT_HOST ?? LOOPBACK_HOST}:${getLocalPorts().checkout}`;
    return Promise.resolve({
      gatewayOrderId: `fake-${orderId}`,
      checkoutUrl: `${origin}/checkout/${orderId}/${amount}`,
    });
  },
  verify: (callback) => verifyPaymentCallback(FAKE_GATEWAY_SECRET, callback),
};
