import { act, screen } from '@testing-library/react-native';
import { Profiler, type ComponentType } from 'react';

import { resetDevice } from '@/test/support/native/device';
import { advanceTime, renderApp, settleRequests } from '@/test/support/native/renderApp';
import { createBackendWithRide } from '@/test/support/native/riderBackend';
import { getPointNearPickup } from '@/test/support/server/places';

const renderedIds = new Set<string>();

/** The Profiler is a sibling, so it reports renders of `Component` itself and not those of its descendants. */
function mockWithProfiler<Props extends { children?: unknown }>(
  Component: ComponentType<Props>,
  id?: string,
) {
  return function ProfiledComponent(props: Props) {
    return (
      <>
        <Profiler id={id ?? String(props.children)} onRender={(renderedId) => renderedIds.add(renderedId)} />
        <Component {...props} />
      </>
    );
  };
}

jest.mock('@/components/ui/Text', () => ({
  ...jest.requireActual('@/components/ui/Text'),
  Text: mockWithProfiler(jest.requireActual('@/components/ui/Text').Text),
}));
jest.mock('@/components/ui/MapScreen', () => ({
  MapScreen: mockWithProfiler(jest.requireActual('@/components/ui/MapScreen').MapScreen, 'screen'),
}));
jest.mock('@/services/device/map', () => ({
  nativeMapComponents: {
    Surface: mockWithProfiler(({ children }: React.PropsWithChildren) => children, 'map'),
    Marker: mockWithProfiler(() => null, 'marker'),
    Polyline: mockWithProfiler(() => null, 'route line'),
  },
}));

/** Returns a function that delivers a ping from `distanceM` north of the pickup. */
async function renderAcceptedRide() {
  const fake = createBackendWithRide({
    status: 'accepted',
    acceptedAt: Date.now(),
    acceptPoint: getPointNearPickup(900),
    driverId: 'driver-1',
    driver: {
      name: 'Ravi Kumar',
      regNumber: 'KA01AB0001',
      makeModel: 'Bajaj RE',
      ratingAvg: 4.8,
      photoId: null,
    },
  });
  const watchQuery = jest.spyOn(fake.backend, 'watchQuery');
  await renderApp(fake);
  const pingCalls = watchQuery.mock.calls.filter(([{ collection }]) => collection === 'pings');
  expect(pingCalls).toHaveLength(1);

  return async (distanceM: number) => {
    const ping = { ...getPointNearPickup(distanceM), heading: 180, at: Date.now() };
    await act(async () => pingCalls[0]![1].next([ping as never]));
    await settleRequests();
  };
}

beforeEach(resetDevice);

it('renders only the marker, its route line and the ETA block for a ping', async () => {
  const sendPing = await renderAcceptedRide();
  await sendPing(880);
  renderedIds.clear();

  await sendPing(830);
  expect([...renderedIds]).toEqual([
    'route line',
    'marker',
    'Your driver is on the way',
    '1.4 km from your pickup',
    '4 min',
  ]);

  // The camera follows when the driver enters another grid cell.
  await sendPing(500);
  expect(renderedIds).toContain('map');
  expect(renderedIds).not.toContain('screen');
});

it('shows the delay notice from 30 s after the last ping until the next one', async () => {
  const sendPing = await renderAcceptedRide();
  await sendPing(880);

  await advanceTime(29_000);
  expect(screen.queryByText('Driver location delayed')).toBeNull();
  await advanceTime(2_000);
  expect(screen.getByText('Driver location delayed')).toBeOnTheScreen();
  expect(screen.queryByTestId('trip-eta')).toBeNull();
  await sendPing(600);
  expect(screen.queryByText('Driver location delayed')).toBeNull();
});

it('gives screen readers the OTP as four digits', async () => {
  await renderAcceptedRide();

  expect(screen.getByTestId('ride-otp')).toHaveAccessibleName('OTP 0 4 2 7');
});
