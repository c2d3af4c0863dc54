import type { DriverProfile } from '@/domain/driver/driverProfile';
import type { ServerContext } from '@/functions/src/context';
import type { Transaction } from '@/functions/src/db/transaction';
import { releaseOffer } from '@/functions/src/operations/matching/advanceMatching';

/** Also passes the driver's pending offer to the next candidate. */
export function setDriverOffline(
  context: ServerContext,
  transaction: Transaction,
  { id, activeOfferId }: DriverProfile,
): void {
  transaction.update('driverProfiles', id, { online: false, staleCheckAt: null });
  if (activeOfferId) transaction.runAfterCommit(() => releaseOffer(context, activeOfferId));
}
