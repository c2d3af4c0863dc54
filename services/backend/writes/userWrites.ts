import { doc, updateDoc } from 'firebase/firestore/lite';

import type { User } from '@/domain/account/user';
import type { FirebaseConnection } from '@/services/backend/connection';

/** The fields of a users document that its owner can write. */
export type UserChanges = Partial<Pick<User, 'name' | 'email' | 'language'>>;

export interface UserWrites {
  updateUser(uid: string, changes: UserChanges): Promise<void>;
}

export function createUserWrites({ liteFirestore }: FirebaseConnection): UserWrites {
  return { updateUser: (uid, changes) => updateDoc(doc(liteFirestore, 'users', uid), changes) };
}
