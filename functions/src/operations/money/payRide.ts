import type { CheckoutResult } from '@/domain/api/moneyOperations';
import type { OperationInput } from '@/domain/api/operations';
import { isCashOverdue, type BilledRide } from '@/domain/money/ridePayment';
import type { PaymentOrder } from '@/domain/money/types';
import type { ServerContext, UserContext } from '@/functions/src/context';
import type { Transaction } from '@/functions/src/db/transaction';
import { openCheckout } from '@/functions/src/operations/money/openCheckout';
import { createPaymentOrder } from '@/functions/src/transactions/createPaymentOrder';
import { notifyRideParty } from '@/functions/src/transactions/notifications';
import { requireBilledRide, requireRide } from '@/functions/src/transactions/requireDocuments';
import { isOrderOpen } from '@/functions/src/transactions/resolvePaymentOrder';
import {
  listSettlementKeys,
  settleRidePayment,
  updateRidePayment,
} from '@/functions/src/transactions/settleRidePayment';

/** Reuses the ride's open order, so that a ride has at most one that can be paid. */
async function startUpiPayment(
  context: ServerContext,
  transaction: Transaction,
  ride: BilledRide,
): Promise<PaymentOrder> {
  const latestOrder = ride.paymentOrderId
    ? await transaction.get('paymentOrders', ride.paymentOrderId)
    : null;
  const order =
    latestOrder?.amount === ride.amountDue && isOrderOpen(latestOrder, context.clock.now())
      ? latestOrder
      : await createPaymentOrder(context, transaction, {
          userId: ride.riderId,
          amount: ride.amountDue,
          rideId: ride.id,
          txnId: null,
        });
  await updateRidePayment(context, transaction, ride, {
    paymentMethod: 'upi',
    paymentStatus: 'pending',
    paymentOrderId: order.id,
  });
  return order;
}

async function startCashPayment(
  context: ServerContext,
  transaction: Transaction,
  ride: BilledRide,
): Promise<void> {
  await updateRidePayment(context, transaction, ride, { paymentMethod: 'cash', paymentStatus: 'pending' });
  if (ride.paymentMethod !== 'cash')
    await notifyRideParty(context, transaction, ride, 'driver', 'collectCash');
}

export async function payRide(
  context: UserContext,
  { rideId, paymentMethod }: OperationInput<'payRide'>,
): Promise<CheckoutResult> {
  const order = await context.db.runTransaction(async (transaction) => {
    const ride = requireBilledRide(await requireRide(transaction, rideId, context.uid, 'rider'));
    if (ride.paymentStatus === 'paid') return null;
    await transaction.prefetch(...listSettlementKeys({ ...ride, paymentMethod }));
    if (isCashOverdue(ride, context.clock.now())) await settleRidePayment(context, transaction, ride, 'cash');
    else if (paymentMethod === 'upi') return startUpiPayment(context, transaction, ride);
    else if (paymentMethod === 'cash') await startCashPayment(context, transaction, ride);
    else await settleRidePayment(context, transaction, ride, 'wallet');
    return null;
  });
  return order ? openCheckout(context, order) : {};
}
