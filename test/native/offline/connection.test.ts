import { getNetworkStateAsync } from 'expo-network';
import { FirebaseError } from 'firebase/app';

import { deviceNetwork } from '@/services/device/network';
import { sendCommand } from '@/store/api/sendCommand';
import { RECONNECT_INTERVAL_MS, SYNC_TIMEOUT_MS } from '@/store/effects/connectionEffects';
import { selectUser } from '@/store/selectors/session';
import { connectivityChanged, selectIsConnected } from '@/store/slices/sessionSlice';
import { changeAppState, flushPromises, resetDevice } from '@/test/support/native/device';
import { createDriverBackend } from '@/test/support/native/driverBackend';
import { launchStore } from '@/test/support/native/launchApp';

jest.mock('expo-network');

async function launchSyncedStore() {
  const backend = {
    ...createDriverBackend('offline').backend,
    reconnect: jest.fn(),
    watchSyncState: jest.fn(),
  };
  const store = await launchStore(backend);
  const reportSyncState = backend.watchSyncState.mock.lastCall[1].next;
  reportSyncState(true);
  return { backend, store, reportSyncState, isConnected: () => selectIsConnected(store.getState()) };
}

beforeEach(resetDevice);

it('ignores a short loss of sync', async () => {
  const { reportSyncState, isConnected } = await launchSyncedStore();
  reportSyncState(false);
  await jest.advanceTimersByTimeAsync(SYNC_TIMEOUT_MS - 1);
  expect(isConnected()).toBe(true);
  reportSyncState(true);
  await jest.advanceTimersByTimeAsync(SYNC_TIMEOUT_MS);
  expect(isConnected()).toBe(true);
});

it('counts an unreachable server as offline, and reconnects until it answers', async () => {
  const { backend, reportSyncState, isConnected } = await launchSyncedStore();
  reportSyncState(false);
  await jest.advanceTimersByTimeAsync(SYNC_TIMEOUT_MS);
  expect(isConnected()).toBe(false);

  await jest.advanceTimersByTimeAsync(2 * RECONNECT_INTERVAL_MS);
  reportSyncState(true);
  expect(isConnected()).toBe(true);
  await jest.advanceTimersByTimeAsync(2 * RECONNECT_INTERVAL_MS);
  expect(backend.reconnect).toHaveBeenCalledTimes(2);
});

it('reconnects at once when the network or the app returns', async () => {
  const { backend, store } = await launchSyncedStore();
  store.dispatch(connectivityChanged(false));
  store.dispatch(connectivityChanged(true));
  expect(backend.reconnect).toHaveBeenCalledTimes(1);
  changeAppState('active');
  expect(backend.reconnect).toHaveBeenCalledTimes(2);
});

it('reads the network state again on a return to the foreground', async () => {
  const listener = jest.fn();
  jest
    .mocked(getNetworkStateAsync)
    .mockResolvedValueOnce({ isConnected: false })
    .mockResolvedValueOnce({ isConnected: true });
  deviceNetwork.watchConnectivity(listener);

  changeAppState('active');
  await flushPromises();

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reconnects after failed requests, once in each interval', async () => {
  const { backend, store } = await launchSyncedStore();
  backend.callOperation.mockRejectedValue(new FirebaseError('unavailable', 'No connection'));
  for (const expectedCount of [1, 2]) {
    await store.dispatch(sendCommand('getServiceStatus', {}));
    await store.dispatch(sendCommand('getServiceStatus', {}));
    expect(backend.reconnect).toHaveBeenCalledTimes(expectedCount);
    await jest.advanceTimersByTimeAsync(RECONNECT_INTERVAL_MS);
  }
});

it('restarts a failed listener on a return to the foreground, without its back-off', async () => {
  const { backend } = createDriverBackend('offline');
  jest.spyOn(backend, 'watchDocument').mockImplementationOnce((_collection, _id, { error }) => {
    error(new FirebaseError('resource-exhausted', 'Quota exceeded'));
    return () => undefined;
  });
  const store = await launchStore(backend);
  expect(selectUser(store.getState())).toBeUndefined();

  changeAppState('active');
  await flushPromises();
  expect(selectUser(store.getState())?.name).toBe('Ravi Kumar');
});
