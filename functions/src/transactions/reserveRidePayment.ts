import { OperationError } from '@/domain/api/errors';
import { createRidePayment, findBlockingRide } from '@/domain/money/ridePayment';
import type { PaymentMethod, RidePayment } from '@/domain/money/types';
import type { ServerContext } from '@/functions/src/context';
import type { Transaction } from '@/functions/src/db/transaction';
import { requirePaymentGateway } from '@/functions/src/transactions/createPaymentOrder';
import { requireWalletBalance } from '@/functions/src/transactions/postWalletTransaction';
import { requireUser } from '@/functions/src/transactions/requireDocuments';

/** Checks that the rider can book, and moves the fees due from the user to the returned ride fields. */
export async function reserveRidePayment(
  context: ServerContext,
  transaction: Transaction,
  { riderId, paymentMethod, estFare }: { riderId: string; paymentMethod: PaymentMethod; estFare: number },
): Promise<RidePayment> {
  const { unpaidRideIds, cancelFeesDue } = await requireUser(transaction, riderId);
  const unpaidRides = await Promise.all(unpaidRideIds.map((rideId) => transaction.get('rides', rideId)));
  const blockingRide = findBlockingRide(unpaidRides.filter((ride) => ride !== null));
  if (blockingRide) {
    throw new OperationError('unpaid_ride', `ride ${blockingRide.id} is unpaid`, {
      rideId: blockingRide.id,
      amount: blockingRide.amountDue ?? 0,
    });
  }
  if (paymentMethod === 'upi') requirePaymentGateway(context);
  if (paymentMethod === 'wallet') await requireWalletBalance(transaction, riderId, estFare);

  if (cancelFeesDue.length > 0) transaction.update('users', riderId, { cancelFeesDue: [] });
  return { ...createRidePayment(paymentMethod), carriedCancelFees: cancelFeesDue };
}
