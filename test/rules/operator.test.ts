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

const USER = { name: 'Asha', email: null, language: 'en', isOperator: false };
const DOCUMENTS = {
  'auditLog/entry': { userId: 'owner', operatorId: 'operator' },
  'supportTickets/ticket': { userId: 'owner', answer: null },
};

beforeEach(() =>
  seedDocuments({
    'users/owner': USER,
    'users/stranger': USER,
    'users/operator': { ...USER, isOperator: true },
    'driverProfiles/owner': { status: 'pending' },
  }),
);

describe.each(['owner', 'stranger', 'operator', null])('as %s', (uid) => {
  const isOwner = uid === 'owner';

  it.each(Object.entries(DOCUMENTS))('%s is never writable or listable', async (path, fields) => {
    const reference = doc(getFirestoreAs(uid), path);
    await assertFails(setDoc(reference, fields));
    await seedDocuments({ [path]: fields });
    await assertFails(updateDoc(reference, fields));
    await assertFails(deleteDoc(reference));
    await assertFails(getDocs(reference.parent));
  });

  it('a ticket is readable only by its author, and the audit log by nobody', async () => {
    await seedDocuments(DOCUMENTS);
    const firestore = getFirestoreAs(uid);
    await assertOutcome(isOwner, getDoc(doc(firestore, 'supportTickets/ticket')));
    await assertOutcome(
      isOwner,
      getDocs(query(collection(firestore, 'supportTickets'), where('userId', '==', 'owner'))),
    );
    await assertFails(getDoc(doc(firestore, 'auditLog/entry')));
  });

  it.each([
    ['users/owner', { isOperator: true }],
    ['users/operator', { isOperator: false }],
    ['users/newUser', { ...USER, isOperator: true }],
    ['driverProfiles/owner', { status: 'approved' }],
    ['driverProfiles/owner', { payoutUpiId: 'other@upi' }],
    ['fareRules/auto', { perKm: 1 }],
  ])('%s cannot be set to %j', async (path, fields) => {
    await assertFails(setDoc(doc(getFirestoreAs(uid), path), fields, { merge: true }));
  });
});

it('denies a user without a profile the creation of one with isOperator', async () => {
  await assertFails(setDoc(doc(getFirestoreAs('newUser'), 'users/newUser'), { ...USER, isOperator: true }));
});
