import type { OperationInput } from '@/domain/api/operations';
import { SEARCH_RADIUS_M } from '@/domain/ride/matching';
import { getOfferRideId, getPendingOfferId } from '@/domain/ride/offer';
import { getPickup } from '@/domain/ride/ride';
import type { ServerContext, UserContext } from '@/functions/src/context';
import { runMatchingTransaction } from '@/functions/src/operations/matching/runMatchingTransaction';
import { closePendingOffer, continueSearch, scheduleMatchingStep } from '@/functions/src/transactions/offers';
import { requireRide } from '@/functions/src/transactions/requireDocuments';
import { expireOverdueRide } from '@/functions/src/transactions/rideCancellation';

function runMatchingStep(context: ServerContext, rideId: string, declinedOfferId?: string): Promise<void> {
  return runMatchingTransaction(context, async (transaction, findCandidate) => {
    const storedRide = await transaction.get('rides', rideId);
    if (storedRide?.status !== 'requested') return;
    const ride = await expireOverdueRide(context, transaction, storedRide);
    if (ride.status !== 'requested') return;

    const isOfferOpen = context.clock.now() < (ride.offerExpiresAt ?? -Infinity);
    if (isOfferOpen && getPendingOfferId(ride) !== declinedOfferId)
      return scheduleMatchingStep(context, transaction, ride);

    const [searchingRide, candidate] = await Promise.all([
      closePendingOffer(transaction, ride, isOfferOpen ? 'declined' : 'expired'),
      findCandidate(ride.riderId, {
        center: getPickup(ride),
        vehicleType: ride.vehicleType,
        excludedDriverIds: [...ride.excludedDriverIds, ...ride.offeredDriverIds],
        // Where a step has just found nobody, one query of the whole radius is cheapest.
        initialRadiusM: ride.offerExpiresAt === null ? SEARCH_RADIUS_M : 0,
      }),
    ]);
    continueSearch(context, transaction, searchingRide, candidate);
  });
}

/**
 * One idempotent step of a search: ends it if it is past its deadline, or else expires the pending offer if
 * that is due, makes an offer to the nearest driver not yet asked, and schedules the next step.
 */
export function advanceMatching(
  context: ServerContext,
  { rideId, runAt = 0 }: { rideId: string; runAt?: number },
): Promise<void> {
  // This instance's clock can be behind the queue's. A step before runAt would find nothing due and schedule
  // its own task id, which the queue discards.
  return runMatchingStep({ ...context, clock: { now: () => Math.max(context.clock.now(), runAt) } }, rideId);
}

/** Declines `offerId` if it is still pending, and offers its ride to the next driver. */
export function releaseOffer(context: ServerContext, offerId: string): Promise<void> {
  return runMatchingStep(context, getOfferRideId(offerId), offerId);
}

export async function advanceSearch(
  context: UserContext,
  { rideId }: OperationInput<'advanceSearch'>,
): Promise<void> {
  await requireRide(context.db, rideId, context.uid, 'rider');
  await runMatchingStep(context, rideId);
}
