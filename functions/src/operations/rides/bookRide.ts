import { randomInt } from 'node:crypto';

import { OperationError } from '@/domain/api/errors';
import type { OperationInput } from '@/domain/api/operations';
import type { RouteEstimate } from '@/domain/geo/estimateRoute';
import { calculateFare } from '@/domain/money/fares';
import { createRide } from '@/domain/ride/createRide';
import { listExcludedDriverIds } from '@/domain/ride/matching';
import { OTP_LENGTH, OTP_RETENTION_MS, type Ride } from '@/domain/ride/ride';
import { isActiveStatus } from '@/domain/ride/stateMachine';
import type { UserContext } from '@/functions/src/context';
import type { DocumentKey, Transaction } from '@/functions/src/db/transaction';
import { releaseOffer } from '@/functions/src/operations/matching/advanceMatching';
import { runMatchingTransaction } from '@/functions/src/operations/matching/runMatchingTransaction';
import { estimateTrip } from '@/functions/src/operations/rides/estimateFares';
import { assignActiveRide } from '@/functions/src/transactions/applyRideTransition';
import { continueSearch, scheduleMatchingStep } from '@/functions/src/transactions/offers';
import { consumeRateLimit, getRateLimitKey } from '@/functions/src/transactions/rateLimits';
import { readFareRule } from '@/functions/src/transactions/readFareRule';
import { requireActiveUser } from '@/functions/src/transactions/requireDocuments';
import { reserveRidePayment } from '@/functions/src/transactions/reserveRidePayment';
import { expireOverdueRide } from '@/functions/src/transactions/rideCancellation';

type Input = OperationInput<'bookRide'>;

async function readExcludedDriverIds({ db, uid }: UserContext, { previousRideId }: Input): Promise<string[]> {
  const previousRide = previousRideId ? await db.get('rides', previousRideId) : null;
  return previousRide?.riderId === uid ? listExcludedDriverIds(previousRide) : [];
}

async function requireRideEnded(
  context: UserContext,
  transaction: Transaction,
  rideId: string,
): Promise<void> {
  const ride = await transaction.get('rides', rideId);
  if (ride && isActiveStatus((await expireOverdueRide(context, transaction, ride)).status)) {
    throw new OperationError('ride_in_progress', `the caller has active ride ${rideId}`, { rideId });
  }
}

/** Returns the new ride, or null if this request repeats one that has succeeded. */
async function writeBooking(
  context: UserContext,
  transaction: Transaction,
  { rideId, pickup, drop, vehicleType, paymentMethod, quotedFare, pickupNote }: Input,
  route: RouteEstimate,
  excludedDriverIds: string[],
): Promise<Ride | null> {
  const { clock, durations, geo, uid } = context;
  const keys: DocumentKey[] = [
    ['rides', rideId],
    ['users', uid],
    ['driverProfiles', uid],
    ['fareRules', vehicleType],
    getRateLimitKey('bookingsPerUser', uid),
  ];
  if (paymentMethod === 'wallet') keys.push(['wallets', uid]);
  const [, pickupLocality, dropLocality] = await Promise.all([
    transaction.prefetch(...keys),
    geo.findLocality(pickup),
    geo.findLocality(drop),
  ]);

  const existingRide = await transaction.get('rides', rideId);
  if (existingRide?.riderId === uid) {
    if (existingRide.status === 'requested') scheduleMatchingStep(context, transaction, existingRide);
    return null;
  }
  if (existingRide) throw new OperationError('forbidden', `rideId ${rideId} belongs to another user`);

  const user = await requireActiveUser(transaction, uid);
  if (user.activeRideId) await requireRideEnded(context, transaction, user.activeRideId);
  const fareRule = await readFareRule(transaction, vehicleType);
  const estFare = calculateFare(fareRule, route);
  if (estFare > quotedFare) {
    throw new OperationError('fare_changed', `fare ${estFare} exceeds quotedFare ${quotedFare}`, {
      fare: estFare,
    });
  }
  const payment = await reserveRidePayment(context, transaction, { riderId: uid, paymentMethod, estFare });
  await consumeRateLimit(context, transaction, 'bookingsPerUser', uid);

  const requestedAt = clock.now();
  const ride = createRide({
    id: rideId,
    riderId: uid,
    riderName: user.name,
    pickup,
    pickupLocality,
    pickupNote: pickupNote || null,
    drop,
    dropLocality,
    route,
    fareRule,
    estFare,
    payment,
    excludedDriverIds,
    requestedAt,
    deadlineAt: requestedAt + durations.searchTimeoutMs,
  });
  const otp = String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, '0');
  transaction.set('rides', ride);
  transaction.set('rideOtps', { id: rideId, riderId: uid, otp, purgeAt: requestedAt + OTP_RETENTION_MS });
  await assignActiveRide(transaction, uid, rideId);

  const ownOfferId = (await transaction.get('driverProfiles', uid))?.activeOfferId;
  if (ownOfferId) transaction.runAfterCommit(() => releaseOffer(context, ownOfferId));
  return ride;
}

/** Searches for a driver while it checks the booking, and commits the ride together with its first offer. */
export async function bookRide(context: UserContext, input: Input): Promise<void> {
  const { pickup, drop, vehicleType } = input;
  const route = estimateTrip(context, pickup, drop);
  const excludedDriverIds = await readExcludedDriverIds(context, input);
  await runMatchingTransaction(context, async (transaction, findCandidate) => {
    const [ride, candidate] = await Promise.all([
      writeBooking(context, transaction, input, route, excludedDriverIds),
      findCandidate(context.uid, { center: pickup, vehicleType, excludedDriverIds }),
    ]);
    if (ride) continueSearch(context, transaction, ride, candidate);
  });
}
