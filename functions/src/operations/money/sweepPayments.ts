import { isCashOverdue } from '@/domain/money/ridePayment';
import type { ServerContext } from '@/functions/src/context';
import { processPages } from '@/functions/src/db/processPages';
import { queryExpiredPaymentOrders, queryOverdueCashRides } from '@/functions/src/db/queries/sweepQueries';
import { requireBilledRide } from '@/functions/src/transactions/requireDocuments';
import { failPaymentOrder } from '@/functions/src/transactions/resolvePaymentOrder';
import { settleRidePayment } from '@/functions/src/transactions/settleRidePayment';

export function expirePaymentOrders(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  return processPages(context.db, queryExpiredPaymentOrders(now), ({ id }) =>
    context.db.runTransaction(async (transaction) => {
      const order = await transaction.get('paymentOrders', id);
      if (order) await failPaymentOrder(context, transaction, order, 'expired');
    }),
  );
}

/** Counts a cash ride as paid once cashDeadlineAt has passed with no answer from the driver. */
export function settleOverdueCash(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  return processPages(context.db, queryOverdueCashRides(now), ({ id }) =>
    context.db.runTransaction(async (transaction) => {
      const ride = requireBilledRide(await transaction.get('rides', id));
      if (isCashOverdue(ride, now)) await settleRidePayment(context, transaction, ride, 'cash');
    }),
  );
}
