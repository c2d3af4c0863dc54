import type { ConfigContext } from 'expo/config';
import type { ExportedConfig } from 'expo/config-plugins';

import createAppConfig from '@/app.config';
import { LANGUAGES } from '@/domain/account/user';

import { RELEASE_SETTINGS, runExpo } from './runExpo';

describe('native configuration', () => {
  let config;
  beforeAll(async () => {
    config = JSON.parse(await runExpo('config', '--type=introspect', '--json'));
  });

  function getAndroidPermissions({ isBlocked }) {
    return config._internal.modResults.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  it('requests only the Android permissions that the app uses, with a location foreground service', () => {
    expect(getAndroidPermissions({ isBlocked: false })).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('blocks the unused Android permissions that libraries declare', () => {
    expect(getAndroidPermissions({ isBlocked: true })).toEqual([
      'CAMERA',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('declares the iOS location background mode and a specific text for each permission', () => {
    const { infoPlist } = config._internal.modResults.ios;
    const usageTexts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
    expect(Object.fromEntries(usageTexts)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringContaining('pickup'),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('in the background'),
      NSLocationAlwaysUsageDescription: expect.stringContaining('in the background'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('riders'),
    });
  });

  it('declares every language, each with every iOS permission text', () => {
    const { infoPlist } = config._internal.modResults.ios;
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
    for (const language of LANGUAGES)
      expect(Object.keys(config.locales[language].ios).sort()).toEqual(usageKeys.sort());
  });

  it('embeds the settings from the environment', () => {
    const { android, ios } = config._internal.modResults;

    expect(config.extra.firebase).toEqual({
      apiKey: 'test-api-key',
      projectId: 'demo-release',
      appId: 'test-app-id',
    });
    expect(config.extra.privacyPolicyUrl).toBe(RELEASE_SETTINGS.PRIVACY_POLICY_URL);
    expect(JSON.stringify(android.manifest)).toContain(RELEASE_SETTINGS.GOOGLE_MAPS_ANDROID_API_KEY);
    expect(ios.infoPlist.GMSApiKey).toBe(RELEASE_SETTINGS.GOOGLE_MAPS_IOS_API_KEY);
  });
});

describe.each(['android', 'ios'] as const)('%s prebuild', (platform) => {
  afterEach(() => jest.restoreAllMocks());

  function runPrebuildMod(settings) {
    jest.replaceProperty(process, 'env', { ...process.env, ...settings });
    const config: ExportedConfig = createAppConfig({ config: { name: 'Tipahi' } } as ConfigContext);
    return config.mods![platform]!.dangerous!({ ...config, modRequest: {} } as never);
  }

  it('passes with every required setting', async () => {
    await expect(runPrebuildMod(RELEASE_SETTINGS)).resolves.toMatchObject({ name: 'Tipahi' });
  });

  it('stops and names each missing setting', async () => {
    const mapsKeyName = `GOOGLE_MAPS_${platform.toUpperCase()}_API_KEY`;

    await expect(
      runPrebuildMod({ ...RELEASE_SETTINGS, FIREBASE_APP_ID: ' ', [mapsKeyName]: '' }),
    ).rejects.toThrow(`Missing environment variables: FIREBASE_APP_ID, ${mapsKeyName}.`);
  });
});
