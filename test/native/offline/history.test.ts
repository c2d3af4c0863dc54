import { PAGE_SIZE } from '@/domain/data/query';
import type { Ride } from '@/domain/ride/ride';
import { MAX_STORED_RIDE_COUNT } from '@/domain/ride/rideHistory';
import { pagesApi } from '@/store/api/pagesApi';
import { selectActiveScreen } from '@/store/selectors/activeScreen';
import { rideOpened } from '@/store/slices/rideFlowSlice';
import { selectStoredRides } from '@/store/slices/rideHistorySlice';
import { resetDevice } from '@/test/support/native/device';
import { createDriverBackend, DRIVER_ID } from '@/test/support/native/driverBackend';
import type { FakeBackend } from '@/test/support/native/fakeBackend';
import { launchStore } from '@/test/support/native/launchApp';

const RIDES = Array.from({ length: MAX_STORED_RIDE_COUNT + 1 }, (_, index) => ({
  id: `past-ride-${index}`,
  riderId: DRIVER_ID,
  status: 'completed',
  vehicleType: 'auto',
  requestedAt: 1_000 - index,
})) as Ride[];

let fake: FakeBackend;

async function listRidesAfterOfflineLaunch() {
  await jest.advanceTimersByTimeAsync(1_000);
  const store = await launchStore({ ...fake.backend, watchQuery: () => () => {} }, { hasNetwork: false });
  return selectStoredRides(store.getState(), DRIVER_ID);
}

beforeEach(async () => {
  await resetDevice();
  fake = createDriverBackend('offline');
  for (const ride of RIDES.slice(0, PAGE_SIZE)) fake.mergeDocument('rides', ride.id, ride);
});

it('stores the first page at sign-in, before Rides is opened', async () => {
  await launchStore(fake.backend);
  expect(await listRidesAfterOfflineLaunch()).toEqual(RIDES.slice(0, PAGE_SIZE));
});

it('stores older pages up to MAX_STORED_RIDE_COUNT', async () => {
  const fetchQuery = jest.fn().mockResolvedValue(RIDES.slice(PAGE_SIZE));
  const store = await launchStore({ ...fake.backend, fetchQuery });
  await store.dispatch(pagesApi.endpoints.getOlderPages.initiate({ collection: 'rides' }));
  expect(await listRidesAfterOfflineLaunch()).toEqual(RIDES.slice(0, MAX_STORED_RIDE_COUNT));
});

it('opens Payment on the stored ride before its listener has answered', async () => {
  const store = await launchStore(fake.backend);
  store.dispatch(rideOpened('past-ride-3'));
  expect(selectActiveScreen(store.getState())).toBe('Payment');
});
