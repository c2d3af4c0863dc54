import type { Ride } from '@/domain/ride/ride';
import { canTransition, isActiveStatus, type RideStatus } from '@/domain/ride/stateMachine';
import type { ServerContext } from '@/functions/src/context';
import type { Transaction } from '@/functions/src/db/transaction';
import { createStatusError } from '@/functions/src/transactions/requireDocuments';

const ACCOUNT_COLLECTIONS = ['users', 'driverProfiles'] as const;

function getTimeFields({ clock, durations }: ServerContext, status: RideStatus): Partial<Ride> {
  const now = clock.now();
  switch (status) {
    case 'accepted':
      return { acceptedAt: now, deadlineAt: now + durations.pickupTimeoutMs };
    case 'arrived':
      return { arrivedAt: now };
    case 'started':
      return { startedAt: now, deadlineAt: now + durations.tripTimeoutMs };
    case 'completed':
      return { completedAt: now, endedAt: now, deadlineAt: null };
    default:
      return { endedAt: now, deadlineAt: null };
  }
}

/** Sets `activeRideId` in the user and, if the user is a driver, in the driver profile. */
export async function assignActiveRide(
  transaction: Transaction,
  userId: string,
  rideId: string,
): Promise<void> {
  for (const collection of ACCOUNT_COLLECTIONS) {
    if (await transaction.get(collection, userId))
      transaction.update(collection, userId, { activeRideId: rideId });
  }
}

async function releaseParties(transaction: Transaction, { id, riderId, driverId }: Ride): Promise<void> {
  const userIds = driverId ? [riderId, driverId] : [riderId];
  const keys = userIds.flatMap((userId) =>
    ACCOUNT_COLLECTIONS.map((collection) => [collection, userId] as const),
  );
  await transaction.prefetch(...keys);
  for (const [collection, userId] of keys) {
    const account = await transaction.get(collection, userId);
    if (account?.activeRideId === id) transaction.update(collection, userId, { activeRideId: null });
  }
}

/**
 * The only writer of a stored ride's status. Sets the times and deadline of `status`, which `fields` can
 * override, and updates each party's `activeRideId`. Returns the updated ride.
 */
export async function applyRideTransition(
  context: ServerContext,
  transaction: Transaction,
  ride: Ride,
  status: RideStatus,
  fields: Partial<Ride> = {},
): Promise<Ride> {
  if (!canTransition(ride.status, status)) throw createStatusError(ride, `status ${status}`);
  const changes = { ...getTimeFields(context, status), ...fields, status };
  const updatedRide = { ...ride, ...changes };
  transaction.update('rides', ride.id, changes);

  if (status === 'accepted' && updatedRide.driverId)
    await assignActiveRide(transaction, updatedRide.driverId, ride.id);
  if (!isActiveStatus(status)) await releaseParties(transaction, ride);
  return updatedRide;
}
