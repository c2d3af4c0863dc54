import { defineConfig } from '@playwright/test';

import { getLocalUrl } from './dev/backend/environment';
import { findChromium } from './dev/cli/prerequisites';
import { DEFAULT_VIEWPORT } from './test/support/e2e/device';

const SCREENSHOT_SPECS = '**/e2e/states/*.spec.ts';

const DISABLED_CHROMIUM_FEATURES = [
  // Each context would start a renderer for the address bar, which costs as much as loading the app.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
  // Chromium reads only the last --disable-features, so these repeat Playwright's defaults.
  ...['AimEnabled', 'AvoidCorsURLLoaderRestartOnRedirect', 'AvoidUnnecessaryBeforeUnloadCheckSync'],
  ...['DestroyProfileOnBrowserClose', 'HttpsFirstBalancedModeAutoEnable', 'HttpsUpgrades', 'LensOverlay'],
  ...['MediaRouter', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PaintHolding'],
  ...['PreconnectToSearch', 'SuppressFullscreenFromUnfocusedView', 'ThirdPartyStoragePartitioning'],
];

export default defineConfig({
  testDir: 'test/e2e',
  // The Functions emulator serves one project, whose data is cleared before each test.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    // These tests mostly wait for timers, so `npm test` runs them beside the integration tests.
    { name: 'real-time', grep: /@real-time/ },
    { name: 'journeys', grepInvert: /@real-time/, testIgnore: SCREENSHOT_SPECS },
    ...(process.env.SCREENSHOT_DIRECTORY ? [{ name: 'states', testMatch: SCREENSHOT_SPECS }] : []),
  ].map((project) => ({ ...project, outputDir: `test-results/${project.name}` })),
  use: {
    baseURL: getLocalUrl('e2eApp'),
    actionTimeout: 20_000,
    viewport: DEFAULT_VIEWPORT,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    // Looping animations are rendered in software here and would occupy a core.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`],
    },
  },
});
