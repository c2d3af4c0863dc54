import type { BilledRide } from '@/domain/money/ridePayment';
import type { PaymentOrder, WalletTxn } from '@/domain/money/types';
import type { NotificationKey } from '@/domain/notification/notification';
import type { ServerContext } from '@/functions/src/context';
import type { Transaction } from '@/functions/src/db/transaction';
import { notifyExistingUser } from '@/functions/src/transactions/notifications';
import { postWalletTransaction } from '@/functions/src/transactions/postWalletTransaction';
import { requireBilledRide } from '@/functions/src/transactions/requireDocuments';
import { settleRidePayment, updateRidePayment } from '@/functions/src/transactions/settleRidePayment';

/** Checks expiresAt too, so that a late sweep cannot change an outcome. */
export function isOrderOpen(order: PaymentOrder, now: number): boolean {
  return order.status === 'pending' && now < order.expiresAt;
}

function notifyPayer(
  context: ServerContext,
  transaction: Transaction,
  { userId, amount, rideId }: PaymentOrder,
  messageKey: NotificationKey,
): Promise<void> {
  return notifyExistingUser(context, transaction, { userId, messageKey, messageParams: { amount }, rideId });
}

async function setTopUpStatus(
  context: ServerContext,
  transaction: Transaction,
  txnId: string,
  status: WalletTxn['status'],
): Promise<void> {
  const txn = await transaction.get('walletTxns', txnId);
  if (!txn) throw new Error(`a payment order refers to missing walletTxns document ${txnId}`);
  await postWalletTransaction(context, transaction, { ...txn, status });
}

/** Sets paymentStatus to `failed` if the ride is waiting for `order`, and returns whether it was. */
async function failAwaitingRide(
  context: ServerContext,
  transaction: Transaction,
  ride: BilledRide,
  order: PaymentOrder,
): Promise<boolean> {
  const isAwaitingOrder =
    ride.paymentOrderId === order.id && ride.paymentMethod === 'upi' && ride.paymentStatus === 'pending';
  if (isAwaitingOrder) await updateRidePayment(context, transaction, ride, { paymentStatus: 'failed' });
  return isAwaitingOrder;
}

/** Ends a pending order without money. It has no effect on an order in another status. */
export async function failPaymentOrder(
  context: ServerContext,
  transaction: Transaction,
  order: PaymentOrder,
  status: 'failed' | 'expired',
): Promise<void> {
  if (order.status !== 'pending') return;
  transaction.update('paymentOrders', order.id, { status, checkoutUrl: null });
  if (order.rideId === null) {
    await setTopUpStatus(context, transaction, order.txnId, 'failed');
    return notifyPayer(context, transaction, order, 'topUpFailed');
  }
  const ride = requireBilledRide(await transaction.get('rides', order.rideId));
  if (await failAwaitingRide(context, transaction, ride, order)) {
    await notifyPayer(context, transaction, order, 'ridePaymentFailed');
  }
}

/** Books an order's money, once. Money that cannot pay for its ride goes to the payer's wallet. */
export async function receiveOrderPayment(
  context: ServerContext,
  transaction: Transaction,
  order: PaymentOrder,
): Promise<void> {
  if (order.status === 'success') return;
  const now = context.clock.now();
  transaction.update('paymentOrders', order.id, { status: 'success', checkoutUrl: null, receivedAt: now });
  if (order.rideId === null) {
    await setTopUpStatus(context, transaction, order.txnId, 'success');
    return notifyPayer(context, transaction, order, 'topUpSucceeded');
  }

  const ride = requireBilledRide(await transaction.get('rides', order.rideId));
  // The amounts differ if the bill changed after the order was created.
  if (isOrderOpen(order, now) && ride.paymentStatus !== 'paid' && ride.amountDue === order.amount) {
    return settleRidePayment(context, transaction, ride, 'upi');
  }
  await failAwaitingRide(context, transaction, ride, order);
  await postWalletTransaction(context, transaction, {
    id: `order:${order.id}`,
    userId: order.userId,
    type: 'refund',
    amount: order.amount,
    status: 'success',
    orderId: order.id,
    gatewayOrderId: order.gatewayOrderId,
    rideId: ride.id,
  });
  await notifyPayer(context, transaction, order, 'paymentMovedToWallet');
}
