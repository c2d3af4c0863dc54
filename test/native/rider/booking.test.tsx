import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { resetDevice } from '@/test/support/native/device';
import { listInputs, RIDE_ID } from '@/test/support/native/fakeBackend';
import {
  advanceTime,
  pressButton,
  renderApp,
  reportPickupPosition,
  settleRequests,
} from '@/test/support/native/renderApp';
import { createBackendWithRide, createRiderBackend, RIDER_ID } from '@/test/support/native/riderBackend';
import { DROP } from '@/test/support/server/places';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

const typeQuery = (text: string) => fireEvent.changeText(screen.getByLabelText('Search for a drop'), text);

beforeEach(resetDevice);

it('searches from 3 characters after 300 ms, and ignores a stale response', async () => {
  const responders = new Map<string, () => void>();
  const fake = createRiderBackend({
    searchPlaces: ({ query }) =>
      new Promise((resolve) =>
        responders.set(query, () =>
          resolve({ places: [{ ...DROP, label: `Result for ${query}` }], credits: [] }),
        ),
      ),
  });
  await renderApp(fake);
  await pressButton('Where to?');

  typeQuery(' in ');
  await advanceTime(1000);
  typeQuery('ind');
  await advanceTime(299);
  expect(listInputs(fake, 'searchPlaces')).toEqual([]);
  await advanceTime(1);
  typeQuery('indira');
  await advanceTime(300);
  expect(listInputs(fake, 'searchPlaces')).toMatchObject([{ query: 'ind' }, { query: 'indira' }]);

  for (const query of ['indira', 'ind']) {
    responders.get(query)!();
    await settleRequests();
    expect(screen.getByTestId('place-suggestions')).toHaveTextContent(/Result for indira$/);
  }
});

it('asks for a typed pickup after 10 s without a position, until one arrives', async () => {
  await renderApp(createRiderBackend());
  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

  await advanceTime(10_000);
  expect(screen.getByText(/Turn on your phone’s location/)).toBeOnTheScreen();

  await reportPickupPosition();
  expect(screen.getByText('Near MG Road')).toBeOnTheScreen();
  expect(screen.queryByTestId('location-banner')).toBeNull();
});

it('does not take an approximate position as the pickup', async () => {
  await renderApp(createRiderBackend());

  await reportPickupPosition(2000);
  expect(screen.getByText(/Turn on Precise location/)).toBeOnTheScreen();
  expect(screen.getByText('Type your pickup')).toBeOnTheScreen();

  await reportPickupPosition();
  expect(screen.getByText('Near MG Road')).toBeOnTheScreen();
  expect(screen.queryByTestId('location-banner')).toBeNull();
});

it('offers cash only, with no top-up, when no payment gateway is configured', async () => {
  await renderApp(createRiderBackend({ getServiceStatus: () => ({ isPaymentAvailable: false }) }));
  await reportPickupPosition();
  await pressButton('Ride to Work');

  expect(screen.getByRole('radio', { name: 'UPI', disabled: true })).toHaveTextContent(/Unavailable/);
  expect(screen.getByRole('radio', { name: /Cash/ })).toBeChecked();
  expect(screen.queryByText('Add money')).toBeNull();
  expect(screen.getByRole('button', { name: 'Book Auto · ₹105' })).toBeEnabled();
});

it.each([
  [29, 'fare-select'],
  [31, 'rider-home'],
])('opens, %d min after being killed on Fare select, on %s', async (minutes, expectedTestId) => {
  await renderApp(createRiderBackend());
  await reportPickupPosition();
  await pressButton('Ride to Work');
  await advanceTime(500);
  screen.unmount();
  jest.clearAllTimers();
  jest.setSystemTime(Date.now() + minutes * 60_000);

  await renderApp(createRiderBackend());
  expect(screen.getByTestId(expectedTestId)).toBeOnTheScreen();
});

it('triggers the matching step 2 s after an offer should have expired', async () => {
  const fake = createBackendWithRide({ offerExpiresAt: Date.now() + 15_000 });
  await renderApp(fake);

  await advanceTime(16_000);
  expect(listInputs(fake, 'advanceSearch')).toEqual([]);
  await advanceTime(1_500);
  expect(listInputs(fake, 'advanceSearch')).toEqual([{ rideId: RIDE_ID }]);
});

it('returns to Home from an outcome, on Android by the back button', async () => {
  const fake = createBackendWithRide();
  await renderApp(fake);
  fake.mergeDocument('rides', RIDE_ID, { status: 'no_driver' });
  fake.mergeDocument('users', RIDER_ID, { activeRideId: null });
  await act(async () => fake.notifyListeners());
  expect(screen.getByText('No drivers nearby, try again')).toBeOnTheScreen();

  if (Platform.OS === 'android')
    await act(async () => addBackListener.mock.lastCall![1]({ type: 'hardwareBackPress', timeStamp: 0 }));
  else await pressButton('Close');
  await settleRequests();
  expect(screen.getByTestId('rider-home')).toBeOnTheScreen();
});
