import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import {
  getCallableName,
  type OperationInput,
  type OperationName,
  type OperationResponse,
} from '@/domain/api/operations';
import type { FirebaseConnection } from '@/services/backend/connection';
import { createBackendReads, type BackendReads } from '@/services/backend/reads';
import { createBackendSync, type BackendSync } from '@/services/backend/sync';
import { createContactWrites, type ContactWrites } from '@/services/backend/writes/contactWrites';
import { createMessagingWrites, type MessagingWrites } from '@/services/backend/writes/messagingWrites';
import { createPlaceWrites, type PlaceWrites } from '@/services/backend/writes/placeWrites';
import { createPositionWrites, type PositionWrites } from '@/services/backend/writes/positionWrites';
import { createUserWrites, type UserWrites } from '@/services/backend/writes/userWrites';
import type { Unsubscribe } from '@/services/subscription';

const CALL_TIMEOUT_MS = 30_000;

/** The only way to the backend. Methods reject with Firebase errors, which `convertToApiError` classifies. */
export interface BackendClient
  extends BackendReads, BackendSync, ContactWrites, MessagingWrites, PlaceWrites, PositionWrites, UserWrites {
  callOperation<Name extends OperationName>(
    operation: Name,
    input: OperationInput<Name>,
  ): Promise<OperationResponse<Name>>;
  /** Returns the uid. */
  signIn(customToken: string): Promise<string>;
  signOut(): Promise<void>;
  watchUid(listener: (uid: string | null) => void): Unsubscribe;
}

export function createBackendClient(connection: FirebaseConnection): BackendClient {
  const { auth, functions } = connection;
  return {
    ...createBackendReads(connection),
    ...createBackendSync(connection),
    ...createContactWrites(connection),
    ...createMessagingWrites(connection),
    ...createPlaceWrites(connection),
    ...createPositionWrites(connection),
    ...createUserWrites(connection),
    async callOperation<Name extends OperationName>(operation: Name, input: OperationInput<Name>) {
      const callable = httpsCallable<unknown, OperationResponse<Name>>(
        functions,
        getCallableName(operation),
        {
          timeout: CALL_TIMEOUT_MS,
        },
      );
      return (await callable({ operation, input })).data;
    },
    signIn: async (customToken) => (await signInWithCustomToken(auth, customToken)).user.uid,
    signOut: () => signOut(auth),
    watchUid: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
