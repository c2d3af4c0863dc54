import { OperationError } from '@/domain/api/errors';
import type { OperationInput } from '@/domain/api/operations';
import { getDriverPoint } from '@/domain/ride/matching';
import { getOfferRideId, type Offer } from '@/domain/ride/offer';
import type { UserContext } from '@/functions/src/context';
import { advanceMatching, releaseOffer } from '@/functions/src/operations/matching/advanceMatching';
import { applyRideTransition } from '@/functions/src/transactions/applyRideTransition';
import { createNotification } from '@/functions/src/transactions/notifications';
import { closePendingOffer } from '@/functions/src/transactions/offers';
import { requireApprovedDriver, type DocumentReader } from '@/functions/src/transactions/requireDocuments';

async function requireOffer(reader: DocumentReader, offerId: string, uid: string): Promise<Offer> {
  const offer = await reader.get('offers', offerId);
  if (offer?.driverId !== uid)
    throw new OperationError('not_found', `the caller has no offer with offerId ${offerId}`);
  return offer;
}

export async function acceptOffer(
  context: UserContext,
  { offerId }: OperationInput<'acceptOffer'>,
): Promise<void> {
  const { uid } = context;
  const rideId = getOfferRideId(offerId);
  const isAccepted = await context.db.runTransaction(async (transaction) => {
    await transaction.prefetch(
      ['offers', offerId],
      ['rides', rideId],
      ['users', uid],
      ['driverProfiles', uid],
    );
    const offer = await requireOffer(transaction, offerId, uid);
    if (offer.response !== 'pending') return offer.response === 'accepted';
    const ride = await transaction.get('rides', rideId);
    if (!ride || context.clock.now() >= offer.expiresAt) return false;

    const { user, driver } = await requireApprovedDriver(transaction, uid);
    if (user.activeRideId) {
      throw new OperationError('ride_in_progress', `the caller has active ride ${user.activeRideId}`);
    }
    const { regNumber, makeModel, ratingAvg = null, photoId = null } = driver;
    await closePendingOffer(transaction, ride, 'accepted');
    await applyRideTransition(context, transaction, ride, 'accepted', {
      driverId: uid,
      driver: { name: user.name, regNumber, makeModel, ratingAvg, photoId },
      acceptPoint: getDriverPoint(driver),
    });
    createNotification(context, transaction, {
      userId: ride.riderId,
      messageKey: 'driverAssigned',
      messageParams: { driverName: user.name, regNumber },
      rideId,
    });
    return true;
  });
  if (isAccepted) return;
  // The task that expires the offer can be late or lost.
  await advanceMatching(context, { rideId });
  throw new OperationError('offer_unavailable', `offer ${offerId} has expired or was declined`);
}

export async function declineOffer(
  context: UserContext,
  { offerId }: OperationInput<'declineOffer'>,
): Promise<void> {
  let offer = await requireOffer(context.db, offerId, context.uid);
  if (offer.response === 'pending') {
    await releaseOffer(context, offerId);
    // A concurrent acceptOffer can have committed first.
    offer = await requireOffer(context.db, offerId, context.uid);
  }
  if (offer.response === 'accepted')
    throw new OperationError('invalid_ride_status', `offer ${offerId} is already accepted`);
}
