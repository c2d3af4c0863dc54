import { isSameVehicle, pickVehicle } from '@/domain/account/vehicle';
import { OperationError } from '@/domain/api/errors';
import type { OperationInput, OperationResult } from '@/domain/api/operations';
import type { Page } from '@/domain/data/query';
import type { DriverProfile } from '@/domain/driver/driverProfile';
import type { DriverRecord } from '@/domain/operator/records';
import type { UserContext } from '@/functions/src/context';
import type { Database } from '@/functions/src/db/database';
import { queryDriversByStatus } from '@/functions/src/db/queries/operatorQueries';
import { setDriverOffline } from '@/functions/src/operations/drivers/setDriverOffline';
import { findUserId, readContacts, type ContactLookup } from '@/functions/src/operations/operator/lookups';
import { createAuditEntry } from '@/functions/src/transactions/auditLog';
import { createNotification } from '@/functions/src/transactions/notifications';
import { requireDocument } from '@/functions/src/transactions/requireDocuments';

/** Each value is both an audit action and a notification key. */
const STATUS_EVENTS = {
  approved: 'driverApproved',
  pending: 'driverSetPending',
  suspended: 'driverSuspended',
} as const;

/** Leaves out the driver's position and device. */
function createDriverRecord(profile: DriverProfile, getContact: ContactLookup): DriverRecord {
  const { id, status, statusReason, online, activeRideId, ratingAvg, ratingCount, photoId, createdAt } =
    profile;
  return {
    ...pickVehicle(profile),
    id,
    status,
    statusReason,
    online,
    activeRideId,
    ratingAvg,
    ratingCount,
    photoId,
    createdAt,
    payoutUpiId: profile.payoutUpiId ?? null,
    user: getContact(id),
  };
}

async function searchDrivers(db: Database, search: string): Promise<Page<DriverProfile>> {
  const userId = await findUserId(db, search);
  const profile = userId ? await db.get('driverProfiles', userId) : null;
  return { items: profile ? [profile] : [], nextCursor: null };
}

export async function listDrivers(
  { db }: UserContext,
  { status, search, cursor }: OperationInput<'listDrivers'>,
): Promise<Page<DriverRecord>> {
  const page = await (search
    ? searchDrivers(db, search)
    : db.queryPage(queryDriversByStatus(status, cursor)));
  const getContact = await readContacts(
    db,
    page.items.map(({ id }) => id),
  );
  return { ...page, items: page.items.map((profile) => createDriverRecord(profile, getContact)) };
}

export async function getDriverRecord(
  { db }: UserContext,
  { driverId }: OperationInput<'getDriverRecord'>,
): Promise<OperationResult<'getDriverRecord'>> {
  const [profile, getContact, balance] = await Promise.all([
    requireDocument(db, 'driverProfiles', driverId),
    readContacts(db, [driverId]),
    db.get('driverBalances', driverId),
  ]);
  return { ...createDriverRecord(profile, getContact), owedAmount: balance?.owedAmount ?? 0 };
}

/** A driver who loses approval goes offline and loses a pending offer, but keeps an accepted ride. */
export function setDriverStatus(
  context: UserContext,
  { driverId, status, reason, reviewedVehicle }: OperationInput<'setDriverStatus'>,
): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    await transaction.prefetch(['driverProfiles', driverId], ['users', driverId]);
    await requireDocument(transaction, 'users', driverId);
    const driver = await requireDocument(transaction, 'driverProfiles', driverId);
    if (reviewedVehicle && !isSameVehicle(driver, reviewedVehicle)) {
      throw new OperationError('vehicle_changed', 'the stored vehicle differs from reviewedVehicle');
    }
    const note = reason || null;
    const statusReason = status === 'approved' ? null : note;
    if (driver.status === status && driver.statusReason === statusReason) return;

    transaction.update('driverProfiles', driverId, { status, statusReason });
    if (status !== 'approved') setDriverOffline(context, transaction, driver);
    createNotification(context, transaction, { userId: driverId, messageKey: STATUS_EVENTS[status] });
    createAuditEntry(context, transaction, { action: STATUS_EVENTS[status], userId: driverId, note });
  });
}
