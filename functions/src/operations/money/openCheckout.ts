import { error as logError } from 'firebase-functions/logger';

import { OperationError } from '@/domain/api/errors';
import type { CheckoutResult } from '@/domain/api/moneyOperations';
import type { PaymentOrder } from '@/domain/money/types';
import type { ServerContext } from '@/functions/src/context';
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
    .catch((error: unknown) => logError(`createOrder failed for order ${id}`, error));

  await context.db.runTransaction(async (transaction) => {
    const order = await transaction.get('paymentOrders', id);
    // A concurrent repeat of the command can have registered the order.
    if (!order || order.gatewayOrderId) return;
    if (!checkout) return failPaymentOrder(context, transaction, order, 'failed');
    transaction.update('paymentOrders', id, checkout);
    if (order.txnId)
      transaction.update('walletTxns', order.txnId, { gatewayOrderId: checkout.gatewayOrderId });
  });
  if (!checkout) throw new OperationError('payment_gateway_failed', `the gateway did not create order ${id}`);
  return { gatewayCheckoutUrl: checkout.checkoutUrl };
}
