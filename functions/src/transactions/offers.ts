import type { DriverProfile } from '@/domain/driver/driverProfile';
import type { Point } from '@/domain/geo/point';
import { getNextStepTime } from '@/domain/ride/matching';
import { getOfferId, getPendingOfferId, OFFER_RETENTION_MS, type Offer } from '@/domain/ride/offer';
import type { Ride } from '@/domain/ride/ride';
import type { ServerContext } from '@/functions/src/context';
import type { DocumentVersion, Transaction } from '@/functions/src/db/transaction';

export interface Candidate {
  driver: DriverProfile;
  version: DocumentVersion;
  point: Point;
  distanceM: number;
}

function createOffer(
  { clock, durations }: ServerContext,
  transaction: Transaction,
  ride: Ride,
  { driver, version, distanceM }: Candidate,
): Ride {
  const sentAt = clock.now();
  const expiresAt = Math.min(sentAt + durations.offerTimeoutMs, ride.deadlineAt ?? Infinity);
  const changes = { offeredDriverIds: [...ride.offeredDriverIds, driver.id], offerExpiresAt: expiresAt };
  const offerId = getOfferId(ride.id, changes.offeredDriverIds.length);

  transaction.update('rides', ride.id, changes);
  transaction.set('offers', {
    id: offerId,
    rideId: ride.id,
    driverId: driver.id,
    response: 'pending',
    pickupDistanceM: Math.round(distanceM),
    pickupLocality: ride.pickupLocality,
    dropLocality: ride.dropLocality,
    estDistanceM: ride.estDistanceM,
    estDurationS: ride.estDurationS,
    estFare: ride.estFare,
    paymentMethod: ride.paymentMethod,
    sentAt,
    expiresAt,
    purgeAt: sentAt + OFFER_RETENTION_MS,
  });
  // A candidate has an activeOfferId only when the task that expires that offer is late or lost.
  if (driver.activeOfferId) transaction.update('offers', driver.activeOfferId, { response: 'expired' });
  transaction.requireVersion('driverProfiles', driver.id, version);
  transaction.update('driverProfiles', driver.id, {
    activeOfferId: offerId,
    activeOfferExpiresAt: expiresAt,
  });
  return { ...ride, ...changes };
}

/**
 * The task's id depends only on the ride's state, so scheduling it again has no effect. A repeated command
 * or task does schedule it again, because its first run can have crashed between the commit and this effect.
 */
export function scheduleMatchingStep(context: ServerContext, transaction: Transaction, ride: Ride): void {
  const runAt = getNextStepTime(ride, context.clock.now(), context.durations.searchRetryIntervalMs);
  transaction.runAfterCommit(() =>
    context.taskScheduler.scheduleTask({
      id: `${ride.id}-matching-${runAt}`,
      task: { name: 'advanceMatching', rideId: ride.id, runAt },
      runAt,
    }),
  );
}

/** Offers `ride`, which has no pending offer, to `candidate` if there is one, and schedules the next step. */
export function continueSearch(
  context: ServerContext,
  transaction: Transaction,
  ride: Ride,
  candidate: Candidate | undefined,
): void {
  const updatedRide = candidate ? createOffer(context, transaction, ride, candidate) : ride;
  scheduleMatchingStep(context, transaction, updatedRide);
}

/** Records `response` on the ride's pending offer, if it has one, and releases that driver. */
export async function closePendingOffer(
  transaction: Transaction,
  ride: Ride,
  response: Exclude<Offer['response'], 'pending'>,
): Promise<Ride> {
  const offerId = getPendingOfferId(ride);
  const driverId = offerId && ride.offeredDriverIds.at(-1);
  if (!offerId || !driverId) return ride;

  await transaction.prefetch(['offers', offerId], ['driverProfiles', driverId]);
  if ((await transaction.get('offers', offerId))?.response === 'pending') {
    transaction.update('offers', offerId, { response });
  }
  if ((await transaction.get('driverProfiles', driverId))?.activeOfferId === offerId) {
    transaction.update('driverProfiles', driverId, { activeOfferId: null, activeOfferExpiresAt: null });
  }
  transaction.update('rides', ride.id, { offerExpiresAt: null });
  return { ...ride, offerExpiresAt: null };
}
