import { act, fireEvent, screen } from '@testing-library/react-native';
import * as KeepAwake from 'expo-keep-awake';
import { FunctionsError } from 'firebase/functions';
import { Platform } from 'react-native';

import { TICK_TIMEOUT_MS } from '@/domain/driver/availability';
import { i18n } from '@/locales';
import {
  createPermission,
  DEVICE_ID,
  mockLocation,
  resetDevice,
  runTicks,
  setForegroundPermission,
} from '@/test/support/native/device';
import { createDriverBackend, DRIVER_ID } from '@/test/support/native/driverBackend';
import { RIDE_ID } from '@/test/support/native/fakeBackend';
import { advanceTime, pressButton, renderApp } from '@/test/support/native/renderApp';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(undefined),
  deactivateKeepAwake: jest.fn().mockResolvedValue(undefined),
}));

const LOCATION_REASON = /Tipahi needs your location to find rides near you/;

async function renderDriverApp(state: Parameters<typeof createDriverBackend>[0]) {
  const fake = createDriverBackend(state);
  await renderApp(fake);
  return fake;
}

beforeEach(resetDevice);

it.each([
  [true, 'Allow location'],
  [false, 'Open settings'],
])(
  'refuses to go online when the permission is denied and canAskAgain is %s',
  async (canAskAgain, action) => {
    setForegroundPermission(createPermission('denied', canAskAgain));
    const { backend } = await renderDriverApp('offline');

    await pressButton('Go online');

    expect(screen.getByText(LOCATION_REASON)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
    expect(backend.callOperation).not.toHaveBeenCalledWith('setDriverOnline', expect.anything());
  },
);

it('refuses to go online with approximate location only', async () => {
  setForegroundPermission({
    ...createPermission('granted'),
    [Platform.OS]: { accuracy: Platform.OS === 'android' ? 'coarse' : 'reduced' },
  });
  const { backend } = await renderDriverApp('offline');

  await pressButton('Go online');

  expect(screen.getByText(/Turn on Precise location/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(backend.callOperation).not.toHaveBeenCalledWith('setDriverOnline', expect.anything());
});

it('discloses background location before its prompt, and goes online although it is denied', async () => {
  mockLocation.getBackgroundPermissionsAsync.mockResolvedValue(createPermission('undetermined'));
  mockLocation.requestBackgroundPermissionsAsync.mockResolvedValue(createPermission('denied'));
  const { backend, mergeDocument, notifyListeners } = await renderDriverApp('offline');

  await pressButton('Go online');
  expect(screen.getByText(/even when the app is closed or not in use/)).toBeOnTheScreen();
  expect(mockLocation.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();

  await pressButton('Continue');
  expect(mockLocation.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(backend.callOperation).toHaveBeenCalledWith('setDriverOnline', {
    online: true,
    deviceId: DEVICE_ID,
  });

  mergeDocument('driverProfiles', DRIVER_ID, { online: true });
  act(notifyListeners);
  await advanceTime();
  expect(mockLocation.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryAllByText('Keep Tipahi running')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

it('tells the driver when updates stop, and restarts them', async () => {
  await renderDriverApp('onRide');

  await advanceTime(TICK_TIMEOUT_MS);
  expect(screen.getByText(/Location updates stopped/)).toBeOnTheScreen();
  expect(mockLocation.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);

  await act(() => runTicks(1));
  expect(screen.queryByText(/Location updates stopped/)).not.toBeOnTheScreen();
});

it('asks for a permission that is revoked during a ride, and restarts updates once it is granted', async () => {
  await renderDriverApp('onRide');

  setForegroundPermission(createPermission('denied'));
  await advanceTime(TICK_TIMEOUT_MS);
  expect(screen.getByText(LOCATION_REASON)).toBeOnTheScreen();
  expect(mockLocation.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);

  setForegroundPermission(createPermission('granted'));
  await pressButton('Allow location');
  expect(screen.queryByText(LOCATION_REASON)).not.toBeOnTheScreen();
  expect(mockLocation.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
});

it('returns to the trip with a toast when End ride is refused', async () => {
  const { backend } = await renderDriverApp('onRide');
  backend.callOperation.mockRejectedValue(new FunctionsError('permission-denied', '', { code: 'forbidden' }));

  const activationEvent = Platform.OS === 'ios' ? 'accessibilityTap' : 'accessibilityAction';
  fireEvent(screen.getByRole('button', { name: /End ride/ }), activationEvent);
  await advanceTime();

  expect(screen.getByText('Your account cannot do this.')).toBeOnTheScreen();
  expect(screen.getByText('Go to drop')).toBeOnTheScreen();
});

it('shows at once whether to collect cash', async () => {
  const { mergeDocument, notifyListeners } = await renderDriverApp('onRide');

  mergeDocument('rides', RIDE_ID, { status: 'completed', amountDue: 3600, paymentMethod: 'upi' });
  act(notifyListeners);
  expect(screen.getByText('Do not collect cash')).toBeOnTheScreen();

  mergeDocument('rides', RIDE_ID, { paymentMethod: 'cash' });
  act(notifyListeners);
  expect(screen.getByText('Collect cash')).toBeOnTheScreen();
});

it('stays on Drive with a toast when the permission request fails', async () => {
  await renderDriverApp('offline');
  mockLocation.requestForegroundPermissionsAsync.mockRejectedValue(new Error('no activity'));
  await pressButton('Go online');

  expect(screen.getByTestId('toast')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Go online' })).toBeEnabled();
});

it('stays signed in when sign-out is cancelled while the driver is being set offline', async () => {
  const { backend } = await renderDriverApp('online');
  if (Platform.OS === 'android') await pressButton(i18n.t('driver.battery.dismiss'));
  fireEvent.press(screen.getByText('Account'));
  await advanceTime();
  backend.callOperation.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5_000, {})));

  await pressButton('Sign out');
  await pressButton('Sign out');
  await pressButton('Cancel');
  await advanceTime(5_000);
  expect(backend.signOut).not.toHaveBeenCalled();

  await pressButton('Sign out');
  await pressButton('Sign out');
  await advanceTime(5_000);
  expect(backend.signOut).toHaveBeenCalledTimes(1);
});

it('ignores the failure of an OTP that the driver has since edited', async () => {
  const { backend, mergeDocument, notifyListeners } = await renderDriverApp('onRide');
  mergeDocument('rides', RIDE_ID, { status: 'arrived', otpFailureCount: 0 });
  act(notifyListeners);
  const error = new FunctionsError('unavailable');
  backend.callOperation.mockImplementation(
    () => new Promise((_resolve, reject) => setTimeout(reject, 50, error)),
  );
  const input = screen.getByLabelText(i18n.t('driverTrip.otp.label'));

  fireEvent.changeText(input, '0427');
  fireEvent.changeText(input, '042');
  await advanceTime();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();

  fireEvent.changeText(input, '0428');
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
