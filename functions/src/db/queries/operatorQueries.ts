import { millisecondsInDay } from 'date-fns/constants';

import type { VehicleType } from '@/domain/account/vehicle';
import { defineQuery, PAGE_SIZE, type PageCursor, type QuerySpec } from '@/domain/data/query';
import type { DriverStatus } from '@/domain/driver/driverProfile';
import type { PaymentMethod } from '@/domain/money/types';
import type { AuditAction } from '@/domain/operator/auditLog';
import type { Ride } from '@/domain/ride/ride';
import { isActiveStatus, RIDE_STATUSES, type RideStatus } from '@/domain/ride/stateMachine';
import type { SumQuerySpec } from '@/functions/src/db/buildQuery';

type Cursor = PageCursor | null | undefined;

/** Bounds the offers, tickets and audit entries of one ride. */
const MAX_RIDE_DOCUMENT_COUNT = 100;

function getPageClauses(startAfter: Cursor): { startAfter: Cursor; limit: number } {
  return { startAfter, limit: PAGE_SIZE };
}

function getDayFilters<Field extends string>(field: Field, dayStart: number): [Field, '>=' | '<', number][] {
  return [
    [field, '>=', dayStart],
    [field, '<', dayStart + millisecondsInDay],
  ];
}

export function queryUserByPhone(phone: string): QuerySpec<'users'> {
  return defineQuery('users', { where: [['phone', '==', phone]], limit: 1 });
}

export function queryDriversByStatus(status: DriverStatus, cursor?: Cursor): QuerySpec<'driverProfiles'> {
  return defineQuery('driverProfiles', {
    where: [['status', '==', status]],
    orderBy: ['createdAt', 'asc'],
    ...getPageClauses(cursor),
  });
}

export function queryOnlineDrivers(vehicleType: VehicleType | null): QuerySpec<'driverProfiles'> {
  const where: QuerySpec<'driverProfiles'>['where'] = [['online', '==', true]];
  if (vehicleType) where.push(['vehicleType', '==', vehicleType]);
  return defineQuery('driverProfiles', { where });
}

export function queryRidesByActivity(isActive: boolean, cursor?: Cursor): QuerySpec<'rides'> {
  return defineQuery('rides', {
    where: [['status', 'in', RIDE_STATUSES.filter((status) => isActiveStatus(status) === isActive)]],
    orderBy: ['requestedAt', 'desc'],
    ...getPageClauses(cursor),
  });
}

export function queryDisputedRides(cursor?: Cursor): QuerySpec<'rides'> {
  return defineQuery('rides', {
    where: [['disputedAt', '>', 0]],
    orderBy: ['disputedAt', 'asc'],
    ...getPageClauses(cursor),
  });
}

export function queryRidesOfUser(userId: string, isDriver: boolean, cursor: Cursor): QuerySpec<'rides'> {
  return defineQuery('rides', {
    where: [[isDriver ? 'driverId' : 'riderId', '==', userId]],
    orderBy: ['requestedAt', 'desc'],
    ...getPageClauses(cursor),
  });
}

export function queryOffersOfRide(rideId: string): QuerySpec<'offers'> {
  return defineQuery('offers', { where: [['rideId', '==', rideId]], limit: MAX_RIDE_DOCUMENT_COUNT });
}

export function queryTicketsOfRide(rideId: string): QuerySpec<'supportTickets'> {
  return defineQuery('supportTickets', { where: [['rideId', '==', rideId]], limit: MAX_RIDE_DOCUMENT_COUNT });
}

export function queryAuditEntriesOfRide(rideId: string): QuerySpec<'auditLog'> {
  return defineQuery('auditLog', { where: [['rideId', '==', rideId]], limit: MAX_RIDE_DOCUMENT_COUNT });
}

export function queryMessagesOfRide(rideId: string, cursor: Cursor): QuerySpec<'messages'> {
  return defineQuery('messages', {
    where: [['rideId', '==', rideId]],
    orderBy: ['sentAt', 'desc'],
    ...getPageClauses(cursor),
  });
}

export function queryOpenTickets(cursor?: Cursor): QuerySpec<'supportTickets'> {
  return defineQuery('supportTickets', {
    where: [['status', '==', 'open']],
    orderBy: ['createdAt', 'asc'],
    ...getPageClauses(cursor),
  });
}

export function queryAnsweredTickets(cursor: Cursor): QuerySpec<'supportTickets'> {
  return defineQuery('supportTickets', {
    where: [['answeredAt', '>', 0]],
    orderBy: ['answeredAt', 'desc'],
    ...getPageClauses(cursor),
  });
}

export function queryAuditEntries(cursor: Cursor): QuerySpec<'auditLog'> {
  return defineQuery('auditLog', { orderBy: ['createdAt', 'desc'], ...getPageClauses(cursor) });
}

export function queryOwedBalances(cursor?: Cursor): QuerySpec<'driverBalances'> {
  return defineQuery('driverBalances', {
    where: [['owedAmount', '>', 0]],
    orderBy: ['owedAmount', 'desc'],
    ...getPageClauses(cursor),
  });
}

export function queryOwedTotal(): SumQuerySpec<'driverBalances'> {
  return { ...defineQuery('driverBalances', { where: queryOwedBalances().where }), sumField: 'owedAmount' };
}

export function queryDayRequests(dayStart: number): QuerySpec<'rides'> {
  return defineQuery('rides', { where: getDayFilters('requestedAt', dayStart) });
}

export function queryDayAcceptances(dayStart: number): QuerySpec<'rides'> {
  return defineQuery('rides', { where: getDayFilters('acceptedAt', dayStart) });
}

/** The order lets a count use the index of queryRidesByActivity. */
export function queryDayRidesByStatus(dayStart: number, status: RideStatus): QuerySpec<'rides'> {
  return defineQuery('rides', {
    where: [['status', '==', status], ...getDayFilters('requestedAt', dayStart)],
    orderBy: ['requestedAt', 'desc'],
  });
}

export function queryDayCancellations(
  dayStart: number,
  cancelledBy: Ride['cancelledBy'],
): QuerySpec<'rides'> {
  return defineQuery('rides', {
    where: [['cancelledBy', '==', cancelledBy], ...getDayFilters('requestedAt', dayStart)],
  });
}

export function queryDayPayments(dayStart: number, paymentMethod: PaymentMethod): SumQuerySpec<'rides'> {
  return {
    ...defineQuery('rides', {
      where: [['paymentMethod', '==', paymentMethod], ...getDayFilters('paidAt', dayStart)],
    }),
    sumField: 'amountDue',
  };
}

export function queryDayAuditAmounts(dayStart: number, actions: AuditAction[]): SumQuerySpec<'auditLog'> {
  return {
    ...defineQuery('auditLog', {
      where: [['action', 'in', actions], ...getDayFilters('createdAt', dayStart)],
    }),
    sumField: 'amount',
  };
}
