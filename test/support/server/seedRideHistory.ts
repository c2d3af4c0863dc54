import { millisecondsInHour } from 'date-fns/constants';
import type { Firestore } from 'firebase-admin/firestore';

import { encodeFields } from '@/domain/data/timestamps';
import type { Ride } from '@/domain/ride/ride';

/** Stores `rideCount` older copies of `ride`, in pairs with the same requestedAt. Returns their ids. */
export async function seedRideHistory(
  firestore: Firestore,
  ride: Ride,
  rideCount: number,
  getOverrides: (index: number) => Partial<Ride> | undefined = () => ({}),
) {
  const batch = firestore.batch();
  const ids = Array.from({ length: rideCount }, (_, index) => `${ride.id}-${index}`);
  for (const [index, id] of ids.entries()) {
    const requestedAt = ride.requestedAt - Math.floor(index / 2 + 1) * 20 * millisecondsInHour;
    batch.set(
      firestore.doc(`rides/${id}`),
      encodeFields({ ...ride, id, requestedAt, ...getOverrides(index) }),
    );
  }
  await batch.commit();
  return ids;
}
