import { OperationError } from '@/domain/api/errors';
import type { CheckoutResult } from '@/domain/api/moneyOperations';
import type { PaymentOrder } from '@/domain/money/types';
import type { ServerContext } from '@/functions/src/context';
import { logFailure } from '@/functions/src/log';
import { requirePaymentGateway } from '@/functions/src/transactions/createPaymentOrder';
import { failPaymentOrder } from '@/functions/src/transactions/resolvePaymentOrder';

/** Registers a stored, open order with the gateway. The order fails if the gateway does not accept it. */
export async function openCheckout(
  context: ServerContext,
  { id, amount, checkoutUrl }: PaymentOrder,
): Promise<CheckoutResult> {
  if (checkoutUrl) return { gatewayCheckoutUrl: checkoutUrl };

  const checkout = await requirePaymentGateway(context)
    .createOrder({ orderId: id, amount })
    .catch((error: unknown) => logFailure('payment gateway failed', error, { orderId: id }));

  // While the gateway responds, a repeat of the command or a callback can register, fail or settle the order.
  const result = await context.db.runTransaction(async (transaction): Promise<CheckoutResult | null> => {
    const order = await transaction.get('paymentOrders', id);
    if (order?.status !== 'pending') return order?.status === 'success' ? {} : null;
    if (order.checkoutUrl) return { gatewayCheckoutUrl: order.checkoutUrl };
    if (!checkout) {
      await failPaymentOrder(context, transaction, order, 'failed');
      return null;
    }
    transaction.update('paymentOrders', id, checkout);
    if (order.txnId)
      transaction.update('walletTxns', order.txnId, { gatewayOrderId: checkout.gatewayOrderId });
    return { gatewayCheckoutUrl: checkout.checkoutUrl };
  });
  if (!result) throw new OperationError('payment_gateway_failed', `the gateway did not create order ${id}`);
  return result;
}
