import { act, render, screen } from '@testing-library/react-native';
import type { Notification, NotificationResponse } from 'expo-notifications';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { AppNotification } from '@/domain/notification/notification';
import { MAX_PUSH_AGE_MS } from '@/domain/notification/pushMessage';
import { OFFER_NOTIFICATION_ID } from '@/services/device/offerAlert';
import {
  changeAppState,
  createPermission,
  flushPromises,
  mockNotifications,
  resetDevice,
} from '@/test/support/native/device';
import { createDriverBackend, DRIVER_ID } from '@/test/support/native/driverBackend';
import { RIDE_ID, type FakeBackend } from '@/test/support/native/fakeBackend';
import { launchApp, launchStore } from '@/test/support/native/launchApp';

jest.mock('expo-splash-screen');

let fake: FakeBackend;

async function addNotification(id: string, fields: Partial<AppNotification> = {}) {
  fake.mergeDocument('notifications', id, {
    userId: DRIVER_ID,
    kind: 'ride',
    messageKey: 'driverArrived',
    messageParams: { regNumber: 'KA01AB1234', amount: 50_000 },
    rideId: RIDE_ID,
    read: false,
    createdAt: Date.now(),
    ...fields,
  });
  fake.notifyListeners();
  await flushPromises();
}

function listDisplayedContent() {
  return mockNotifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content);
}

/** Starts the app again, as a tap on the last displayed notification does after a kill. */
async function relaunchFromNotification() {
  const [request] = mockNotifications.scheduleNotificationAsync.mock.lastCall!;
  mockNotifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request },
  } as NotificationResponse);
  AppState.currentState = 'active';
  const Root = launchApp(fake);
  render(<Root />);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await act(flushPromises);
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
}

beforeEach(async () => {
  await resetDevice();
  fake = createDriverBackend('offline');
});

it('creates the channel and asks a driver for the permission once, in the foreground', async () => {
  mockNotifications.getPermissionsAsync.mockResolvedValue(createPermission('undetermined'));
  mockNotifications.requestPermissionsAsync.mockResolvedValue(createPermission('denied'));
  await launchStore(fake.backend);
  expect(mockNotifications.requestPermissionsAsync).not.toHaveBeenCalled();

  for (const state of ['active', 'background', 'active'] as const) changeAppState(state);
  await flushPromises();
  expect(mockNotifications.setNotificationChannelAsync).toHaveBeenCalledTimes(1);
  expect(mockNotifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('displays and acknowledges a new notification once, and replays no old one', async () => {
  await addNotification('before-launch');
  await launchStore(fake.backend);
  await addNotification('new');
  await addNotification('late', { createdAt: Date.now() - MAX_PUSH_AGE_MS - 1 });

  expect(listDisplayedContent()).toMatchObject([
    { title: 'Your driver is here', data: { payload: { id: 'new' } } },
  ]);
  expect(fake.backend.acknowledgeNotifications.mock.calls).toEqual([[['new']]]);
});

it('without the permission, acknowledges a notification only when the app is opened', async () => {
  mockNotifications.getPermissionsAsync.mockResolvedValue(createPermission('denied', false));
  await launchStore(fake.backend);
  await addNotification('new');
  expect(listDisplayedContent()).toEqual([]);
  expect(fake.backend.acknowledgeNotifications).not.toHaveBeenCalled();

  changeAppState('active');
  expect(fake.backend.acknowledgeNotifications.mock.calls).toEqual([[['new']]]);
});

it('without the permission, presents an offer in the foreground as sound only', async () => {
  mockNotifications.getPermissionsAsync.mockResolvedValue(createPermission('denied', false));
  await launchStore(fake.backend);
  const [handler] = mockNotifications.setNotificationHandler.mock.lastCall!;

  const notification = { request: { identifier: OFFER_NOTIFICATION_ID } } as Notification;
  expect(await handler!.handleNotification(notification)).toMatchObject({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: true,
  });
});

it('opens the wallet from a cold start, and marks the notification as read', async () => {
  await launchStore(fake.backend);
  await addNotification('top-up', { messageKey: 'topUpSucceeded', rideId: null });
  await relaunchFromNotification();

  expect(await screen.findByTestId('wallet-screen')).toBeOnTheScreen();
  expect(fake.backend.markNotificationsRead.mock.calls).toEqual([[['top-up']]]);
  expect(mockNotifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('displays a quick reply in translation, once, and opens its chat from a cold start', async () => {
  fake = createDriverBackend('onRide');
  const driver = {
    name: 'Ravi Kumar',
    regNumber: 'KA01AB0001',
    makeModel: 'Bajaj RE',
    ratingAvg: null,
    photoId: null,
  };
  fake.mergeDocument('rides', RIDE_ID, { driver });
  await launchStore(fake.backend);
  fake.mergeDocument('messages', 'message-1', {
    rideId: RIDE_ID,
    senderId: 'rider-1',
    text: 'आप कहाँ हैं?',
    quickReplyKey: 'whereAreYou',
    sentAt: Date.now(),
  });
  fake.notifyListeners();
  fake.notifyListeners();
  await flushPromises();
  expect(listDisplayedContent()).toMatchObject([{ title: 'Asha', body: 'Where are you?' }]);

  await relaunchFromNotification();
  expect(await screen.findByTestId('message-text')).toHaveTextContent('Where are you?');
});
