import { OperationError } from '@/domain/api/errors';
import type { OperationInput } from '@/domain/api/operations';
import type { UserContext } from '@/functions/src/context';
import { createStatusError, requireRide } from '@/functions/src/transactions/requireDocuments';

export function rateRide(
  { db, uid }: UserContext,
  { rideId, rating }: OperationInput<'rateRide'>,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const ride = await requireRide(transaction, rideId, uid, 'rider');
    const { driverId, rating: storedRating } = ride;
    if (ride.status !== 'completed') throw createStatusError(ride, 'rateRide');
    if (storedRating === rating) return;
    if (storedRating) throw new OperationError('already_rated', `ride ${rideId} has rating ${storedRating}`);
    transaction.update('rides', rideId, { rating });

    const driver = driverId ? await transaction.get('driverProfiles', driverId) : null;
    if (!driver) return;
    const ratingSum = driver.ratingSum + rating;
    const ratingCount = driver.ratingCount + 1;
    const ratingAvg = Math.round((ratingSum * 10) / ratingCount) / 10;
    transaction.update('driverProfiles', driver.id, { ratingSum, ratingCount, ratingAvg });
  });
}
