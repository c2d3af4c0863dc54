import * as Sentry from '@sentry/react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { registerApp } from '@/app/registerApp';
import { getAppEnvironment } from '@/config/environment';
import type { AppServices } from '@/services/appServices';
import { createCrashReporter } from '@/services/device/crashReporter';
import { createDeviceConnection, createProductionServices } from '@/services/productionServices';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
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
};
const productionServices = createProductionServices(
  createDeviceConnection({ projectId: 'demo-native', apiKey: 'demo-key' }),
);

/** Renders the production services over a backend that makes no request and knows only RIDER's profile. */
function renderApp(uid: string | null, overrides: Partial<AppServices> = {}) {
  function reportLater(listener, value) {
    const timer = setTimeout(() => listener(value));
    return () => clearTimeout(timer);
  }
  const pendingMethods = Object.keys(productionServices.backend).map((name) => [
    name,
    () => new Promise(() => {}),
  ]);
  const backend = {
    ...Object.fromEntries(pendingMethods),
    watchUid: (listener) => reportLater(listener, uid),
    watchDocument: (collection, _id, { next }) => reportLater(next, collection === 'users' ? RIDER : null),
    watchQuery: (_spec, { next }) => reportLater(next, []),
  };
  const Root = registerApp({ ...productionServices, backend, ...overrides });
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
