import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import type { Point } from '@/domain/geo/point';
import type { TestUser } from '@/test/support/server/accountFixtures';
import { PICKUP_POINT } from '@/test/support/server/places';

import { signIn } from './accountSteps';
import { recordSystemRequests, setPosition } from './device';
import { clearEmulators, createE2eServer, type E2eServer } from './e2eServer';

interface Fixtures {
  server: E2eServer;
  /**
   * Opens the app in a new browser context, as on a fresh install, and signs in as `user` if given.
   * `position` defaults to PICKUP; null denies the location permission.
   */
  openApp: (user?: TestUser | null, options?: { position?: Point | null; locale?: string }) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern.
  async server({}, provide) {
    await clearEmulators();
    await provide(createE2eServer());
  },

  async openApp({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provide(async (user, { position = PICKUP_POINT, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        permissions: position ? ['geolocation'] : [],
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (event) => pageErrors.push(event.error().stack || event.error().message));
      await recordSystemRequests(context);
      const page = await context.newPage();
      if (position) await setPosition(page, position);
      await page.goto('/');
      expect(pageErrors, 'errors while the app loaded').toEqual([]);
      if (user) await signIn(page, server, user);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});
