import { millisecondsInDay } from 'date-fns/constants';

import { ROLES } from '@/domain/account/user';
import { VEHICLE_TYPES } from '@/domain/account/vehicle';
import type { OperationInput } from '@/domain/api/operations';
import { getIndiaDayStart } from '@/domain/indiaTime';
import { PAYMENT_METHODS } from '@/domain/money/types';
import type { DaySummary, QueueCounts } from '@/domain/operator/records';
import type { UserContext } from '@/functions/src/context';
import {
  queryDayAcceptances,
  queryDayAuditAmounts,
  queryDayCancellations,
  queryDayPayments,
  queryDayRequests,
  queryDayRidesByStatus,
  queryDisputedRides,
  queryDriversByStatus,
  queryOnlineDrivers,
  queryOpenTickets,
  queryRidesByActivity,
} from '@/functions/src/db/queries/operatorQueries';

async function readByKey<Key extends string, Value>(
  keys: readonly Key[],
  readValue: (key: Key) => Promise<Value>,
): Promise<Record<Key, Value>> {
  const entries = await Promise.all(keys.map(async (key) => [key, await readValue(key)] as const));
  return Object.fromEntries(entries) as Record<Key, Value>;
}

export async function getQueueCounts({ db }: UserContext): Promise<QueueCounts> {
  const [pendingDriverCount, openTicketCount, disputedRideCount, liveRideCount, onlineDriverCount] =
    await Promise.all([
      db.count(queryDriversByStatus('pending')),
      db.count(queryOpenTickets()),
      db.count(queryDisputedRides()),
      db.count(queryRidesByActivity(true)),
      db.count(queryOnlineDrivers(null)),
    ]);
  return { pendingDriverCount, openTicketCount, disputedRideCount, liveRideCount, onlineDriverCount };
}

export async function getDaySummary(
  { db, clock }: UserContext,
  { daysAgo }: OperationInput<'getDaySummary'>,
): Promise<DaySummary> {
  const dayStart = getIndiaDayStart(clock.now()) - daysAgo * millisecondsInDay;
  const [
    requestedCount,
    acceptedCount,
    completedCount,
    noDriverCount,
    cancelledCounts,
    onlineDriverCounts,
    payments,
    refunds,
    payouts,
  ] = await Promise.all([
    db.count(queryDayRequests(dayStart)),
    db.count(queryDayAcceptances(dayStart)),
    db.count(queryDayRidesByStatus(dayStart, 'completed')),
    db.count(queryDayRidesByStatus(dayStart, 'no_driver')),
    readByKey([...ROLES, 'system'] as const, (canceller) =>
      db.count(queryDayCancellations(dayStart, canceller)),
    ),
    readByKey(VEHICLE_TYPES, (vehicleType) => db.count(queryOnlineDrivers(vehicleType))),
    readByKey(PAYMENT_METHODS, (method) => db.sum(queryDayPayments(dayStart, method))),
    db.sum(queryDayAuditAmounts(dayStart, ['rideRefunded', 'disputePaidByOperator'])),
    db.sum(queryDayAuditAmounts(dayStart, ['payoutRecorded'])),
  ]);
  return {
    requestedCount,
    acceptedCount,
    completedCount,
    noDriverCount,
    cancelledCounts,
    onlineDriverCounts,
    payments,
    refunds,
    payouts,
  };
}
