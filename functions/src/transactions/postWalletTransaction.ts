import { OperationError } from '@/domain/api/errors';
import type { WalletTxn } from '@/domain/money/types';
import { getSignedAmount } from '@/domain/money/wallet';
import type { ServerContext } from '@/functions/src/context';
import type { Transaction } from '@/functions/src/db/transaction';

/** An id that the server derives contains a colon, which no `txnId` from a client can. */
type WalletPosting = Pick<WalletTxn, 'id' | 'userId' | 'type' | 'amount' | 'status'> &
  Partial<Pick<WalletTxn, 'orderId' | 'gatewayOrderId' | 'rideId'>>;

export async function readWalletBalance(transaction: Transaction, userId: string): Promise<number> {
  return (await transaction.get('wallets', userId))?.balance ?? 0;
}

export async function requireWalletBalance(
  transaction: Transaction,
  userId: string,
  amount: number,
): Promise<number> {
  const balance = await readWalletBalance(transaction, userId);
  if (balance < amount) {
    throw new OperationError('insufficient_balance', `balance ${balance} is below amount ${amount}`, {
      balance,
      amount,
    });
  }
  return balance;
}

/**
 * The only writer of wallet balances. The balance changes when a transaction first has the status
 * `success`; after that, posting its id has no effect.
 */
export async function postWalletTransaction(
  context: ServerContext,
  transaction: Transaction,
  posting: WalletPosting,
): Promise<void> {
  const { id, userId, amount, status } = posting;
  if (!Number.isSafeInteger(amount) || amount < 0) {
    throw new RangeError(`amount must be a non-negative integer, received ${amount}`);
  }
  await transaction.prefetch(['walletTxns', id], ['wallets', userId]);
  const previous = await transaction.get('walletTxns', id);
  if (previous?.status === 'success') return;

  if (status === 'success') {
    const change = getSignedAmount(posting);
    const balance = await requireWalletBalance(transaction, userId, -change);
    transaction.set('wallets', { id: userId, userId, balance: balance + change });
  }
  transaction.set('walletTxns', {
    orderId: null,
    gatewayOrderId: null,
    rideId: null,
    createdAt: context.clock.now(),
    ...previous,
    ...posting,
  });
}
