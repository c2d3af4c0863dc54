import { OperationError } from '@/domain/api/errors';
import type { CheckoutResult } from '@/domain/api/moneyOperations';
import type { OperationInput } from '@/domain/api/operations';
import type { UserContext } from '@/functions/src/context';
import { openCheckout } from '@/functions/src/operations/money/openCheckout';
import { createPaymentOrder } from '@/functions/src/transactions/createPaymentOrder';
import { postWalletTransaction } from '@/functions/src/transactions/postWalletTransaction';
import { getRateLimitKey } from '@/functions/src/transactions/rateLimits';
import { requireUser } from '@/functions/src/transactions/requireDocuments';
import { isOrderOpen } from '@/functions/src/transactions/resolvePaymentOrder';

export async function createTopUp(
  context: UserContext,
  { txnId, amount }: OperationInput<'createTopUp'>,
): Promise<CheckoutResult> {
  const { uid: userId } = context;
  const order = await context.db.runTransaction(async (transaction) => {
    await transaction.prefetch(
      ['users', userId],
      ['walletTxns', txnId],
      ['wallets', userId],
      getRateLimitKey('paymentOrdersPerUser', userId),
    );
    await requireUser(transaction, userId);
    const txn = await transaction.get('walletTxns', txnId);
    if (txn) {
      if (txn.userId === userId && txn.amount === amount && txn.orderId) {
        return transaction.get('paymentOrders', txn.orderId);
      }
      throw new OperationError('invalid_input', `txnId ${txnId} belongs to another transaction`, {
        field: 'txnId',
      });
    }
    const newOrder = await createPaymentOrder(context, transaction, { userId, amount, rideId: null, txnId });
    await postWalletTransaction(context, transaction, {
      id: txnId,
      userId,
      type: 'topup',
      amount,
      status: 'pending',
      orderId: newOrder.id,
    });
    return newOrder;
  });
  return order && isOrderOpen(order, context.clock.now()) ? openCheckout(context, order) : {};
}
