export { expect } from '@playwright/test';

export { DROP, DROP_POINT, getPointNearPickup, PICKUP, PICKUP_POINT } from '@/test/support/server/places';

export { captureScreen } from './captureScreen';
export {
  getSystemRequests,
  KEYBOARD_VIEWPORT,
  setFontScale,
  setOffline,
  setPosition,
  SMALL_VIEWPORT,
} from './device';
export { test } from './fixtures';
