import { configureStore } from '@reduxjs/toolkit';
import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import type { AppServices } from '@/services/appServices';
import { baseApi } from '@/store/api/baseApi';
import { ATTEMPT_TIMEOUT_MS, flushOutbox, MAX_UNEXPECTED_ERROR_COUNT } from '@/store/outbox/flushOutbox';
import { rootReducer } from '@/store/rootReducer';
import {
  MAX_PING_BATCH_SIZE,
  outboxEntryQueued,
  selectHasQueuedRideCommand,
  type OutboxItem,
} from '@/store/slices/outboxSlice';
import { uidChanged } from '@/store/slices/sessionSlice';

const RIDE_ID = 'ride-1';
const END_RIDE: OutboxItem = {
  kind: 'endRide',
  payload: { rideId: RIDE_ID, endedAt: 9_000, position: null },
};
const CONFIRM_CASH: OutboxItem = { kind: 'confirmCashPayment', payload: { rideId: RIDE_ID } };
const NETWORK_ERROR = new FirebaseError('unavailable', 'No connection');

function createPingItem(at: number): OutboxItem {
  const position = { lat: 12.97, lng: 77.59, heading: 0, accuracyM: 5, at };
  return {
    kind: 'pings',
    payload: [{ ...position, rideId: RIDE_ID, driverId: 'driver-1', riderId: 'rider-1' }],
  };
}

function createOutbox(...items: OutboxItem[]) {
  const backend = {
    createPings: jest.fn(async (_pings: { at: number }[]) => {}),
    callOperation: jest.fn(async (_operation: string, _input: unknown) => ({ serverTime: Date.now() })),
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: { backend } as unknown as AppServices } }).concat(
        baseApi.middleware,
      ),
  });
  store.dispatch(uidChanged('driver-1'));
  for (const item of items) store.dispatch(outboxEntryQueued(item));

  return {
    backend,
    store,
    flushEntries: () => store.dispatch(flushOutbox()),
    getSentBatches: () => backend.createPings.mock.calls.map(([pings]) => pings.map(({ at }) => at)),
    /** Returns the function that completes the next ping request. */
    deferNextPingRequest() {
      let resolveRequest = () => {};
      backend.createPings.mockReturnValueOnce(new Promise((resolve) => (resolveRequest = resolve)));
      return resolveRequest;
    },
  };
}

beforeEach(() => void jest.useFakeTimers());

it('holds every later entry while the first fails, then sends all in order', async () => {
  const { backend, store, flushEntries } = createOutbox(createPingItem(1), END_RIDE, CONFIRM_CASH);
  backend.createPings.mockRejectedValueOnce(NETWORK_ERROR);

  await flushEntries();
  expect(backend.callOperation).not.toHaveBeenCalled();
  expect(selectHasQueuedRideCommand(store.getState())).toBe(true);

  await flushEntries();
  expect(backend.callOperation.mock.calls).toEqual([
    ['endRide', END_RIDE.payload],
    ['confirmCashPayment', CONFIRM_CASH.payload],
  ]);
  expect(selectHasQueuedRideCommand(store.getState())).toBe(false);
});

it('merges waiting pings into bounded batches', async () => {
  const times = Array.from({ length: MAX_PING_BATCH_SIZE + 4 }, (_, index) => index);
  const { flushEntries, getSentBatches } = createOutbox(...times.map(createPingItem));

  await flushEntries();

  expect(getSentBatches().map(({ length }) => length)).toEqual([1, MAX_PING_BATCH_SIZE, 3]);
  expect(getSentBatches().flat()).toEqual(times);
});

it('sends a ping that is queued during a request once, after that request', async () => {
  const { store, flushEntries, getSentBatches, deferNextPingRequest } = createOutbox(createPingItem(1));
  const resolveRequest = deferNextPingRequest();
  const firstFlush = flushEntries();

  store.dispatch(outboxEntryQueued(createPingItem(2)));
  await flushEntries();
  expect(getSentBatches()).toEqual([[1]]);

  resolveRequest();
  await firstFlush;
  expect(getSentBatches()).toEqual([[1], [2]]);
});

it('replaces a request that exceeds the attempt timeout, and ignores its late result', async () => {
  const { backend, store, flushEntries, deferNextPingRequest } = createOutbox(createPingItem(1), END_RIDE);
  const resolveRequest = deferNextPingRequest();
  const firstFlush = flushEntries();

  jest.setSystemTime(Date.now() + ATTEMPT_TIMEOUT_MS);
  await flushEntries();
  expect(store.getState().outbox).toEqual([]);

  resolveRequest();
  await firstFlush;
  expect(backend.callOperation).toHaveBeenCalledTimes(1);
});

it('drops refused pings and continues', async () => {
  const { backend, store, flushEntries } = createOutbox(createPingItem(1), END_RIDE);
  backend.createPings.mockRejectedValue(new FirebaseError('permission-denied', 'Denied'));

  await flushEntries();

  expect(backend.callOperation).toHaveBeenCalledWith('endRide', END_RIDE.payload);
  expect(store.getState().outbox).toEqual([]);
});

it('reopens the trip when End ride is refused', async () => {
  const { backend, store, flushEntries } = createOutbox(END_RIDE);
  backend.callOperation.mockRejectedValue(
    new FunctionsError('invalid-argument', '', { code: 'invalid_input' }),
  );
  expect(store.getState().driverTrip.end).toEqual(END_RIDE.payload);

  await flushEntries();

  expect(store.getState()).toMatchObject({ outbox: [], driverTrip: { end: null } });
});

it.each([
  ['keeps', 'network', NETWORK_ERROR, 1],
  ['drops', 'unexpected', new TypeError('payload is malformed'), 0],
])('%s an entry after repeated %s errors', async (_verb, _code, error, expectedEntryCount) => {
  const { backend, store, flushEntries } = createOutbox(END_RIDE);
  backend.callOperation.mockRejectedValue(error);

  for (let index = 0; index <= MAX_UNEXPECTED_ERROR_COUNT; index += 1) await flushEntries();

  expect(store.getState().outbox).toHaveLength(expectedEntryCount);
});

it("never sends one user's entries as another user", async () => {
  const { backend, store, flushEntries, deferNextPingRequest } = createOutbox(createPingItem(1), END_RIDE);
  const resolveRequest = deferNextPingRequest();
  const flush = flushEntries();

  store.dispatch(uidChanged('driver-2'));
  resolveRequest();
  await flush;

  expect(backend.callOperation).not.toHaveBeenCalled();
});
