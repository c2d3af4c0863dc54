import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const TARGET_ROLES = ['button', 'link', 'tab', 'switch', 'radio', 'checkbox', 'menuitem', 'slider'];
const TARGET_SELECTOR = [
  'a[href], button, input, select, textarea',
  ...TARGET_ROLES.map((role) => `[role=${role}]`),
].join();

const SCREENSHOT_VARIANTS = [
  { suffix: '', width: 390, height: 844, colorScheme: 'light' },
  { suffix: '.dark', width: 390, height: 844, colorScheme: 'dark' },
  { suffix: '.small', width: 320, height: 568, colorScheme: 'light' },
] as const;
const LAYOUT_SETTLE_MS = 500;

async function findAccessibilityViolations(page: Page) {
  // Legacy mode analyses in the page itself instead of opening a second one; the app has no frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

function findSmallTargets(page: Page) {
  return page.locator(TARGET_SELECTOR).evaluateAll(
    (elements, minSize) =>
      elements
        .filter((element) => element.checkVisibility({ visibilityProperty: true }))
        .filter((element) => !element.closest('[aria-hidden=true], [inert]'))
        .flatMap((element) => {
          const { width, height } = element.getBoundingClientRect();
          const label = element.getAttribute('aria-label') ?? element.textContent;
          return Math.round(Math.min(width, height)) < minSize ? [`${label}: ${width} × ${height}`] : [];
        }),
    MIN_TARGET_SIZE,
  );
}

async function saveScreenshots(page: Page, pathPrefix: string) {
  const originalViewport = page.viewportSize()!;
  if (originalViewport.width > originalViewport.height)
    await page.screenshot({ path: `${pathPrefix}.wide.png` });
  for (const { suffix, width, height, colorScheme } of SCREENSHOT_VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await page.screenshot({ path: `${pathPrefix}${suffix}.png` });
  }
  await page.setViewportSize(originalViewport);
}

/**
 * Checks the current screen for serious accessibility violations and for touch targets under 44 points.
 * A finding fails the test without stopping it. Under `npm run screenshots` it also saves
 * screenshots/`name`.png, `name`.dark.png and `name`.small.png, and from a landscape page `name`.wide.png.
 */
export async function captureScreen(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  expect.soft(await findAccessibilityViolations(page), `accessibility violations on ${name}`).toEqual([]);
  expect.soft(await findSmallTargets(page), `touch targets under 44 points on ${name}`).toEqual([]);
  if (process.env.SCREENSHOT_DIRECTORY)
    await saveScreenshots(page, `${process.env.SCREENSHOT_DIRECTORY}/${name}`);
}
