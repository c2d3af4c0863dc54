import * as Sentry from '@sentry/react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { registerApp } from '@/app/registerApp';
import { getAppEnvironment } from '@/config/environment';
import type { User } from '@/domain/account/user';
import type { AppServices } from '@/services/appServices';
import { createCrashReporter } from '@/services/device/crashReporter';
import { createDeviceConnection, createProductionServices } from '@/services/productionServices';
import { createFakeBackend } from '@/test/support/native/fakeBackend';
import { PICKUP_POINT } from '@/test/support/server/places';

jest.unmock('expo-location');
jest.unmock('expo-notifications');
jest.unmock('expo-task-manager');
jest.useFakeTimers();

const RIDER = {
  id: 'rider',
  name: 'Asha Rao',
  phone: '+919845000001',
  role: 'rider',
  language: 'en',
  activeRideId: null,
  unpaidRideIds: [],
  cancelFeesDue: [],
} satisfies Partial<User>;
const productionServices = createProductionServices(
  createDeviceConnection({ projectId: 'demo-native', apiKey: 'demo-key' }),
);

/** Renders the production services with a fixed position, over a backend that holds only RIDER's profile. */
function renderApp(uid: string | null, overrides: Partial<AppServices> = {}) {
  const fake = createFakeBackend(uid);
  fake.mergeDocument('users', RIDER.id, RIDER);
  fake.backend.callOperation.mockImplementation(() => new Promise(() => {}));
  const backend = { ...productionServices.backend, ...fake.backend };
  const location: AppServices['location'] = {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    watchPosition({ next }) {
      next({ ...PICKUP_POINT, heading: 0, accuracyM: 5, at: Date.now() });
      return () => {};
    },
  };
  const Root = registerApp({ ...productionServices, backend, location, ...overrides });
  render(<Root />);
}

it('opens on sign-in after a fresh install', async () => {
  renderApp(null);

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it('shows a signed-in rider the Google map', async () => {
  renderApp(RIDER.id);

  expect(await screen.findByText('Where to?')).toBeOnTheScreen();
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  await act(async () => {
    for (const view of screen.root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout)) {
      view.props.onLayout({ nativeEvent: { layout }, persist() {} });
    }
  });
  expect(screen.UNSAFE_getByType(MapView).props.provider).toBe('google');
});

it('opens the privacy policy from Account', async () => {
  const openUrl = jest.fn().mockResolvedValue(undefined);
  const privacyPolicyUrl = 'https://tipahi.example/privacy';
  renderApp(RIDER.id, { privacyPolicyUrl, system: { ...productionServices.system, openUrl } });

  fireEvent.press(await screen.findByText('Account'));
  fireEvent.press(await screen.findByText('Privacy policy'));

  expect(openUrl).toHaveBeenCalledWith(privacyPolicyUrl);
});

it('reports a render error, and recovers on retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('the map failed');
  const getMapComponent = jest.fn((): unknown => {
    throw error;
  });
  renderApp(RIDER.id, {
    map: Object.defineProperty({ ...productionServices.map }, 'Surface', { get: getMapComponent }),
  });

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(Sentry.captureException).toHaveBeenCalledWith(error);

  getMapComponent.mockImplementation(() => productionServices.map.Surface);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Where to?')).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('starts Sentry only with a DSN', () => {
  createCrashReporter(null);
  expect(Sentry.init).not.toHaveBeenCalled();

  createCrashReporter('https://key@sentry.example/1');
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ sendDefaultPii: false, maxBreadcrumbs: 0 }),
  );
});

it('refuses to start without the Firebase settings, and names one', () => {
  expect(getAppEnvironment).toThrow(/^FIREBASE_\w+ was not set/);
});
