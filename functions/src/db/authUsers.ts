import { randomUUID } from 'node:crypto';

import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

/** Resolves to null where a Firebase Auth request rejects because the user does not exist. */
export async function ignoreMissingAuthUser<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
    throw error;
  }
}

/** Returns the uid of the Auth user with `phone`, and creates that user if there is none. */
export async function getOrCreateUid(auth: Auth, phone: string): Promise<string> {
  const user = await ignoreMissingAuthUser(auth.getUserByPhoneNumber(phone));
  return (user ?? (await auth.createUser({ uid: randomUUID(), phoneNumber: phone }))).uid;
}
