import type { Role, User } from '@/domain/account/user';
import { OperationError } from '@/domain/api/errors';
import type { CollectionName, DocumentOf } from '@/domain/data/collections';
import type { DriverProfile } from '@/domain/driver/driverProfile';
import { isBilledRide, type BilledRide } from '@/domain/money/ridePayment';
import type { Ride } from '@/domain/ride/ride';
import type { Database } from '@/functions/src/db/database';
import type { Transaction } from '@/functions/src/db/transaction';

/** A Database or a Transaction. */
export type DocumentReader = Pick<Database, 'get'>;

/** Also refuses a deleted account, whose ID token can stay valid for an hour. */
export async function requireUser(reader: DocumentReader, uid: string): Promise<User> {
  const user = await reader.get('users', uid);
  if (!user) throw new OperationError('profile_required', 'the caller has no users document');
  return user;
}

/** Returns a user who has not requested data deletion. */
export async function requireActiveUser(reader: DocumentReader, uid: string): Promise<User> {
  const user = await requireUser(reader, uid);
  if (user.deletionRequestedAt)
    throw new OperationError('deletion_pending', 'the caller has deletionRequestedAt set');
  return user;
}

/** Returns a ride of which `uid` is the given party, or either party if `role` is omitted. */
export async function requireRide(
  reader: DocumentReader,
  rideId: string,
  uid: string,
  role?: Role,
): Promise<Ride> {
  const ride = await reader.get('rides', rideId);
  if (!ride || (ride.riderId !== uid && ride.driverId !== uid)) {
    throw new OperationError('not_found', `the caller has no ride with rideId ${rideId}`);
  }
  if (role && ride[`${role}Id`] !== uid) {
    throw new OperationError('forbidden', `the caller is not the ${role} of ride ${rideId}`);
  }
  return ride;
}

export function createStatusError({ id, status }: Ride, refusedAction: string): OperationError {
  const message = `ride ${id} is ${status}, which does not allow ${refusedAction}`;
  return new OperationError('invalid_ride_status', message, { status });
}

export function requireBilledRide(ride: Ride | null): BilledRide {
  if (ride && isBilledRide(ride)) return ride;
  throw new OperationError(
    'invalid_ride_status',
    `expected a completed ride, received status ${ride?.status}`,
  );
}

export async function requireDriverProfile(reader: DocumentReader, uid: string): Promise<DriverProfile> {
  const profile = await reader.get('driverProfiles', uid);
  if (!profile) throw new OperationError('forbidden', 'the caller has no driverProfiles document');
  return profile;
}

/** Returns the documents of a driver who is allowed to take rides. */
export async function requireApprovedDriver(
  transaction: Transaction,
  uid: string,
): Promise<{ user: User; driver: DriverProfile }> {
  await transaction.prefetch(['users', uid], ['driverProfiles', uid]);
  const user = await requireActiveUser(transaction, uid);
  const driver = await requireDriverProfile(transaction, uid);
  if (driver.status !== 'approved') {
    throw new OperationError('driver_not_approved', `the caller's status is ${driver.status}`, {
      status: driver.status,
    });
  }
  return { user, driver };
}

/** Checks no ownership, so it suits only operator operations. */
export async function requireDocument<Name extends CollectionName>(
  reader: DocumentReader,
  collection: Name,
  id: string,
): Promise<DocumentOf<Name>> {
  const document = await reader.get(collection, id);
  if (!document) throw new OperationError('not_found', `${collection} has no document ${id}`);
  return document;
}

export async function requireExistingRider(reader: DocumentReader, { id, riderId }: Ride): Promise<User> {
  const rider = await reader.get('users', riderId);
  if (!rider) throw new OperationError('account_deleted', `the rider of ride ${id} has no users document`);
  return rider;
}
