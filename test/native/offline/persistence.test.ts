import AsyncStorage from '@react-native-async-storage/async-storage';

import { selectActiveScreen } from '@/store/selectors/activeScreen';
import storageFormat1 from '@/test/fixtures/storageFormat1.json';
import { mockNotifications, resetDevice } from '@/test/support/native/device';
import { createDriverBackend, DRIVER_ID } from '@/test/support/native/driverBackend';
import { createFakeBackend } from '@/test/support/native/fakeBackend';
import { launchStore } from '@/test/support/native/launchApp';

// The fixture is the storage of a driver who ended a ride offline. Released phones hold this format: never edit it.
const KEY_PREFIX = 'tipahi.v1.';
const STORED_SLICES = Object.fromEntries(
  Object.entries(storageFormat1).map(([key, slice]) => [key.replace(KEY_PREFIX, ''), slice]),
);

const watchNothing = () => () => {};
/** A backend whose Auth and listeners never respond. */
const unresponsiveBackend = {
  ...createFakeBackend(DRIVER_ID).backend,
  watchUid: watchNothing,
  watchDocument: watchNothing,
  watchQuery: watchNothing,
};

async function restoreState() {
  return (await launchStore(unresponsiveBackend, { hasNetwork: false })).getState();
}

function storeSlice(name: string, slice: unknown) {
  return AsyncStorage.setItem(KEY_PREFIX + name, JSON.stringify(slice));
}

beforeEach(async () => {
  await resetDevice();
  for (const [name, slice] of Object.entries(STORED_SLICES)) await storeSlice(name, slice);
});

it('opens format 1 on the same trip before Auth has answered', async () => {
  const state = await restoreState();
  expect(state).toMatchObject(STORED_SLICES);
  expect(selectActiveScreen(state)).toBe('DriverTrip');
});

it('sends the outbox of format 1', async () => {
  const { backend } = createDriverBackend('onRide');
  const store = await launchStore(backend);
  expect(backend.createMessage.mock.calls).toMatchObject([[{ text: 'On my way' }]]);
  expect(backend.callOperation).toHaveBeenCalledWith('endRide', storageFormat1['tipahi.v1.driverTrip'].end);
  expect(backend.callOperation).toHaveBeenLastCalledWith('confirmCashPayment', { rideId: 'ride-1' });
  expect(store.getState().outbox).toEqual([]);
});

it.each(Object.keys(STORED_SLICES))('resets a corrupt %s slice and keeps the others', async (name) => {
  await AsyncStorage.removeItem(KEY_PREFIX + name);
  const initialSlice = (await restoreState())[name];

  for (const json of ['{"truncated":', 'null', '"text"', '[null, 1]']) {
    await AsyncStorage.setItem(KEY_PREFIX + name, json);
    const state = await restoreState();
    expect(state[name]).toEqual(initialSlice);
    expect(state).toMatchObject({ ...STORED_SLICES, [name]: initialSlice });
  }
});

it('keeps the other slices when a read fails', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
  expect((await restoreState()).outbox).toEqual(STORED_SLICES.outbox);
});

it('drops only the invalid snapshots and outbox entries', async () => {
  const { ride, ...otherSnapshots } = storageFormat1['tipahi.v1.snapshots'];
  await storeSlice('snapshots', {
    ...otherSnapshots,
    ride: { ...ride, value: { ...ride.value, status: 'unknown' } },
  });
  await storeSlice('outbox', [
    { id: 'a', kind: 'unknown', payload: {} },
    { id: 'b', kind: 'endRide', payload: {} },
    ...storageFormat1['tipahi.v1.outbox'],
  ]);
  await storeSlice('device', { deviceId: 'device-1', clockOffsetMs: '5' });

  const { snapshots, outbox, device } = await restoreState();
  expect(snapshots).toEqual(otherSnapshots);
  expect(outbox).toEqual(STORED_SLICES.outbox);
  expect(device.clockOffsetMs).toBe(0);
});

it.each([null, 'another-user'])('clears the stored user when Auth reports the uid %s', async (uid) => {
  const watchUid = jest.fn();
  await launchStore({ ...unresponsiveBackend, watchUid }, { hasNetwork: false });
  watchUid.mock.lastCall[0](uid);
  await jest.advanceTimersByTimeAsync(1_000);

  const storedText = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedText).not.toMatch(/driver-1|ride-1|Ravi|Asha|12\.97/);
  expect(storedText).toContain(storageFormat1['tipahi.v1.device'].deviceId);
  expect(mockNotifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
