import type { OperationInput } from '@/domain/api/operations';
import type { Point } from '@/domain/geo/point';
import { calculateBill } from '@/domain/money/fares';
import { meterRide, type MeteredRide } from '@/domain/money/meterRide';
import type { Ride } from '@/domain/ride/ride';
import type { ServerContext, UserContext } from '@/functions/src/context';
import { queryRidePings } from '@/functions/src/db/queries/rideQueries';
import type { DocumentKey, Transaction } from '@/functions/src/db/transaction';
import { applyRideTransition } from '@/functions/src/transactions/applyRideTransition';
import { notifyRideParty } from '@/functions/src/transactions/notifications';
import { readWalletBalance } from '@/functions/src/transactions/postWalletTransaction';
import { requireBilledRide, requireRide } from '@/functions/src/transactions/requireDocuments';
import {
  listSettlementKeys,
  settleRidePayment,
  updateRidePayment,
} from '@/functions/src/transactions/settleRidePayment';

interface TripEnd {
  at: number;
  point?: Point | null;
}

/** Bills `ride` from its pings up to `end`, or without `end` up to its last ping. */
export async function meterStoredPings(
  context: ServerContext,
  ride: Ride,
  end?: TripEnd,
): Promise<MeteredRide> {
  const now = context.clock.now();
  const startedAt = ride.startedAt ?? now;
  const pings = await context.db.query(queryRidePings(ride.id, startedAt));
  const endedAt = Math.min(end?.at ?? pings[0]?.at ?? startedAt, now);
  const endSamples = end?.point ? [{ ...end.point, at: endedAt, accuracyM: null }] : [];
  return meterRide(ride, [...pings.reverse(), ...endSamples], endedAt);
}

/** Completes the ride that was metered, and debits a wallet that covers it. It has no effect the second time. */
export async function applyRideCompletion(
  context: ServerContext,
  transaction: Transaction,
  meteredRide: Ride,
  fields: MeteredRide,
): Promise<void> {
  const { id, riderId, driverId } = meteredRide;
  await transaction.prefetch(
    ['rides', id],
    ...listSettlementKeys(meteredRide),
    ...[riderId, driverId].flatMap((uid): DocumentKey[] => (uid ? [['driverProfiles', uid]] : [])),
  );
  const storedRide = await transaction.get('rides', id);
  if (storedRide?.status === 'completed') return;
  // A ride that was metered before it started keeps that status, and the transition refuses it.
  const currentRide = meteredRide.status === 'started' && storedRide ? storedRide : meteredRide;
  const ride = requireBilledRide(
    await applyRideTransition(context, transaction, currentRide, 'completed', {
      ...fields,
      // The fees can have changed since the pings were read.
      ...calculateBill(currentRide, { distanceM: fields.actualDistanceM, durationS: fields.actualDurationS }),
    }),
  );
  await notifyRideParty(context, transaction, ride, 'rider', 'rideCompleted');

  if (ride.paymentMethod === 'wallet') {
    if ((await readWalletBalance(transaction, riderId)) >= ride.amountDue) {
      return settleRidePayment(context, transaction, ride, 'wallet');
    }
    await notifyRideParty(context, transaction, ride, 'rider', 'walletTooLow');
  }
  await updateRidePayment(context, transaction, ride, {});
  const rider = await transaction.get('users', riderId);
  if (rider) transaction.update('users', riderId, { unpaidRideIds: [...rider.unpaidRideIds, id] });
}

/** Pings are read outside the transaction, so that it locks none of them. */
export async function completeRide(context: ServerContext, ride: Ride, end?: TripEnd): Promise<void> {
  if (ride.status === 'completed') return;
  const fields = await meterStoredPings(context, ride, end);
  await context.db.runTransaction((transaction) => applyRideCompletion(context, transaction, ride, fields));
}

export async function endRide(
  context: UserContext,
  { rideId, endedAt, position }: OperationInput<'endRide'>,
): Promise<void> {
  const ride = await requireRide(context.db, rideId, context.uid, 'driver');
  const end = { at: Math.min(endedAt ?? Infinity, context.clock.now()), point: position };
  // After the trip timeout the result is the sweep's, whether or not the sweep has run.
  await completeRide(context, ride, end.at < (ride.deadlineAt ?? Infinity) ? end : undefined);
}
