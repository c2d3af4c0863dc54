import type { ServerContext } from '@/functions/src/context';
import { processPages } from '@/functions/src/db/processPages';
import { queryOverdueRides } from '@/functions/src/db/queries/sweepQueries';
import { completeRide } from '@/functions/src/operations/money/completeRide';
import { expireOverdueRide } from '@/functions/src/transactions/rideCancellation';

/** Ends every ride that is past its deadlineAt. A started ride is completed, never cancelled. */
export function sweepOverdueRides(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  return processPages(context.db, queryOverdueRides(now), (overdueRide) =>
    overdueRide.status === 'started'
      ? completeRide(context, overdueRide)
      : context.db.runTransaction(async (transaction) => {
          const ride = await transaction.get('rides', overdueRide.id);
          if (ride) await expireOverdueRide(context, transaction, ride);
        }),
  );
}
