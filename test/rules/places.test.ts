import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import { isPresetSlot, MAX_PLACE_NAME_LENGTH, SAVED_PLACE_SLOTS } from '@/domain/places/userPlaces';
import { MAX_LABEL_LENGTH } from '@/domain/validation';
import { setUpRulesTest } from '@/test/support/rules';

const { getFirestoreAs, seedDocuments } = setUpRulesTest();

const PLACE = { userId: 'asha', label: 'MG Road', localityLabel: 'Bengaluru', lat: 12.97, lng: 77.6 };
const HOME = { ...PLACE, slot: 'home', name: null };
const RECENT = { ...PLACE, usedAt: new Date() };

const setDocumentAs = (uid: string | null, path: string, fields: object) =>
  setDoc(doc(getFirestoreAs(uid), path), fields);

beforeEach(() => seedDocuments({ 'users/asha': { name: 'Asha' }, 'users/ravi': { name: 'Ravi' } }));

describe.each([
  ['savedPlaces', HOME],
  ['recentPlaces', RECENT],
])('%s', (name, place) => {
  const path = `${name}/asha_home`;
  const listPlaces = (uid: string | null) =>
    getDocs(query(collection(getFirestoreAs(uid), name), where('userId', '==', 'asha')));

  it('allows the owner to create, update, read and delete', async () => {
    await assertSucceeds(setDocumentAs('asha', path, place));
    await assertSucceeds(setDocumentAs('asha', path, { ...place, label: 'ಕ'.repeat(MAX_LABEL_LENGTH) }));
    await assertSucceeds(listPlaces('asha'));
    await assertSucceeds(deleteDoc(doc(getFirestoreAs('asha'), path)));
  });

  it.each(['ravi', null])('denies every operation to %s', async (uid) => {
    await assertFails(setDocumentAs(uid, path, place));
    await seedDocuments({ [path]: place });
    await assertFails(setDocumentAs(uid, path, place));
    await assertFails(setDocumentAs(uid, path, { ...place, userId: uid }));
    await assertFails(getDoc(doc(getFirestoreAs(uid), path)));
    await assertFails(listPlaces(uid));
    await assertFails(deleteDoc(doc(getFirestoreAs(uid), path)));
  });

  it('denies a transfer to another user', async () => {
    await seedDocuments({ [path]: place });
    await assertFails(setDocumentAs('asha', path, { ...place, userId: 'ravi' }));
  });

  it('denies every write with the token of a deleted account', async () => {
    const [deletedPath, fields] = [`${name}/deleted_home`, { ...place, userId: 'deleted' }];
    await assertFails(setDocumentAs('deleted', deletedPath, fields));
    await seedDocuments({ [deletedPath]: fields });
    await assertFails(setDocumentAs('deleted', deletedPath, fields));
    await assertFails(deleteDoc(doc(getFirestoreAs('deleted'), deletedPath)));
  });

  it.each([
    ['an empty label', { label: '' }],
    ['an oversized label', { label: 'a'.repeat(MAX_LABEL_LENGTH + 1) }],
    ['an oversized localityLabel', { localityLabel: 'a'.repeat(MAX_LABEL_LENGTH + 1) }],
    ['lat out of range', { lat: 91 }],
    ['lng as text', { lng: '77.6' }],
    ['an unknown field', { note: 'x' }],
  ])('denies %s', async (_description, overrides) => {
    await assertFails(setDocumentAs('asha', path, { ...place, ...overrides }));
  });
});

it('requires usedAt of a recent place to be a timestamp', async () => {
  await assertSucceeds(setDocumentAs('asha', 'recentPlaces/first', { ...RECENT, usedAt: serverTimestamp() }));
  await assertFails(setDocumentAs('asha', 'recentPlaces/second', { ...RECENT, usedAt: 1 }));
});

it('allows exactly the slots of SAVED_PLACE_SLOTS, each under its own id', async () => {
  for (const slot of SAVED_PLACE_SLOTS) {
    const name = isPresetSlot(slot) ? null : 'a'.repeat(MAX_PLACE_NAME_LENGTH);
    await assertSucceeds(setDocumentAs('asha', `savedPlaces/asha_${slot}`, { ...PLACE, slot, name }));
  }
  await assertFails(
    setDocumentAs('asha', 'savedPlaces/asha_other9', { ...PLACE, slot: 'other9', name: 'Gym' }),
  );
  await assertFails(setDocumentAs('asha', 'savedPlaces/ravi_home', HOME));
});

it.each([null, '', 'a'.repeat(MAX_PLACE_NAME_LENGTH + 1)])(
  'denies the name %j for a custom slot',
  async (name) => {
    await assertFails(setDocumentAs('asha', 'savedPlaces/asha_other1', { ...PLACE, slot: 'other1', name }));
  },
);
