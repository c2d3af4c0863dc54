import { randomUUID } from 'node:crypto';

import type { OperationInput } from '@/domain/api/operations';
import type { UserContext } from '@/functions/src/context';
import { requireDriverProfile } from '@/functions/src/transactions/requireDocuments';

/** Each photo gets a new id, so that a cached copy is never stale. */
export function setDriverPhoto(
  { db, uid }: UserContext,
  { jpegBase64 }: OperationInput<'setDriverPhoto'>,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const { photoId } = await requireDriverProfile(transaction, uid);
    if (photoId) transaction.delete('driverPhotos', photoId);
    const photo = jpegBase64 === null ? null : { id: randomUUID(), driverId: uid, jpegBase64 };
    if (photo) transaction.set('driverPhotos', photo);
    transaction.update('driverProfiles', uid, { photoId: photo?.id ?? null });
  });
}
