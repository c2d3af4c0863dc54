import type { ServerContext } from '@/functions/src/context';
import { processPages } from '@/functions/src/db/processPages';
import { queryDriversDueForStaleCheck } from '@/functions/src/db/queries/sweepQueries';
import { setDriverOffline } from '@/functions/src/operations/drivers/setDriverOffline';
import { createNotification } from '@/functions/src/transactions/notifications';

function checkDriver(context: ServerContext, driverId: string): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const driver = await transaction.get('driverProfiles', driverId);
    if (!driver) return;
    const now = context.clock.now();
    // During a ride the app sends pings instead of updating lastSeenAt.
    const lastActiveAt = driver.activeRideId ? now : (driver.lastSeenAt ?? 0);
    const staleCheckAt = lastActiveAt + context.durations.staleDriverTimeoutMs;
    if (driver.online && staleCheckAt > now) {
      transaction.update('driverProfiles', driverId, { staleCheckAt });
      return;
    }
    setDriverOffline(context, transaction, driver);
    if (driver.online)
      createNotification(context, transaction, { userId: driverId, messageKey: 'driverSetOffline' });
  });
}

/** Sets offline each driver who has sent no position for staleDriverTimeoutMs. */
export function sweepStaleDrivers(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  return processPages(context.db, queryDriversDueForStaleCheck(now), ({ id }) => checkDriver(context, id));
}
