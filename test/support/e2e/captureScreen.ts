import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { saveScreenshots } from './saveScreenshots';

declare global {
  interface Window {
    axe?: typeof axe;
  }
}

const MIN_TARGET_SIZE = 44;
const TARGET_ROLES = ['button', 'link', 'tab', 'switch', 'radio', 'checkbox', 'menuitem', 'slider'];
const TARGET_SELECTOR = [
  'a[href], button, input, select, textarea',
  ...TARGET_ROLES.map((role) => `[role=${role}]`),
].join();

async function runAxe(page: Page) {
  // Evaluating the source costs more than an analysis, so each document does it once.
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await window.axe!.run({ resultTypes: ['violations'], preload: false })).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

/** Text in the middle of a fade has a different contrast in each frame, so a contrast finding must repeat to count. */
async function findAccessibilityViolations(page: Page) {
  const findings = await runAxe(page);
  if (findings.length === 0) return findings;
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  const repeatedFindings = await runAxe(page);
  return findings.filter(
    (finding) => !finding.startsWith('color-contrast') || repeatedFindings.includes(finding),
  );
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

/**
 * Checks the current screen for serious accessibility violations and for touch targets under 44 points.
 * A finding fails the test without stopping it. Under `npm run screenshots` it also saves the screen as `name`.
 */
export async function captureScreen(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  expect.soft(await findAccessibilityViolations(page), `accessibility violations on ${name}`).toEqual([]);
  expect.soft(await findSmallTargets(page), `touch targets under 44 points on ${name}`).toEqual([]);
  if (process.env.SCREENSHOT_DIRECTORY)
    await saveScreenshots(page, `${process.env.SCREENSHOT_DIRECTORY}/${name}`);
}
