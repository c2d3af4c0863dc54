import { defineConfig } from '@playwright/test';

import { getLocalUrl } from './dev/backend/environment';
import { findChromium } from './dev/cli/prerequisites';

export default defineConfig({
  testDir: 'test/e2e',
  // The Functions emulator serves one project, whose data is cleared before each test.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: getLocalUrl('e2eApp'),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    // Looping animations are rendered in software here and would occupy a core.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
});
