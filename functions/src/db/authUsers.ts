import { FirebaseAuthError } from 'firebase-admin/auth';

/** Resolves to null where a Firebase Auth request rejects because the user does not exist. */
export async function ignoreMissingAuthUser<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
    throw error;
  }
}
