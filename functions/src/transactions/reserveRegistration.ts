import { getRegistrationId } from '@/domain/account/vehicle';
import { OperationError } from '@/domain/api/errors';
import type { Transaction } from '@/functions/src/db/transaction';

export async function reserveRegistration(
  transaction: Transaction,
  userId: string,
  regNumber: string,
): Promise<void> {
  const id = getRegistrationId(regNumber);
  const registration = await transaction.get('vehicleRegistrations', id);
  if (registration && registration.userId !== userId) {
    throw new OperationError('registration_taken', 'regNumber is registered to another account');
  }
  transaction.set('vehicleRegistrations', { id, userId });
}
