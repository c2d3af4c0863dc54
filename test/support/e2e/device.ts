import type { BrowserContext, Page } from '@playwright/test';

import type { SystemRequest } from '@/dev/e2e/bridge';
import type { Point } from '@/domain/geo/point';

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
