import type { OperationInput } from '@/domain/api/operations';
import type { UserContext } from '@/functions/src/context';
import { requireDriverProfile } from '@/functions/src/transactions/requireDocuments';

export function setPayoutUpiId(
  { db, uid }: UserContext,
  { upiId }: OperationInput<'setPayoutUpiId'>,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    await requireDriverProfile(transaction, uid);
    transaction.update('driverProfiles', uid, { payoutUpiId: upiId });
  });
}
