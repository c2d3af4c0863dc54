import { NativeModules, UIManager } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

// jest-expo mocks the native side of Expo's modules only; these libraries need their own.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
NativeModules.RNMapsAirModule = {};
// On iOS, react-native-maps renders Google markers and lines only when this view manager is linked.
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';
setUpTests();

// jest-expo's mocks are generated from Expo Go on iOS, so they lack the Android-only modules.
Object.assign(globalThis.expo.modules, {
  // The generated mock returns a promise from these synchronous functions.
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null, clearLastNotificationResponse() {} },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: async () => null,
    setNotificationChannelAsync: async () => null,
  },
});
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
