import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { millisecondsInMinute } from 'date-fns/constants';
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

const ACTORS = ['rider', 'driver', 'stranger', 'operator', null];
const RIDE = { riderId: 'rider', driverId: 'driver', status: 'arrived', endedAt: null };
const DOCUMENTS: [path: string, fields: object, readers: (string | null)[]][] = [
  ['rides/ride', RIDE, ['rider', 'driver']],
  ['rideOtps/ride', { riderId: 'rider', otp: '0427' }, ['rider']],
  ['offers/ride_1', { rideId: 'ride', driverId: 'driver', response: 'pending' }, ['driver']],
  ['pings/ping', { rideId: 'ride', riderId: 'rider', driverId: 'driver', lat: 12 }, ['rider', 'driver']],
  ['driverProfiles/driver', { userId: 'driver', status: 'pending' }, ['driver']],
  ['fareRules/auto', { baseFare: 3000 }, ['rider', 'driver', 'stranger', 'operator']],
];

beforeEach(() => seedDocuments({ ...Object.fromEntries(DOCUMENTS), 'users/operator': { isOperator: true } }));

describe.each(DOCUMENTS)('%s', (path, fields, readers) => {
  it(`is read only by ${readers.join(', ')}`, async () => {
    for (const actor of ACTORS) {
      await assertOutcome(readers.includes(actor), getDoc(doc(getFirestoreAs(actor), path)));
    }
  });

  it('cannot be copied, changed or deleted by any client', async () => {
    for (const actor of ACTORS) {
      const reference = doc(getFirestoreAs(actor), path);
      await assertFails(setDoc(doc(reference.parent, 'stranger'), fields));
      await assertFails(updateDoc(reference, { [Object.keys(fields).at(-1)!]: 13 }));
      await assertFails(deleteDoc(reference));
    }
  });
});

it.each([
  ['rides', 'riderId', 'rider'],
  ['offers', 'driverId', 'driver'],
  ['pings', 'riderId', 'rider'],
  ['pings', 'driverId', 'driver'],
])('lets only the owner list %s by %s', async (name, field, uid) => {
  const listAs = (actor: string) =>
    getDocs(query(collection(getFirestoreAs(actor), name), where(field, '==', uid)));
  await assertSucceeds(listAs(uid));
  await assertFails(listAs('stranger'));
  await assertFails(getDocs(collection(getFirestoreAs(uid), name)));
});

it("lets only the ride's parties list its pings by rideId", async () => {
  for (const actor of ACTORS) {
    await assertOutcome(
      actor === 'rider' || actor === 'driver',
      getDocs(query(collection(getFirestoreAs(actor), 'pings'), where('rideId', '==', 'ride'))),
    );
  }
});

it('lets a driver list only own active rides', async () => {
  const listAs = (actor: string, statuses: string[]) =>
    getDocs(
      query(
        collection(getFirestoreAs(actor), 'rides'),
        where('driverId', '==', 'driver'),
        where('status', 'in', statuses),
      ),
    );
  await assertSucceeds(listAs('driver', ['accepted', 'arrived', 'started']));
  await assertFails(listAs('driver', ['started', 'completed']));
  await assertFails(listAs('stranger', ['started']));
});

it("denies listing driver profiles and a driver's past rides", async () => {
  await assertFails(
    getDocs(query(collection(getFirestoreAs('rider'), 'driverProfiles'), where('online', '==', true))),
  );
  await assertFails(
    getDocs(query(collection(getFirestoreAs('driver'), 'rides'), where('driverId', '==', 'driver'))),
  );
});

it('hides a ride from a driver who only has its offer', async () => {
  await seedDocuments({
    'rides/ride': { ...RIDE, status: 'requested', driverId: null, offeredDriverIds: ['driver'] },
  });
  await assertFails(getDoc(doc(getFirestoreAs('driver'), 'rides/ride')));
});

it('hides a ride from its driver, but not from its rider, 1 h after the end', async () => {
  await seedDocuments({
    'rides/recent': { ...RIDE, status: 'completed', endedAt: Date.now() - 55 * millisecondsInMinute },
    'rides/old': { ...RIDE, status: 'completed', endedAt: Date.now() - 65 * millisecondsInMinute },
  });
  await assertSucceeds(getDoc(doc(getFirestoreAs('driver'), 'rides/recent')));
  await assertFails(getDoc(doc(getFirestoreAs('driver'), 'rides/old')));
  await assertSucceeds(getDoc(doc(getFirestoreAs('rider'), 'rides/old')));
});
