import { OperationError } from '@/domain/api/errors';
import type { OperationInput } from '@/domain/api/operations';
import { getRefundableAmount } from '@/domain/operator/rideActions';
import type { Ride } from '@/domain/ride/ride';
import type { UserContext } from '@/functions/src/context';
import type { Transaction } from '@/functions/src/db/transaction';
import { createAuditEntryOnce, getRideAuditFields } from '@/functions/src/transactions/auditLog';
import { notifyExistingUser, notifyRideParty } from '@/functions/src/transactions/notifications';
import { readWalletBalance, postWalletTransaction } from '@/functions/src/transactions/postWalletTransaction';
import {
  requireBilledRide,
  requireDocument,
  requireExistingRider,
} from '@/functions/src/transactions/requireDocuments';
import { settleRidePayment } from '@/functions/src/transactions/settleRidePayment';

/** The only writer of refundedAmount. The operator bears the cost, so the driver's ledger does not change. */
async function postRefund(
  context: UserContext,
  transaction: Transaction,
  { id: rideId, riderId: userId, refundedAmount }: Ride,
  { id: auditEntryId, amount }: { id: string; amount: number },
): Promise<void> {
  const id = `refund:${auditEntryId}`;
  await postWalletTransaction(context, transaction, {
    id,
    userId,
    type: 'refund',
    amount,
    status: 'success',
    rideId,
  });
  transaction.update('rides', rideId, { refundedAmount: refundedAmount + amount });
  await notifyExistingUser(context, transaction, {
    userId,
    messageKey: 'rideRefunded',
    messageParams: { amount },
    rideId,
  });
}

export function refundRide(
  context: UserContext,
  { requestId, rideId, amount, reason }: OperationInput<'refundRide'>,
): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    await transaction.prefetch(['rides', rideId], ['auditLog', requestId]);
    const ride = await requireDocument(transaction, 'rides', rideId);
    const details = {
      id: requestId,
      action: 'rideRefunded',
      ...getRideAuditFields(ride),
      amount,
      note: reason,
    } as const;
    if (!(await createAuditEntryOnce(context, transaction, details))) return;

    const maxAmount = getRefundableAmount(ride);
    if (amount > maxAmount) {
      throw new OperationError('refund_too_large', `amount ${amount} exceeds the refundable ${maxAmount}`, {
        maxAmount,
      });
    }
    await requireExistingRider(transaction, ride);
    await postRefund(context, transaction, ride, details);
  });
}

/** The operator pays for a ride by refunding it in full and settling it from that refund. */
export function resolveDispute(
  context: UserContext,
  { rideId, outcome, reason }: OperationInput<'resolveDispute'>,
): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const ride = requireBilledRide(await requireDocument(transaction, 'rides', rideId));
    const amount = ride.amountDue;
    const details = {
      id: `dispute:${rideId}`,
      action: outcome,
      ...getRideAuditFields(ride),
      amount,
      note: reason,
    };
    if (!(await createAuditEntryOnce(context, transaction, details))) return;
    if (!ride.disputedAt) throw new OperationError('ride_not_disputed', `ride ${rideId} has no disputedAt`);

    if (outcome === 'disputePaidInCash') {
      await settleRidePayment(context, transaction, ride, 'cash');
      return notifyRideParty(context, transaction, ride, 'driver', 'disputeClosedAsPaid');
    }
    if (outcome === 'disputePaidByOperator') await postRefund(context, transaction, ride, details);
    const balance = await readWalletBalance(transaction, ride.riderId);
    if (balance < amount) {
      throw new OperationError('rider_balance_too_low', `balance ${balance} is below amountDue ${amount}`, {
        balance,
      });
    }
    await settleRidePayment(context, transaction, ride, 'wallet');
  });
}
