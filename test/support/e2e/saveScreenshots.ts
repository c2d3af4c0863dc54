import type { Page } from '@playwright/test';

import { DEFAULT_VIEWPORT, KEYBOARD_VIEWPORT, SMALL_VIEWPORT } from './device';

const VARIANTS = [
  { suffix: '', viewport: DEFAULT_VIEWPORT, colorScheme: 'light' },
  { suffix: '.dark', viewport: DEFAULT_VIEWPORT, colorScheme: 'dark' },
  { suffix: '.small', viewport: SMALL_VIEWPORT, colorScheme: 'light' },
] as const;
const LAYOUT_SETTLE_MS = 250;

async function waitForLayout(page: Page) {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
}

/** Saves the page in each of VARIANTS, a landscape page also as `.wide`, and a form also as `.keyboard`. */
export async function saveScreenshots(page: Page, pathPrefix: string) {
  const originalViewport = page.viewportSize()!;
  const saveScreenshot = (suffix: string) => page.screenshot({ path: `${pathPrefix}${suffix}.png` });

  if (originalViewport.width > originalViewport.height) await saveScreenshot('.wide');
  for (const { suffix, viewport, colorScheme } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await waitForLayout(page);
    await saveScreenshot(suffix);
  }

  const fields = page.getByRole('textbox').and(page.locator(':read-write'));
  if ((await fields.count()) > 0) {
    await page.setViewportSize(KEYBOARD_VIEWPORT);
    await waitForLayout(page);
    await fields.evaluateAll((elements) =>
      (elements.find((element) => element.matches(':focus')) ?? elements[0])?.scrollIntoView({
        block: 'nearest',
      }),
    );
    await saveScreenshot('.keyboard');
  }
  await page.setViewportSize(originalViewport);
}
