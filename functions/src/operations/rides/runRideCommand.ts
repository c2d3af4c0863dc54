import type { Role } from '@/domain/account/user';
import type { OperationError } from '@/domain/api/errors';
import type { Ride } from '@/domain/ride/ride';
import type { UserContext } from '@/functions/src/context';
import type { DocumentKey, Transaction } from '@/functions/src/db/transaction';
import { requireRide } from '@/functions/src/transactions/requireDocuments';
import { expireOverdueRide } from '@/functions/src/transactions/rideCancellation';

interface RideCommand {
  rideId: string;
  /** Omitted when either party can send the command. */
  role?: Role;
  /** Documents to fetch in the same round trip as the ride. */
  prefetchKeys?: DocumentKey[];
}

/**
 * Runs `body` on the caller's ride, after ending the ride if it is overdue. A refusal that `body` returns is
 * thrown after the commit, so that the timeout or a failure count is not rolled back.
 */
export async function runRideCommand(
  context: UserContext,
  { rideId, role, prefetchKeys = [] }: RideCommand,
  body: (transaction: Transaction, ride: Ride) => Promise<OperationError | null>,
): Promise<void> {
  const refusal = await context.db.runTransaction(async (transaction) => {
    await transaction.prefetch(['rides', rideId], ...prefetchKeys);
    const ride = await requireRide(transaction, rideId, context.uid, role);
    return body(transaction, await expireOverdueRide(context, transaction, ride));
  });
  if (refusal) throw refusal;
}
