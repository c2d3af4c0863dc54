import { getCollectionStatus, type BilledRide } from '@/domain/money/ridePayment';
import type { CancelFeeDue, PaymentMethod, RidePayment } from '@/domain/money/types';
import type { Ride } from '@/domain/ride/ride';
import type { ServerContext } from '@/functions/src/context';
import type { DocumentKey, Transaction } from '@/functions/src/db/transaction';
import { notifyExistingUser, notifyRideParty } from '@/functions/src/transactions/notifications';
import { postLedgerEntry } from '@/functions/src/transactions/postLedgerEntry';
import { postWalletTransaction } from '@/functions/src/transactions/postWalletTransaction';

/** Returns the id of a ride's ledger entry, and of the wallet transaction that pays for it. */
export function getRidePostingId(rideId: string): string {
  return `ride:${rideId}`;
}

/** Lists the documents that settling `ride` by its current method reads, for one `prefetch`. */
export function listSettlementKeys({ id, riderId, driverId, paymentMethod }: Ride): DocumentKey[] {
  const keys: DocumentKey[] = [['users', riderId]];
  if (driverId)
    keys.push(['users', driverId], ['driverLedger', getRidePostingId(id)], ['driverBalances', driverId]);
  if (paymentMethod === 'wallet') keys.push(['wallets', riderId], ['walletTxns', getRidePostingId(id)]);
  return keys;
}

/** Changes a completed ride's payment state, and keeps cashDeadlineAt and the ledger entry consistent with it. */
export async function updateRidePayment(
  { clock, durations }: ServerContext,
  transaction: Transaction,
  previousRide: BilledRide,
  changes: Partial<RidePayment>,
): Promise<void> {
  const ride = { ...previousRide, ...changes };
  const status = getCollectionStatus(ride);
  const hasCashDeadline = status === 'awaiting_cash' && ride.bookedPaymentMethod === 'cash';
  // A driver cannot answer "Not paid" under another method, so a switch back to cash restarts the timeout.
  const cashStartTime = previousRide.paymentMethod === 'cash' ? ride.completedAt : clock.now();
  const cashDeadlineAt = previousRide.cashDeadlineAt ?? cashStartTime + durations.cashConfirmationTimeoutMs;
  transaction.update('rides', ride.id, {
    ...changes,
    cashDeadlineAt: hasCashDeadline ? cashDeadlineAt : null,
  });

  const cashAmount = status === 'settled' && ride.paymentMethod === 'cash' ? ride.amountDue : 0;
  await postLedgerEntry(transaction, {
    id: getRidePostingId(ride.id),
    driverId: ride.driverId,
    type: 'ride',
    status,
    rideId: ride.id,
    earnedAmount: ride.finalFare,
    cashAmount,
    // Negative when the cash includes cancellation fees, which are not this driver's.
    owedAmount: status === 'settled' ? ride.finalFare - cashAmount : 0,
    trip: {
      pickupLocality: ride.pickupLocality,
      dropLocality: ride.dropLocality,
      distanceM: ride.actualDistanceM,
      durationS: ride.actualDurationS,
      paymentMethod: ride.paymentMethod,
      amountDue: ride.amountDue,
    },
    createdAt: ride.completedAt,
  });
}

async function settleCancelFee(
  context: ServerContext,
  transaction: Transaction,
  { rideId, amount }: CancelFeeDue,
  cancelFeePaymentRideId: string,
): Promise<void> {
  const cancelledRide = await transaction.get('rides', rideId);
  if (!cancelledRide) return;
  transaction.update('rides', rideId, { cancelFeeStatus: 'paid', cancelFeePaymentRideId });
  const { driverId, cancelFeeRecipient } = cancelledRide;
  if (!driverId || cancelFeeRecipient !== 'driver') return;
  await postLedgerEntry(transaction, {
    id: `cancel-fee:${rideId}`,
    driverId,
    type: 'cancel_fee',
    status: 'settled',
    rideId,
    earnedAmount: amount,
    cashAmount: 0,
    owedAmount: amount,
    trip: null,
    createdAt: context.clock.now(),
  });
  await notifyExistingUser(context, transaction, {
    userId: driverId,
    messageKey: 'cancelFeeEarned',
    messageParams: { amount },
  });
}

/** The only function that marks a ride paid. It has no effect on a paid ride. */
export async function settleRidePayment(
  context: ServerContext,
  transaction: Transaction,
  ride: BilledRide,
  paymentMethod: PaymentMethod,
): Promise<void> {
  if (ride.paymentStatus === 'paid') return;
  await transaction.prefetch(
    ...listSettlementKeys({ ...ride, paymentMethod }),
    ...ride.carriedCancelFees.map(({ rideId }): DocumentKey => ['rides', rideId]),
  );
  if (paymentMethod === 'wallet') {
    await postWalletTransaction(context, transaction, {
      id: getRidePostingId(ride.id),
      userId: ride.riderId,
      type: 'ride_payment',
      amount: ride.amountDue,
      status: 'success',
      rideId: ride.id,
    });
  }
  await updateRidePayment(context, transaction, ride, {
    paymentMethod,
    paymentStatus: 'paid',
    paidAt: context.clock.now(),
    disputedAt: null,
  });
  for (const fee of ride.carriedCancelFees) await settleCancelFee(context, transaction, fee, ride.id);

  const rider = await transaction.get('users', ride.riderId);
  if (rider?.unpaidRideIds.includes(ride.id)) {
    transaction.update('users', rider.id, {
      unpaidRideIds: rider.unpaidRideIds.filter((id) => id !== ride.id),
    });
  }
  await notifyRideParty(context, transaction, ride, 'rider', 'ridePaid');
  if (paymentMethod !== 'cash')
    await notifyRideParty(context, transaction, ride, 'driver', 'riderPaidOnline');
}
