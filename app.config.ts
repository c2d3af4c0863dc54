import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withDangerousMod, withInfoPlist } from 'expo/config-plugins';

import enInfoPlist from './locales/en/infoPlist.json';
import hiInfoPlist from './locales/hi/infoPlist.json';
import knInfoPlist from './locales/kn/infoPlist.json';

const COMMON_SETTINGS = [
  'APPLICATION_ID',
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'PRIVACY_POLICY_URL',
];
const REQUIRED_SETTINGS = {
  android: [...COMMON_SETTINGS, 'GOOGLE_MAPS_ANDROID_API_KEY'],
  ios: [...COMMON_SETTINGS, 'GOOGLE_MAPS_IOS_API_KEY'],
};

const ACCENT_COLOR = '#BC4008';
const NOTIFICATION_ICON = './assets/notification-icon.png';
const LOCALES = { en: { ios: enInfoPlist }, hi: { ios: hiInfoPlist }, kn: { ios: knInfoPlist } };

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
    ['expo-localization', { supportedLocales: Object.keys(LOCALES) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: enInfoPlist.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: enInfoPlist.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: enInfoPlist.NSLocationAlwaysUsageDescription,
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
        photosPermission: enInfoPlist.NSPhotoLibraryUsageDescription,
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
    locales: LOCALES,
    plugins: getPlugins(env),
    extra: {
      firebase: {
        apiKey: env.FIREBASE_API_KEY,
        projectId: env.FIREBASE_PROJECT_ID,
        appId: env.FIREBASE_APP_ID,
      },
      privacyPolicyUrl: env.PRIVACY_POLICY_URL || undefined,
      sentryDsn: env.SENTRY_DSN || undefined,
      eas: { projectId: env.EAS_PROJECT_ID || undefined },
    },
  };
  return withRequiredSettings(withRequiredSettings(withoutBackgroundFetch(config), 'android'), 'ios');
}
