import type { User } from '@/domain/account/user';
import { OperationError } from '@/domain/api/errors';
import type { DriverProfile } from '@/domain/driver/driverProfile';
import type { Transaction } from '@/functions/src/db/transaction';
import { requireActiveUser, requireDriverProfile } from '@/functions/src/transactions/requireDocuments';

/** Returns the documents of a driver who is allowed to take rides. */
export async function requireApprovedDriver(
  transaction: Transaction,
  uid: string,
): Promise<{ user: User; driver: DriverProfile }> {
  await transaction.prefetch(['users', uid], ['driverProfiles', uid]);
  const user = await requireActiveUser(transaction, uid);
  const driver = await requireDriverProfile(transaction, uid);
  if (driver.status !== 'approved') {
    throw new OperationError('driver_not_approved', `the caller's status is ${driver.status}`, {
      status: driver.status,
    });
  }
  return { user, driver };
}
