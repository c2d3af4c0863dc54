import { getRegistrationId, isSameVehicle } from '@/domain/account/vehicle';
import { OperationError } from '@/domain/api/errors';
import type { OperationInput } from '@/domain/api/operations';
import type { UserContext } from '@/functions/src/context';
import { setDriverOffline } from '@/functions/src/operations/drivers/setDriverOffline';
import { requireDriverProfile } from '@/functions/src/transactions/requireDocuments';
import { reserveRegistration } from '@/functions/src/transactions/reserveRegistration';

/** A change takes the driver offline and needs a new approval. It does not lift a suspension. */
export function updateVehicle(
  context: UserContext,
  { vehicle }: OperationInput<'updateVehicle'>,
): Promise<void> {
  const { uid } = context;
  return context.db.runTransaction(async (transaction) => {
    const profile = await requireDriverProfile(transaction, uid);
    if (isSameVehicle(profile, vehicle)) return;
    if (profile.activeRideId || profile.activeOfferId) {
      throw new OperationError('vehicle_in_use', 'the driver has an activeRideId or activeOfferId');
    }
    transaction.delete('vehicleRegistrations', getRegistrationId(profile.regNumber));
    await reserveRegistration(transaction, uid, vehicle.regNumber);
    const review = profile.status === 'suspended' ? {} : ({ status: 'pending', statusReason: null } as const);
    transaction.update('driverProfiles', uid, { ...vehicle, ...review });
    setDriverOffline(context, transaction, profile);
  });
}
