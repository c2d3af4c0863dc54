import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH } from '@/domain/account/profileSchemas';
import { LANGUAGES } from '@/domain/account/user';
import { setUpRulesTest } from '@/test/support/rules';

const { getFirestoreAs, seedDocuments } = setUpRulesTest();
const USER = {
  phone: '+919876543210',
  name: 'Asha',
  email: null,
  language: 'en',
  role: 'rider',
  isOperator: false,
  activeRideId: 'ride',
  unpaidRideIds: ['ride'],
  cancelFeesDue: [{ rideId: 'ride', amount: 1000 }],
  deletionRequestedAt: Date.now(),
};
const SERVER_COLLECTIONS = [
  'deletedAccounts',
  'deletionJobs',
  'rateLimits',
  'signInCodes',
  'vehicleRegistrations',
];

const getReference = (uid: string | null, path: string) => doc(getFirestoreAs(uid), path);
const createEmail = (length: number) => '@example.com'.padStart(length, 'a');

describe('users', () => {
  beforeEach(() => seedDocuments({ 'users/owner': USER, 'users/operator': { ...USER, isOperator: true } }));

  it('allows the owner to read, and to edit name, email and language', async () => {
    const reference = getReference('owner', 'users/owner');
    await assertSucceeds(getDoc(reference));
    for (const changes of [
      { name: 'ಕ'.repeat(MAX_NAME_LENGTH) },
      { email: createEmail(MAX_EMAIL_LENGTH) },
      { email: null },
      ...LANGUAGES.map((language) => ({ language })),
    ]) {
      await assertSucceeds(updateDoc(reference, changes));
    }
  });

  it.each<[string, unknown[]]>([
    ['name', ['', '  ', 'a'.repeat(MAX_NAME_LENGTH + 1), 7, ['Asha'], null, deleteField()]],
    ['email', ['asha', createEmail(MAX_EMAIL_LENGTH + 1), 7, deleteField()]],
    ['language', ['fr', null]],
    ['role', ['driver']],
    ['isOperator', [true]],
    ['phone', ['+919876543211']],
    ['activeRideId', [null]],
    ['unpaidRideIds', [[]]],
    ['cancelFeesDue', [[]]],
    ['deletionRequestedAt', [null, new Date(0)]],
    ['unknownField', [1]],
  ])('denies the owner a bad or server-owned %s', async (field, values) => {
    for (const value of values)
      await assertFails(updateDoc(getReference('owner', 'users/owner'), field, value));
  });

  it('denies creating, deleting and listing', async () => {
    await assertFails(setDoc(getReference('newcomer', 'users/newcomer'), USER));
    await assertFails(deleteDoc(getReference('owner', 'users/owner')));
    await assertFails(getDocs(collection(getFirestoreAs('owner'), 'users')));
  });

  it.each(['stranger', 'operator', null])('denies %s a read and an edit', async (uid) => {
    await assertFails(getDoc(getReference(uid, 'users/owner')));
    await assertFails(updateDoc(getReference(uid, 'users/owner'), { name: 'Ravi' }));
  });
});

describe('driverPhotos', () => {
  const photo = { driverId: 'driver', jpegBase64: '/9j/AAAA' };
  beforeEach(() => seedDocuments({ 'driverPhotos/photo': photo }));

  it('allows only a signed-in user who has the id to read', async () => {
    await assertSucceeds(getDoc(getReference('rider', 'driverPhotos/photo')));
    await assertSucceeds(getDoc(getReference('driver', 'driverPhotos/photo')));
    await assertFails(getDoc(getReference(null, 'driverPhotos/photo')));
    await assertFails(getDocs(collection(getFirestoreAs('rider'), 'driverPhotos')));
  });

  it.each(['driver', 'rider', null])('denies %s every write', async (uid) => {
    await assertFails(setDoc(getReference(uid, 'driverPhotos/new'), photo));
    await assertFails(updateDoc(getReference(uid, 'driverPhotos/photo'), { jpegBase64: '/9j/BBBB' }));
    await assertFails(deleteDoc(getReference(uid, 'driverPhotos/photo')));
  });
});

it.each(SERVER_COLLECTIONS)('%s is closed to every client', async (name) => {
  await seedDocuments({ [`${name}/owner`]: { userId: 'owner' } });
  for (const uid of ['owner', null]) {
    await assertFails(getDoc(getReference(uid, `${name}/owner`)));
    await assertFails(setDoc(getReference(uid, `${name}/owner`), { userId: 'owner' }));
    await assertFails(deleteDoc(getReference(uid, `${name}/owner`)));
  }
});
