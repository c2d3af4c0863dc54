import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { i18n } from '@/locales';
import { MESSAGES } from '@/locales/messages';
import { languageChosen } from '@/store/slices/deviceSlice';
import {
  changeAppState,
  DEVICE_ID,
  flushPromises,
  mockLocation,
  mockNotifications,
  resetDevice,
  runTicks,
} from '@/test/support/native/device';
import { createDriverBackend, DRIVER_ID } from '@/test/support/native/driverBackend';
import { createFakeBackend } from '@/test/support/native/fakeBackend';
import { launchApp, launchStore } from '@/test/support/native/launchApp';

const { hi, kn } = MESSAGES;

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setSystemLanguages(...languageCodes: string[]) {
  (getLocales as jest.Mock).mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
}

function getServiceNoticeTitle() {
  return mockLocation.startLocationUpdatesAsync.mock.lastCall?.[1]?.foregroundService?.notificationTitle;
}

beforeEach(async () => {
  await resetDevice();
  setSystemLanguages('en');
});

it.each([
  [['ta', 'kn', 'en'], 'kn'],
  [['en', 'hi'], 'en'],
  [['ta'], 'en'],
])('starts a phone that prefers %j in %s', async (languageCodes, expectedLanguage) => {
  setSystemLanguages(...languageCodes);
  await launchStore(createFakeBackend(null).backend);
  expect(i18n.language).toBe(expectedLanguage);
});

it("keeps a chosen language until the system's language changes", async () => {
  const store = await launchStore(createFakeBackend(null).backend);
  store.dispatch(languageChosen('kn'));
  changeAppState('active');
  expect(i18n.language).toBe('kn');

  changeAppState('background');
  setSystemLanguages('hi');
  changeAppState('active');
  expect(i18n.language).toBe('hi');
});

it('uses the stored language for notifications with nothing rendered', async () => {
  await AsyncStorage.setItem('tipahi.v1.device', JSON.stringify({ deviceId: DEVICE_ID, language: 'kn' }));
  launchApp(createDriverBackend('online'));
  await flushPromises();
  await runTicks(1);

  expect(getServiceNoticeTitle()).toBe(kn.driver.tracking.runningTitle);
  expect(mockNotifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { content: { title: kn.driver.tracking.stoppedTitle } },
  ]);
});

it("updates an online driver's foreground service notice", async () => {
  const store = await launchStore(createDriverBackend('online').backend);
  store.dispatch(languageChosen('hi'));
  await flushPromises();
  expect(getServiceNoticeTitle()).toBe(hi.driver.tracking.runningTitle);
});

it("repeats a failed save of users.language, and does not answer another phone's save", async () => {
  const fake = createDriverBackend('offline');
  const store = await launchStore(fake.backend);
  changeAppState('active');
  fake.backend.updateUser.mockRejectedValueOnce(new Error('unavailable'));
  store.dispatch(languageChosen('kn'));
  changeAppState('background');
  changeAppState('active');
  await flushPromises();

  fake.mergeDocument('users', DRIVER_ID, { language: 'hi' });
  fake.notifyListeners();
  await flushPromises();

  const expectedCall = [DRIVER_ID, { language: 'kn' }];
  expect(fake.backend.updateUser.mock.calls).toEqual([expectedCall, expectedCall]);
});
