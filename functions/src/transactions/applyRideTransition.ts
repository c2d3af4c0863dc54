import { OperationError } from '@/domain/api/errors';
import type { Ride } from '@/domain/ride/ride';
import { canTransition, isActiveStatus, type RideStatus } from '@/domain/ride/stateMachine';
import type { ServerContext } from '@/functions/src/context';
import type { Transaction } from '@/functions/src/db/transaction';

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

/** Changes `activeRideId` from `previousRideId` to `nextRideId` in each user and driver profile of `userIds`. */
export async function replaceActiveRideId(
  transaction: Transaction,
  userIds: string[],
  previousRideId: string | null,
  nextRideId: string | null,
): Promise<void> {
  const keys = userIds.flatMap((id) => ACCOUNT_COLLECTIONS.map((collection) => [collection, id] as const));
  await transaction.prefetch(...keys);
  for (const [collection, id] of keys) {
    const account = await transaction.get(collection, id);
    if (account && (account.activeRideId ?? null) === previousRideId) {
      transaction.update(collection, id, { activeRideId: nextRideId });
    }
  }
}

/**
 * The only writer of a stored ride's status. Sets the times and deadline of `status`, which `fields` can
 * override, and keeps each party's `activeRideId` true. Returns the updated ride.
 */
export async function applyRideTransition(
  context: ServerContext,
  transaction: Transaction,
  ride: Ride,
  status: RideStatus,
  fields: Partial<Ride> = {},
): Promise<Ride> {
  if (!canTransition(ride.status, status)) {
    throw new OperationError(
      'invalid_ride_status',
      `ride ${ride.id} cannot go from ${ride.status} to ${status}`,
      {
        status: ride.status,
      },
    );
  }
  const changes = { ...getTimeFields(context, status), ...fields, status };
  const updatedRide = { ...ride, ...changes };
  transaction.update('rides', ride.id, changes);

  const driverIds = updatedRide.driverId ? [updatedRide.driverId] : [];
  if (status === 'accepted') await replaceActiveRideId(transaction, driverIds, null, ride.id);
  if (!isActiveStatus(status))
    await replaceActiveRideId(transaction, [ride.riderId, ...driverIds], ride.id, null);
  return updatedRide;
}
