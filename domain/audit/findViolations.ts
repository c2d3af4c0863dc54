import { millisecondsInMinute } from 'date-fns/constants';

import type { DocumentOf } from '@/domain/data/collections';
import { calculateBill, calculateFareCap } from '@/domain/money/fares';
import { findMoneyViolations, MONEY_COLLECTIONS } from '@/domain/audit/findMoneyViolations';
import { isBilledRide } from '@/domain/money/ridePayment';
import { getPendingOfferId } from '@/domain/ride/offer';
import { MAX_OTP_FAILURE_COUNT, type Ride } from '@/domain/ride/ride';
import { canTransition, isActiveStatus, type RideStatus } from '@/domain/ride/stateMachine';

export const AUDITED_COLLECTIONS = [...MONEY_COLLECTIONS, 'driverProfiles', 'offers'] as const;
/** The sweep runs once a minute, so a deadline this far in the past has been missed by several runs. */
export const DEADLINE_GRACE_MS = 5 * millisecondsInMinute;

/** Every document of the audited collections, as of one instant. */
export type AuditRecords = { [Name in (typeof AUDITED_COLLECTIONS)[number]]: DocumentOf<Name>[] };

type Check = (records: AuditRecords, now: number) => Iterable<string>;

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function listActiveParties(rides: Ride[]): [userId: string, rideId: string][] {
  return rides
    .filter(({ status }) => isActiveStatus(status))
    .flatMap(({ id, riderId, driverId }) =>
      (driverId ? [riderId, driverId] : [riderId]).map((userId): [string, string] => [userId, id]),
    );
}

function* checkSingleAssignment({ rides, offers }: AuditRecords): Iterable<string> {
  const rideIdsByUser = new Map<string, string>();
  for (const [userId, rideId] of listActiveParties(rides)) {
    if (rideIdsByUser.has(userId))
      yield `user ${userId} is in rides ${rideIdsByUser.get(userId)} and ${rideId}`;
    rideIdsByUser.set(userId, rideId);
  }
  const busyDriverIds = new Set(
    rides.filter(({ status }) => isActiveStatus(status)).map((ride) => ride.driverId),
  );
  for (const { id, driverId, response } of offers) {
    if (response !== 'pending') continue;
    if (busyDriverIds.has(driverId)) yield `driver ${driverId} holds offer ${id} and another offer or ride`;
    busyDriverIds.add(driverId);
  }
}

function* checkActiveRideIds(records: AuditRecords): Iterable<string> {
  const rideIdsByUser = new Map(listActiveParties(records.rides));
  for (const collection of ['users', 'driverProfiles'] as const) {
    for (const { id, activeRideId } of records[collection]) {
      const expectedId = rideIdsByUser.get(id) ?? null;
      if (activeRideId !== expectedId)
        yield `${collection}/${id}: expected ${expectedId}, received ${activeRideId}`;
    }
  }
}

function* checkPendingOffers({ rides, offers, driverProfiles }: AuditRecords): Iterable<string> {
  const ridesById = indexById(rides);
  const driversById = indexById(driverProfiles);
  const pendingOffers = indexById(offers.filter(({ response }) => response === 'pending'));
  for (const { id, rideId, driverId } of pendingOffers.values()) {
    const ride = ridesById.get(rideId);
    if (ride?.status !== 'requested' || id !== getPendingOfferId(ride))
      yield `offer ${id} is pending, but its ride does not await it`;
    if (driversById.get(driverId)?.activeOfferId !== id)
      yield `offer ${id} is not its driver's activeOfferId`;
  }
  for (const { id, activeOfferId } of driverProfiles) {
    if (activeOfferId && !pendingOffers.has(activeOfferId))
      yield `activeOfferId ${activeOfferId} of driver ${id} is not pending`;
  }
}

function* checkUnpaidRideIds({ rides, users }: AuditRecords): Iterable<string> {
  const usersById = indexById(users);
  const unpaidRides = indexById(rides.filter((ride) => isBilledRide(ride) && ride.paymentStatus !== 'paid'));
  for (const { id, riderId } of unpaidRides.values()) {
    if (usersById.get(riderId)?.unpaidRideIds.includes(id) === false)
      yield `users/${riderId} omits ride ${id}`;
  }
  for (const { id, unpaidRideIds } of users) {
    for (const rideId of unpaidRideIds) {
      if (unpaidRides.get(rideId)?.riderId !== id) yield `users/${id} lists ride ${rideId}, which is not due`;
    }
  }
}

/** Rebuilds a ride's history from the time that each transition stores. */
function listStatusHistory(ride: Ride): { status: RideStatus; at: number }[] {
  const entries: [RideStatus, number | null][] = [
    ['requested', ride.requestedAt],
    ['accepted', ride.acceptedAt],
    ['arrived', ride.arrivedAt],
    ['started', ride.startedAt],
    ['completed', ride.completedAt],
  ];
  if (ride.status !== 'completed') entries.push([ride.status, ride.endedAt]);
  return entries.flatMap(([status, at]) => (at === null ? [] : [{ status, at }]));
}

function* checkTransitions({ rides }: AuditRecords): Iterable<string> {
  for (const ride of rides) {
    const history = listStatusHistory(ride);
    for (const [index, { status, at }] of history.entries()) {
      const previous = history[index - 1];
      if (previous && (!canTransition(previous.status, status) || at < previous.at))
        yield `ride ${ride.id} went from ${previous.status} at ${previous.at} to ${status} at ${at}`;
    }
    if (history.at(-1)?.status !== ride.status)
      yield `the times of ride ${ride.id} do not end in ${ride.status}`;
    if ((ride.driverId === null) !== (ride.acceptedAt === null))
      yield `ride ${ride.id} has only one of driverId and acceptedAt`;
    if (ride.startedAt !== null && !ride.otpVerified) yield `ride ${ride.id} started without its OTP`;
    if (ride.otpFailureCount + Number(ride.otpVerified) > MAX_OTP_FAILURE_COUNT)
      yield `ride ${ride.id} had more than ${MAX_OTP_FAILURE_COUNT} OTP attempts`;
  }
}

function* checkDeadlines(
  { rides, offers, paymentOrders, walletTxns }: AuditRecords,
  now: number,
): Iterable<string> {
  const cutoffTime = now - DEADLINE_GRACE_MS;
  for (const { id, status, deadlineAt, cashDeadlineAt } of rides) {
    if (isActiveStatus(status) && (deadlineAt ?? 0) < cutoffTime) yield `ride ${id} is still ${status}`;
    if ((cashDeadlineAt ?? Infinity) < cutoffTime) yield `the cash of ride ${id} is still unsettled`;
  }
  for (const { id, response, expiresAt } of offers) {
    if (response === 'pending' && expiresAt < cutoffTime) yield `offer ${id} is still pending`;
  }
  const pendingOrders = indexById(paymentOrders.filter(({ status }) => status === 'pending'));
  for (const { id, expiresAt } of pendingOrders.values()) {
    if (expiresAt < cutoffTime) yield `order ${id} is still pending`;
  }
  for (const { id, status, orderId } of walletTxns) {
    if (status === 'pending' && !pendingOrders.has(orderId ?? ''))
      yield `top-up ${id} has outlasted its order`;
  }
}

function* checkFares({ rides }: AuditRecords): Iterable<string> {
  for (const ride of rides.filter(isBilledRide)) {
    const { id, finalFare, actualDistanceM: distanceM, actualDurationS: durationS } = ride;
    const fareCap = calculateFareCap(ride.estFare);
    const expectedFare = calculateBill(ride, { distanceM, durationS }).finalFare;
    if (finalFare > fareCap) yield `finalFare ${finalFare} of ride ${id} exceeds its cap ${fareCap}`;
    else if (finalFare !== expectedFare)
      yield `finalFare of ride ${id}: expected ${expectedFare}, received ${finalFare}`;
  }
}

export const INVARIANTS = {
  singleAssignment: checkSingleAssignment,
  activeRideId: checkActiveRideIds,
  pendingOffer: checkPendingOffers,
  unpaidRideIds: checkUnpaidRideIds,
  transition: checkTransitions,
  deadline: checkDeadlines,
  fare: checkFares,
  money: findMoneyViolations,
} satisfies Record<string, Check>;

export interface Violation {
  invariant: keyof typeof INVARIANTS;
  message: string;
}

export function findViolations(records: AuditRecords, now: number): Violation[] {
  return (Object.entries(INVARIANTS) as [Violation['invariant'], Check][]).flatMap(([invariant, check]) =>
    Array.from(check(records, now), (message) => ({ invariant, message })),
  );
}
