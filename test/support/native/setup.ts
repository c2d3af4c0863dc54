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
// device.ts configures these automatic mocks.
jest.mock('expo-location');
jest.mock('expo-notifications');
jest.mock('expo-task-manager');
// Importing Sentry starts an interval, which delays Jest's exit.
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
NativeModules.RNMapsAirModule = {};
// On iOS, react-native-maps renders Google markers and lines only when this view manager is linked.
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';
setUpTests();

// jest-expo's generated mocks resolve every function to undefined, and lack the Android-only modules.
const eventMethods = { addListener: () => ({ remove() {} }), removeListeners() {} };
Object.assign(globalThis.expo.modules, {
  ExpoNetwork: { ...eventMethods, getNetworkStateAsync: async () => ({ isConnected: true }) },
  ExpoNotificationsEmitter: {
    ...eventMethods,
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse() {},
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: async () => null,
    setNotificationChannelAsync: async () => null,
  },
});
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
