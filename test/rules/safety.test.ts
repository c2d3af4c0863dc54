import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';

import { MAX_NAME_LENGTH } from '@/domain/account/profileSchemas';
import { CONTACT_SLOTS } from '@/domain/safety/emergencyContact';
import { setUpRulesTest } from '@/test/support/rules';

const { getFirestoreAs, seedDocuments } = setUpRulesTest();

const CONTACT_PATH = 'emergencyContacts/asha_1';
const CONTACT = { userId: 'asha', slot: 1, name: 'Lakshmi', phone: '+919731100001' };

const getReference = (uid: string | null, path: string) => doc(getFirestoreAs(uid), path);
const listWhere = (uid: string | null, name: string, field: string, value: unknown) =>
  getDocs(query(collection(getFirestoreAs(uid), name), where(field, '==', value)));

beforeEach(() =>
  seedDocuments({
    'users/asha': { isOperator: false },
    'users/ravi': { isOperator: false },
    'users/operator': { isOperator: true },
    'rides/ride': { riderId: 'asha', driverId: 'ravi', endedAt: null },
    'shareLinks/ride': { userId: 'asha', rideId: 'ride' },
    'sosAlerts/ride': { userId: 'asha', rideId: 'ride', closedAt: null },
  }),
);

describe('emergencyContacts', () => {
  it('allows the owner to create, update, read and delete', async () => {
    for (const slot of CONTACT_SLOTS) {
      await assertSucceeds(
        setDoc(getReference('asha', `emergencyContacts/asha_${slot}`), { ...CONTACT, slot }),
      );
    }
    await assertSucceeds(
      setDoc(getReference('asha', CONTACT_PATH), { ...CONTACT, name: 'ಕ'.repeat(MAX_NAME_LENGTH) }),
    );
    await assertSucceeds(listWhere('asha', 'emergencyContacts', 'userId', 'asha'));
    await assertSucceeds(deleteDoc(getReference('asha', CONTACT_PATH)));
  });

  it.each(['ravi', 'operator', null])('denies every operation to %s', async (uid) => {
    const reference = getReference(uid, CONTACT_PATH);
    await assertFails(setDoc(reference, CONTACT));
    await seedDocuments({ [CONTACT_PATH]: CONTACT });
    await assertFails(setDoc(reference, { ...CONTACT, userId: uid }));
    await assertFails(getDoc(reference));
    await assertFails(listWhere(uid, 'emergencyContacts', 'userId', 'asha'));
    await assertFails(deleteDoc(reference));
  });

  it.each([
    { name: '' },
    { name: 'a'.repeat(MAX_NAME_LENGTH + 1) },
    { phone: '+14155550100' },
    { phone: '+9197311000012' },
    { slot: 2 },
    { note: 'extra' },
  ])('denies a contact with %j', (fields) =>
    assertFails(setDoc(getReference('asha', CONTACT_PATH), { ...CONTACT, ...fields })),
  );

  it('denies a fourth contact, and a contact of a deleted account', async () => {
    const slot = CONTACT_SLOTS.length + 1;
    await assertFails(setDoc(getReference('asha', `emergencyContacts/asha_${slot}`), { ...CONTACT, slot }));
    await assertFails(
      setDoc(getReference('deleted', 'emergencyContacts/deleted_1'), { ...CONTACT, userId: 'deleted' }),
    );
  });
});

describe.each(['shareLinks', 'sosAlerts'])('%s', (name) => {
  it('allows the owner to read', () => assertSucceeds(listWhere('asha', name, 'userId', 'asha')));

  it.each(['ravi', null])('denies reads to %s, whether or not the document exists', async (uid) => {
    await assertFails(getDoc(getReference(uid, `${name}/ride`)));
    await assertFails(getDoc(getReference(uid, `${name}/missing`)));
    await assertFails(listWhere(uid, name, 'rideId', 'ride'));
    await assertFails(listWhere(uid, name, 'userId', 'asha'));
  });

  it.each(['asha', 'ravi', 'operator', null])('denies writes to %s', async (uid) => {
    await assertFails(setDoc(getReference(uid, `${name}/new`), { userId: uid }));
    await assertFails(setDoc(getReference(uid, `${name}/ride`), { token: 'chosen' }, { merge: true }));
    await assertFails(deleteDoc(getReference(uid, `${name}/ride`)));
  });
});

it('allows only an operator to list open alerts, and no operator to read a trip link', async () => {
  await assertSucceeds(listWhere('operator', 'sosAlerts', 'closedAt', null));
  await assertFails(listWhere('asha', 'sosAlerts', 'closedAt', null));
  await assertFails(getDoc(getReference('operator', 'shareLinks/ride')));
});
