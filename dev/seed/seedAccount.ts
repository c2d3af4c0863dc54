import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { SeedAccount } from '@/dev/seed/testLogins';
import type { CheckoutResult } from '@/domain/api/moneyOperations';
import { getOrCreateUid } from '@/functions/src/db/authUsers';
import type { BackendClient } from '@/services/backend/client';

export interface SignedInAccount extends SeedAccount {
  uid: string;
  client: BackendClient;
}

/** Pays on the fake gateway's checkout page. */
export async function completeCheckout({ gatewayCheckoutUrl }: CheckoutResult): Promise<void> {
  if (!gatewayCheckoutUrl) return;
  const response = await fetch(gatewayCheckoutUrl, {
    method: 'POST',
    body: new URLSearchParams({ outcome: 'success' }),
  });
  if (!response.ok) throw new Error(`the checkout page answered with status ${response.status}`);
}

/** Creates `account` unless it exists, and signs `client` in to it. */
export async function seedAccount(
  { auth, firestore }: { auth: Auth; firestore: Firestore },
  client: BackendClient,
  account: SeedAccount,
): Promise<SignedInAccount> {
  const { phone, name, vehicle, isOperator, walletBalance } = account;
  const uid = await getOrCreateUid(auth, phone);
  await client.signIn(await auth.createCustomToken(uid));
  await client.callOperation('createProfile', { name, role: vehicle ? 'driver' : 'rider', vehicle });
  if (vehicle) await firestore.doc(`driverProfiles/${uid}`).update({ status: 'approved' });
  if (isOperator) await firestore.doc(`users/${uid}`).update({ isOperator });
  if (walletBalance) {
    await completeCheckout(
      await client.callOperation('createTopUp', { txnId: `seed-${phone.slice(-4)}`, amount: walletBalance }),
    );
  }
  return { ...account, uid, client };
}
