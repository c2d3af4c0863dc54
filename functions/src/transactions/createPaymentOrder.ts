import { randomBytes } from 'node:crypto';

import { OperationError } from '@/domain/api/errors';
import type { OrderTarget, PaymentOrder } from '@/domain/money/types';
import type { ServerContext } from '@/functions/src/context';
import type { Transaction } from '@/functions/src/db/transaction';
import type { PaymentGateway } from '@/functions/src/gateways/types';
import { consumeRateLimit } from '@/functions/src/transactions/rateLimits';

export function requirePaymentGateway({ paymentGateway }: ServerContext): PaymentGateway {
  if (!paymentGateway) throw new OperationError('payment_unavailable', 'no payment gateway is configured');
  return paymentGateway;
}

/** Stores an order before it is sent to the gateway, so that every callback finds its order. */
export async function createPaymentOrder(
  context: ServerContext,
  transaction: Transaction,
  request: { userId: string; amount: number } & OrderTarget,
): Promise<PaymentOrder> {
  requirePaymentGateway(context);
  await consumeRateLimit(context, transaction, 'paymentOrdersPerUser', request.userId);
  const now = context.clock.now();
  const order: PaymentOrder = {
    ...request,
    // 32 characters fit the 35 of a UPI transaction reference.
    id: randomBytes(16).toString('hex'),
    status: 'pending',
    gatewayOrderId: null,
    checkoutUrl: null,
    createdAt: now,
    expiresAt: now + context.durations.paymentOrderTimeoutMs,
    receivedAt: null,
  };
  transaction.set('paymentOrders', order);
  return order;
}
