import type { BrowserContext, Page } from '@playwright/test';

import type { SystemRequest } from '@/dev/e2e/bridge';
import type { Point } from '@/domain/geo/point';

export const DEFAULT_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };
/** The area of a 360 × 640 phone between the status bar and an open keyboard. */
export const KEYBOARD_VIEWPORT = { width: 360, height: 320 };

const systemRequestsByContext = new WeakMap<BrowserContext, SystemRequest[]>();

export async function recordSystemRequests(context: BrowserContext) {
  const requests: SystemRequest[] = [];
  systemRequestsByContext.set(context, requests);
  await context.exposeFunction(
    'recordSystemRequest',
    (request: SystemRequest) => void requests.push(request),
  );
}

/** Returns the URLs, shared texts and settings requests that the app has handed to the system. */
export function getSystemRequests(page: Page) {
  return systemRequestsByContext.get(page.context())!;
}

export function setPosition(page: Page, { lat, lng }: Point) {
  return page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 5 });
}

export function setOffline(page: Page, isOffline: boolean) {
  return page.context().setOffline(isOffline);
}

/** Scales all text except icons until the page reloads. Unlike a phone, it ignores `maxFontSizeMultiplier`. */
export function setFontScale(page: Page, fontScale: number) {
  return page.addStyleTag({ content: `[dir=auto]:not([style*=ionicons]) { zoom: ${fontScale}; }` });
}
