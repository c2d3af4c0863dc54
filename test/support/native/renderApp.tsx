import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { flushPromises, mockLocation } from '@/test/support/native/device';
import type { FakeBackend } from '@/test/support/native/fakeBackend';
import { launchApp } from '@/test/support/native/launchApp';
import { PICKUP } from '@/test/support/server/places';

export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** An effect that starts a request runs when `act` ends, so each dependent request needs one more. */
export async function settleRequests() {
  for (let index = 0; index < 3; index += 1) await advanceTime(20);
}

export async function renderApp(fake: FakeBackend) {
  AppState.currentState = 'active';
  const Root = launchApp(fake);
  await flushPromises();
  render(<Root />);
  await settleRequests();
}

export async function reportPickupPosition(accuracy = 8) {
  const [, listener] = mockLocation.watchPositionAsync.mock.lastCall!;
  const coords = {
    latitude: PICKUP.lat,
    longitude: PICKUP.lng,
    accuracy,
    altitude: 0,
    altitudeAccuracy: 0,
    heading: 0,
    speed: 0,
  };
  act(() => void listener({ coords, timestamp: Date.now() }));
  await settleRequests();
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settleRequests();
}
