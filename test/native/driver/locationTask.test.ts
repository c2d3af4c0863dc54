import { FirebaseError } from 'firebase/app';
import { AppState, Vibration } from 'react-native';

import type { NewPing } from '@/domain/ride/ping';
import {
  DEVICE_ID,
  flushPromises,
  mockLocation,
  mockNotifications,
  resetDevice,
  runTicks,
} from '@/test/support/native/device';
import { createDriverBackend, DRIVER_ID } from '@/test/support/native/driverBackend';
import { RIDE_ID, type FakeBackend } from '@/test/support/native/fakeBackend';
import { launchApp } from '@/test/support/native/launchApp';
import { PICKUP_POINT } from '@/test/support/server/places';

async function launchHeadless(fake: FakeBackend) {
  launchApp(fake);
  await flushPromises();
  return fake;
}

function getPingTimes(createPings: jest.Mock, startTime: number) {
  return createPings.mock.calls.flatMap(([pings]: [NewPing[]]) => pings.map(({ at }) => at - startTime));
}

function cancelRideAsRider(mergeDocument: FakeBackend['mergeDocument']) {
  mergeDocument('rides', RIDE_ID, { status: 'cancelled', cancelledBy: 'rider', endedAt: Date.now() });
  mergeDocument('notifications', 'cancellation', {
    userId: DRIVER_ID,
    messageKey: 'cancelledByRider',
    messageParams: {},
    rideId: RIDE_ID,
    read: false,
    createdAt: Date.now(),
  });
}

function listCancellationAlerts() {
  const { calls } = mockNotifications.scheduleNotificationAsync.mock;
  return calls.filter(([{ identifier }]) => identifier === 'cancellation');
}

beforeEach(resetDevice);

describe('the location task, with nothing rendered and no timer firing', () => {
  it('leaves out an invalid iOS fix, for which the rules would refuse a whole batch of pings', async () => {
    const { backend } = await launchHeadless(createDriverBackend('onRide'));
    await runTicks(4, -1);
    expect(backend.createPings).not.toHaveBeenCalled();
    await runTicks(1);
    expect(backend.createPings).toHaveBeenCalledTimes(1);
  });

  it('uploads an idle, stationary driver at least every 15 s', async () => {
    const { backend } = await launchHeadless(createDriverBackend('online'));
    expect(mockLocation.startLocationUpdatesAsync.mock.calls).toMatchObject([
      [expect.any(String), { distanceInterval: 0, pausesUpdatesAutomatically: false, foregroundService: {} }],
    ]);

    await runTicks(16);

    const expectedCall = [DRIVER_ID, PICKUP_POINT, DEVICE_ID];
    expect(backend.updateDriverPosition.mock.calls).toMatchObject([expectedCall, expectedCall, expectedCall]);
    expect(backend.createPings).not.toHaveBeenCalled();
  });

  it('uploads a ping every 4 s on a ride, in server time', async () => {
    const fake = createDriverBackend('onRide');
    fake.backend.callOperation.mockImplementation(async () => ({ serverTime: Date.now() - 600_000 }));
    const serverStartTime = Date.now() - 600_000;
    await launchHeadless(fake);

    await runTicks(6);

    expect(getPingTimes(fake.backend.createPings, serverStartTime)).toEqual([2_000, 6_000, 10_000]);
    expect(fake.backend.createPings.mock.lastCall).toMatchObject([
      [
        {
          ...PICKUP_POINT,
          rideId: RIDE_ID,
          driverId: DRIVER_ID,
          riderId: 'rider-1',
          heading: 0,
          accuracyM: 8,
        },
      ],
    ]);
  });

  it('pauses the idle position upload on a ride, and resumes it on the first tick after the ride', async () => {
    const { backend, mergeDocument, notifyListeners } = await launchHeadless(createDriverBackend('onRide'));
    await runTicks(30);
    expect(backend.updateDriverPosition).toHaveBeenCalledTimes(1);

    mergeDocument('rides', RIDE_ID, { status: 'cancelled', endedAt: Date.now() });
    notifyListeners();
    await runTicks(1);

    expect(backend.updateDriverPosition).toHaveBeenCalledTimes(2);
  });

  it("measures the clock offset again when the phone's clock is changed", async () => {
    const startTime = Date.now();
    const { backend } = await launchHeadless(createDriverBackend('onRide'));
    await runTicks(2);

    jest.setSystemTime(Date.now() + 600_000);
    backend.callOperation.mockImplementation(async () => ({ serverTime: Date.now() - 600_000 }));
    await runTicks(2);

    expect(getPingTimes(backend.createPings, startTime).at(-1)).toBe(8_000);
  });

  it('sends the pings of a killed app when the task relaunches it', async () => {
    const { backend } = await launchHeadless(createDriverBackend('onRide'));
    // The ride was accepted in the foreground, where the timer that stores its snapshot runs.
    await jest.advanceTimersByTimeAsync(1_000);
    const startTime = Date.now();
    backend.createPings.mockRejectedValue(new FirebaseError('unavailable', 'No connection'));
    await runTicks(4);

    const relaunched = createDriverBackend('onRide');
    relaunched.backend.watchDocument = () => () => {};
    launchApp(relaunched);
    await runTicks(1);

    expect(getPingTimes(relaunched.backend.createPings, startTime)).toEqual([2_000, 6_000, 10_000]);
  });

  it('alerts once to an offer that the listener has not delivered', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate');
    const { mergeDocument } = await launchHeadless(createDriverBackend('online'));
    await runTicks(1);
    mergeDocument('driverProfiles', DRIVER_ID, { activeOfferId: 'offer-1' });
    mergeDocument('offers', 'offer-1', {
      response: 'pending',
      estFare: 10_500,
      pickupDistanceM: 800,
      pickupLocality: 'Ulsoor',
      dropLocality: 'Domlur',
      expiresAt: Date.now() + 15_000,
    });

    await runTicks(2);
    expect(mockNotifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
      {
        content: {
          title: 'New ride for ₹105',
          body: 'Ulsoor to Domlur. Pickup is 800 m away.',
          sound: 'offer.wav',
        },
      },
    ]);

    await runTicks(4);
    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  it('alerts to a cancellation that the listeners have not delivered, and stops its pings', async () => {
    const { backend, mergeDocument } = await launchHeadless(createDriverBackend('onRide'));
    await runTicks(1);
    cancelRideAsRider(mergeDocument);
    backend.createPings.mockRejectedValue(new FirebaseError('permission-denied', 'Denied'));

    await runTicks(2);
    expect(listCancellationAlerts()).toHaveLength(1);

    await runTicks(4);
    expect(backend.createPings).toHaveBeenCalledTimes(2);
  });

  it('alerts to a cancellation from while the app was killed, when the task relaunches it', async () => {
    await launchHeadless(createDriverBackend('onRide'));
    await jest.advanceTimersByTimeAsync(1_000);

    const relaunched = createDriverBackend('onRide');
    cancelRideAsRider(relaunched.mergeDocument);
    await launchHeadless(relaunched);

    expect(listCancellationAlerts()).toHaveLength(1);
  });

  it('checks for an offer with one read every 4 s, in the background only', async () => {
    const fake = createDriverBackend('online');
    const fetchDocument = jest.spyOn(fake.backend, 'fetchDocument');
    await launchHeadless(fake);

    await runTicks(6);
    AppState.currentState = 'active';
    await runTicks(6);

    expect(fetchDocument).toHaveBeenCalledTimes(3);
  });

  it('stops, and cancels its stopped alert, once another phone is online', async () => {
    const { mergeDocument } = await launchHeadless(createDriverBackend('online'));
    await runTicks(2);
    const [stoppedAlert] = mockNotifications.scheduleNotificationAsync.mock.lastCall!;
    expect(stoppedAlert.content.title).toBe('Your location stopped updating');

    mergeDocument('driverProfiles', DRIVER_ID, { activeDeviceId: 'device-2' });
    await runTicks(1);

    expect(mockLocation.stopLocationUpdatesAsync).toHaveBeenCalled();
    expect(mockNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(stoppedAlert.identifier);
  });

  it('unregisters itself without uploading when the driver is offline', async () => {
    const { backend } = await launchHeadless(createDriverBackend('offline'));

    await runTicks(1);

    expect(backend.updateDriverPosition).not.toHaveBeenCalled();
    expect(mockLocation.stopLocationUpdatesAsync).toHaveBeenCalled();
  });
});
