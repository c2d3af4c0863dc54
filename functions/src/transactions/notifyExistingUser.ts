import type { ServerContext } from '@/functions/src/context';
import type { Transaction } from '@/functions/src/db/transaction';
import { createNotification } from '@/functions/src/transactions/createNotification';

/** Money can move after its owner's account is deleted, and then there is nobody to notify. */
export async function notifyExistingUser(
  context: ServerContext,
  transaction: Transaction,
  request: Parameters<typeof createNotification>[2],
): Promise<void> {
  if (await transaction.get('users', request.userId)) createNotification(context, transaction, request);
}
