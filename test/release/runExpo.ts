import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const RELEASE_SETTINGS = {
  APPLICATION_ID: 'in.example.tipahi',
  FIREBASE_API_KEY: 'test-api-key',
  FIREBASE_PROJECT_ID: 'demo-release',
  FIREBASE_APP_ID: 'test-app-id',
  PRIVACY_POLICY_URL: 'https://tipahi.example/privacy',
  GOOGLE_MAPS_ANDROID_API_KEY: 'test-android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'test-ios-maps-key',
};

/** Runs the Expo CLI on the production entry with RELEASE_SETTINGS, and returns its standard output. */
export async function runExpo(...args: string[]) {
  const { stdout } = await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: {
      ...process.env,
      ...RELEASE_SETTINGS,
      NODE_ENV: 'production',
      JEST_WORKER_ID: undefined,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  });
  return stdout;
}
