import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { assertOutcome, setUpRulesTest } from '@/test/support/rules';

const { getFirestoreAs, seedDocuments } = setUpRulesTest();

const DOCUMENTS = {
  'wallets/owner': { userId: 'owner', balance: 100 },
  'walletTxns/txn': { userId: 'owner', amount: 100, status: 'pending' },
  'driverBalances/owner': { owedAmount: 100 },
  'driverLedger/entry': { driverId: 'owner', owedAmount: 100 },
  'paymentOrders/order': { userId: 'owner', amount: 100 },
};

describe.each(['owner', 'stranger', 'operator', null])('as %s', (uid) => {
  const isOwner = uid === 'owner';
  beforeEach(() =>
    seedDocuments({ 'users/owner': {}, 'users/stranger': {}, 'users/operator': { isOperator: true } }),
  );

  it.each(Object.entries(DOCUMENTS))(
    '%s is never writable, and readable at most by its owner',
    async (path, fields) => {
      const reference = doc(getFirestoreAs(uid), path);
      await assertFails(setDoc(reference, fields));
      await seedDocuments({ [path]: fields });
      await assertFails(updateDoc(reference, fields));
      await assertFails(deleteDoc(reference));
      await assertFails(getDocs(reference.parent));
      await assertOutcome(isOwner && !path.startsWith('paymentOrders'), getDoc(reference));
    },
  );

  it.each([
    ['walletTxns', 'userId'],
    ['driverLedger', 'driverId'],
  ])('only the owner can list %s by %s', async (name, field) => {
    await assertOutcome(
      isOwner,
      getDocs(query(collection(getFirestoreAs(uid), name), where(field, '==', 'owner'))),
    );
  });
});

it("denies a rider's change to paymentStatus or dues", async () => {
  await seedDocuments({
    'rides/ride': { riderId: 'owner', paymentStatus: 'unpaid' },
    'users/owner': {
      name: 'Asha',
      email: null,
      language: 'en',
      unpaidRideIds: ['ride'],
      cancelFeesDue: [{ rideId: 'other', amount: 300 }],
    },
  });
  const firestore = getFirestoreAs('owner');
  await assertFails(updateDoc(doc(firestore, 'rides/ride'), { paymentStatus: 'paid' }));
  await assertFails(updateDoc(doc(firestore, 'users/owner'), { unpaidRideIds: [] }));
  await assertFails(updateDoc(doc(firestore, 'users/owner'), { cancelFeesDue: [] }));
});
