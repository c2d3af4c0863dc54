import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withDangerousMod, withInfoPlist } from 'expo/config-plugins';

const COMMON_SETTINGS = ['APPLICATION_ID', 'FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID'];
const REQUIRED_SETTINGS = {
  android: [...COMMON_SETTINGS, 'GOOGLE_MAPS_ANDROID_API_KEY'],
  ios: [...COMMON_SETTINGS, 'GOOGLE_MAPS_IOS_API_KEY'],
};

const ACCENT_COLOR = '#BC4008';
const NOTIFICATION_ICON = './assets/notification-icon.png';
const BACKGROUND_LOCATION_USAGE =
  'While you are online as a driver, Tipahi uses your location in the background to find you rides, show riders where you are and measure the fare.';

/**
 * Stops a native build that lacks a required setting. The check is a mod, which runs in every prebuild,
 * because `eas init` and `eas env:create` read this file before the settings exist.
 */
function withRequiredSettings(config: ExpoConfig, platform: 'android' | 'ios'): ExpoConfig {
  return withDangerousMod(config, [
    platform,
    (modConfig) => {
      const missingNames = REQUIRED_SETTINGS[platform].filter((name) => !process.env[name]?.trim());
      if (missingNames.length > 0) {
        throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
      }
      return modConfig;
    },
  ]);
}

/** Removes the background mode that expo-task-manager adds for periodic tasks, of which the app has none. */
function withoutBackgroundFetch(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes as string[];
    modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

function getPlugins(env: NodeJS.ProcessEnv): ExpoConfig['plugins'] {
  const plugins: ExpoConfig['plugins'] = [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Tipahi uses your location to set your pickup point, to show where you are when you send an SOS and, if you drive, to find rides near you.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_USAGE,
        locationAlwaysPermission: BACKGROUND_LOCATION_USAGE,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Tipahi uses the photo you choose so that riders can recognise you.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: NOTIFICATION_ICON, color: ACCENT_COLOR, sounds: ['./assets/sounds/offer.wav'] },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFFBF7',
        dark: { backgroundColor: '#171412' },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ];
  // This plugin only uploads source maps, and fails the build when it has no token.
  if (env.SENTRY_AUTH_TOKEN) {
    plugins.push([
      '@sentry/react-native/expo',
      { organization: env.SENTRY_ORG, project: env.SENTRY_PROJECT },
    ]);
  }
  return plugins;
}

export default function createAppConfig({ config: baseConfig }: ConfigContext): ExpoConfig {
  const { env } = process;
  const config: ExpoConfig = {
    ...(baseConfig as ExpoConfig),
    icon: './assets/icon.png',
    android: {
      package: env.APPLICATION_ID,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT_COLOR },
      // A restored backup would copy the session and the device id to a second phone.
      allowBackup: false,
      blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
        (name) => `android.permission.${name}`,
      ),
    },
    ios: { bundleIdentifier: env.APPLICATION_ID, config: { usesNonExemptEncryption: false } },
    plugins: getPlugins(env),
    extra: {
      firebase: {
        apiKey: env.FIREBASE_API_KEY,
        projectId: env.FIREBASE_PROJECT_ID,
        appId: env.FIREBASE_APP_ID,
      },
      sentryDsn: env.SENTRY_DSN || undefined,
      eas: { projectId: env.EAS_PROJECT_ID || undefined },
    },
  };
  return withRequiredSettings(withRequiredSettings(withoutBackgroundFetch(config), 'android'), 'ios');
}
