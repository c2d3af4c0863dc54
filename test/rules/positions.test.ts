import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { addDoc, collection, deleteField, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { encodeFields } from '@/domain/data/timestamps';
import { MAX_GEO_CELL_LENGTH } from '@/domain/geo/geoCell';
import { MAX_PING_AGE_MS, MAX_PING_CLOCK_SKEW_MS, PING_RETENTION_MS } from '@/domain/ride/ping';
import { assertOutcome, setUpRulesTest } from '@/test/support/rules';

const { getFirestoreAs, seedDocuments } = setUpRulesTest();

/** Covers the time between building a write and the evaluation of its rule. */
const LATENCY_MARGIN_MS = 60_000;

describe('driverProfiles positions', () => {
  const writePosition = (actor: string | null, changes = {}) =>
    updateDoc(doc(getFirestoreAs(actor), 'driverProfiles/driver'), {
      lastLat: 12.97,
      lastLng: 77.6,
      geoCell: 'c'.repeat(MAX_GEO_CELL_LENGTH),
      lastSeenAt: serverTimestamp(),
      ...changes,
    });

  beforeEach(() =>
    seedDocuments({
      'driverProfiles/driver': {
        status: 'pending',
        online: false,
        activeDeviceId: 'second',
        activeRideId: 'ride',
      },
    }),
  );

  it('allows the owner to write the four fields, with or without the active device id', async () => {
    await assertSucceeds(writePosition('driver'));
    await assertSucceeds(writePosition('driver', { activeDeviceId: 'second' }));
  });

  it.each(['rider', null])('denies %s', (actor) => assertFails(writePosition(actor)));

  it.each([
    ['activeDeviceId', 'first'],
    ['status', 'approved'],
    ['online', true],
    ['ratingAvg', 5],
    ['activeRideId', null],
    ['vehicleType', 'cab'],
    ['lastLat', 90.1],
    ['lastLat', '12.97'],
    ['lastLat', NaN],
    ['lastLng', -180.1],
    ['lastLng', deleteField()],
    ['geoCell', ['c']],
    ['geoCell', 'c'.repeat(MAX_GEO_CELL_LENGTH + 1)],
    ['lastSeenAt', new Date('2100-01-01')],
  ])('denies setting %s to %j', (field, value) => assertFails(writePosition('driver', { [field]: value })));
});

describe('pings', () => {
  const RIDE = { riderId: 'rider', driverId: 'driver', status: 'started' };
  const PING = {
    rideId: 'ride',
    driverId: 'driver',
    riderId: 'rider',
    lat: 12.97,
    lng: 77.6,
    heading: 0,
    accuracyM: 8,
  };

  /** A change to undefined omits the field. */
  function createPing(actor: string | null, changes = {}) {
    const entries = Object.entries({ ...PING, at: Date.now(), ...changes }).filter(
      ([, value]) => value !== undefined,
    );
    return addDoc(collection(getFirestoreAs(actor), 'pings'), encodeFields(Object.fromEntries(entries)));
  }

  beforeEach(() => seedDocuments({ 'rides/ride': RIDE }));

  it.each([
    ['accepted', true],
    ['arrived', true],
    ['started', true],
    ['requested', false],
    ['completed', false],
    ['cancelled', false],
  ])('of a ride that is %s are allowed: %s', async (status, isAllowed) => {
    await seedDocuments({ 'rides/ride': { ...RIDE, status } });
    await assertOutcome(isAllowed, createPing('driver', { accuracyM: null }));
  });

  it.each(['rider', 'otherDriver', null])('are denied to %s under either driverId', async (actor) => {
    await assertFails(createPing(actor));
    await assertFails(createPing(actor, { driverId: actor }));
  });

  it('need a capture time between MAX_PING_AGE_MS before and MAX_PING_CLOCK_SKEW_MS after the request', async () => {
    await assertSucceeds(createPing('driver', { at: Date.now() - MAX_PING_AGE_MS + LATENCY_MARGIN_MS }));
    await assertFails(createPing('driver', { at: Date.now() - MAX_PING_AGE_MS - 1000 }));
    await assertSucceeds(createPing('driver', { at: Date.now() + MAX_PING_CLOCK_SKEW_MS - 1000 }));
    await assertFails(createPing('driver', { at: Date.now() + MAX_PING_CLOCK_SKEW_MS + LATENCY_MARGIN_MS }));
  });

  it('can be sent again by their driver, but not changed', async () => {
    const ping = encodeFields({ ...PING, at: Date.now() });
    const reference = doc(getFirestoreAs('driver'), 'pings/ping');
    await setDoc(reference, ping);
    await assertSucceeds(setDoc(reference, ping));
    await assertFails(setDoc(reference, { ...ping, lat: 13 }));
  });

  it('can set purgeAt only to PING_RETENTION_MS after the capture time', async () => {
    const at = Date.now();
    await assertSucceeds(createPing('driver', { at, purgeAt: at + PING_RETENTION_MS }));
    await assertFails(createPing('driver', { at, purgeAt: at }));
  });

  it.each([...Object.keys(PING), 'at'])('need %s', (field) =>
    assertFails(createPing('driver', { [field]: undefined })),
  );

  it.each([
    ['rideId', 'otherRide'],
    ['rideId', 7],
    ['riderId', 'stranger'],
    ['lat', 91],
    ['lat', '12.97'],
    ['lng', 181],
    ['heading', -1],
    ['heading', 361],
    ['accuracyM', -1],
    ['accuracyM', '8'],
    ['at', 'now'],
    ['speed', 10],
  ])('cannot set %s to %j', (field, value) => assertFails(createPing('driver', { [field]: value })));
});
