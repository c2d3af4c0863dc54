import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deviceSystem } from '@/services/device/system';
import { mockLocation, resetDevice, runTicks } from '@/test/support/native/device';
import { listInputs } from '@/test/support/native/fakeBackend';
import {
  advanceTime,
  pressButton,
  renderApp,
  reportPickupPosition,
  settleRequests,
} from '@/test/support/native/renderApp';
import { createBackendWithRide, createRiderBackend, RIDER_ID } from '@/test/support/native/riderBackend';
import { PICKUP } from '@/test/support/server/places';

const DRIVER = {
  name: 'Ravi',
  regNumber: 'KA01AB0001',
  makeModel: 'Bajaj RE',
  ratingAvg: null,
  photoId: null,
};

beforeEach(resetDevice);

it('opens the composer once when the alert is unconfirmed, and retries with one alertId', async () => {
  const openUrl = jest.spyOn(deviceSystem, 'openUrl').mockResolvedValue();
  const fake = createBackendWithRide({
    status: 'started',
    startedAt: Date.now(),
    driverId: 'driver-1',
    driver: DRIVER,
  });
  fake.mergeDocument('emergencyContacts', 'contact', {
    userId: RIDER_ID,
    slot: 1,
    name: 'Amma',
    phone: '+919731100001',
  });
  await renderApp(fake);
  fake.backend.callOperation.mockImplementation(() => new Promise(() => {}));
  await pressButton('SOS, get help');
  await reportPickupPosition();

  fireEvent(screen.getByRole('button', { name: /Send SOS/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await settleRequests();
  expect(openUrl).not.toHaveBeenCalled();
  await advanceTime(12_000);

  expect(openUrl).toHaveBeenCalledTimes(1);
  const url = decodeURIComponent(openUrl.mock.lastCall![0]);
  expect(url).toContain(`sms:+919731100001${Platform.OS === 'ios' ? '&' : '?'}body=SOS`);
  expect(url).toContain(`${PICKUP.lat},${PICKUP.lng}`);
  const alertIds = listInputs(fake, 'raiseAlert').map(({ alertId }) => alertId);
  expect(alertIds).toEqual([alertIds[0], alertIds[0], alertIds[0]]);
});

it('sends a rider’s position from the location task until the server reports no active alert', async () => {
  let hasActiveAlert = true;
  const fake = createRiderBackend({ updateAlertPosition: () => ({ hasActiveAlert }) });
  fake.mergeDocument('sosAlerts', 'alert', {
    userId: RIDER_ID,
    rideId: 'ended',
    endedAt: null,
    position: null,
    contacts: [],
  });
  await renderApp(fake);
  expect(mockLocation.startLocationUpdatesAsync.mock.lastCall![1]).toMatchObject({
    foregroundService: { notificationTitle: 'Sharing your live location' },
  });

  await act(() => runTicks(10));
  expect(listInputs(fake, 'updateAlertPosition')).toHaveLength(2);
  expect(fake.backend.updateDriverPosition).not.toHaveBeenCalled();
  expect(mockLocation.stopLocationUpdatesAsync).not.toHaveBeenCalled();

  hasActiveAlert = false;
  await act(() => runTicks(1));
  expect(mockLocation.stopLocationUpdatesAsync).toHaveBeenCalled();
  expect(screen.queryByTestId('sos-strip')).toBeNull();
});
