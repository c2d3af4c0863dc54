import type { ServerContext } from '@/functions/src/context';
import type { PaymentGateway } from '@/functions/src/gateways/types';
import { addLogFields } from '@/functions/src/log';
import { failPaymentOrder, receiveOrderPayment } from '@/functions/src/transactions/resolvePaymentOrder';

export type CallbackOutcome =
  'accepted' | 'invalid_callback' | 'unknown_order' | 'amount_mismatch' | 'unavailable';

/** Checks the signature, then the order and its amount, before any money moves. */
export async function processPaymentCallback(
  context: ServerContext,
  callback: Parameters<PaymentGateway['verify']>[0],
): Promise<CallbackOutcome> {
  if (!context.paymentGateway) return 'unavailable';
  const result = context.paymentGateway.verify(callback);
  if (!result) return 'invalid_callback';

  return context.db.runTransaction(async (transaction) => {
    const order = await transaction.get('paymentOrders', result.orderId);
    addLogFields({ orderId: result.orderId, rideId: order?.rideId ?? undefined });
    if (!order) return 'unknown_order';
    if (order.amount !== result.amount) return 'amount_mismatch';
    if (result.outcome === 'success') await receiveOrderPayment(context, transaction, order);
    else await failPaymentOrder(context, transaction, order, 'failed');
    return 'accepted';
  });
}
