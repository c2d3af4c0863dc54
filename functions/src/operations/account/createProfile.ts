import type { Vehicle } from '@/domain/account/vehicle';
import { OperationError } from '@/domain/api/errors';
import type { OperationInput } from '@/domain/api/operations';
import type { DriverProfile } from '@/domain/driver/driverProfile';
import type { UserContext } from '@/functions/src/context';
import { ignoreMissingAuthUser } from '@/functions/src/db/authUsers';
import { reserveRegistration } from '@/functions/src/transactions/reserveRegistration';

function buildDriverProfile(uid: string, vehicle: Vehicle, createdAt: number): DriverProfile {
  return {
    ...vehicle,
    id: uid,
    userId: uid,
    status: 'pending',
    statusReason: null,
    online: false,
    activeDeviceId: null,
    activeOfferId: null,
    activeRideId: null,
    lastLat: null,
    lastLng: null,
    geoCell: null,
    lastSeenAt: null,
    ratingAvg: null,
    ratingSum: 0,
    ratingCount: 0,
    photoId: null,
    createdAt,
  };
}

/** Changes nothing if the caller already has a profile, so the role is chosen once. */
export async function createProfile(
  { auth, clock, db, uid }: UserContext,
  { name, email, role, language, vehicle }: OperationInput<'createProfile'>,
): Promise<void> {
  await db.runTransaction(async (transaction) => {
    await transaction.prefetch(['users', uid], ['deletionJobs', uid]);
    if (await transaction.get('users', uid)) return;
    // The ID token of a deleted account stays valid for up to an hour.
    const phone = (await ignoreMissingAuthUser(auth.getUser(uid)))?.phoneNumber;
    if (!phone || (await transaction.get('deletionJobs', uid))) {
      throw new OperationError('unauthenticated', 'the Auth user is deleted or has no phone number');
    }
    const createdAt = clock.now();
    transaction.set('users', {
      id: uid,
      phone,
      name,
      email: email ?? null,
      language: language ?? 'en',
      role,
      isOperator: false,
      activeRideId: null,
      unpaidRideIds: [],
      cancelFeesDue: [],
      createdAt,
      deletionRequestedAt: null,
    });
    transaction.set('wallets', { id: uid, userId: uid, balance: 0 });
    if (role === 'driver' && vehicle) {
      await reserveRegistration(transaction, uid, vehicle.regNumber);
      transaction.set('driverProfiles', buildDriverProfile(uid, vehicle, createdAt));
    }
  });
}
