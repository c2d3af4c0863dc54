import type { ServerContext, UserContext } from '@/functions/src/context';
import { setDriverOffline } from '@/functions/src/operations/drivers/setDriverOffline';
import { requireUser } from '@/functions/src/transactions/requireDocuments';

/** Accepts the request whatever the account's rides or dues, and returns the time of the first request. */
export function queueDataDeletion(context: ServerContext, uid: string): Promise<number> {
  return context.db.runTransaction(async (transaction) => {
    await transaction.prefetch(['users', uid], ['driverProfiles', uid]);
    const user = await requireUser(transaction, uid);
    if (user.deletionRequestedAt) return user.deletionRequestedAt;
    const deletionRequestedAt = context.clock.now();
    transaction.update('users', uid, { deletionRequestedAt });
    const driver = await transaction.get('driverProfiles', uid);
    if (driver) setDriverOffline(context, transaction, driver);
    return deletionRequestedAt;
  });
}

export async function requestDataDeletion(context: UserContext): Promise<void> {
  await queueDataDeletion(context, context.uid);
}

export function withdrawDataDeletion({ db, uid }: UserContext): Promise<void> {
  return db.runTransaction(async (transaction) => {
    await requireUser(transaction, uid);
    transaction.update('users', uid, { deletionRequestedAt: null });
  });
}
