import { phoneSchema } from '@/domain/account/phone';
import { vehicleSchema } from '@/domain/account/profileSchemas';
import { getRegistrationId } from '@/domain/account/vehicle';
import { normalizeIdentifier } from '@/domain/normalizeText';
import type { UserContact } from '@/domain/operator/records';
import type { Database } from '@/functions/src/db/database';
import { queryUserByPhone } from '@/functions/src/db/queries/operatorQueries';

/** Returns null for a deleted account. */
export type ContactLookup = (userId: string | null) => UserContact | null;

/** Reads the users in one round trip. */
export async function readContacts(db: Database, userIds: (string | null)[]): Promise<ContactLookup> {
  const users = await db.getMany(
    'users',
    userIds.filter((userId) => userId !== null),
  );
  return (userId) => {
    const user = userId ? users.get(userId) : undefined;
    return user ? { id: user.id, name: user.name, phone: user.phone } : null;
  };
}

/** `search` is a whole phone or registration number, in any common spelling. */
export async function findUserId(db: Database, search: string): Promise<string | null> {
  if (phoneSchema.isValidSync(search)) {
    const [user] = await db.query(queryUserByPhone(phoneSchema.cast(search)));
    return user?.id ?? null;
  }
  const regNumber = normalizeIdentifier(search);
  if (!vehicleSchema.pick(['regNumber']).isValidSync({ regNumber })) return null;
  return (await db.get('vehicleRegistrations', getRegistrationId(regNumber)))?.userId ?? null;
}
