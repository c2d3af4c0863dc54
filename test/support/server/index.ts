export type { TestUser } from './accountFixtures';
export { connectClient } from './connectClient';
export { createTestServer, type TestServer } from './createTestServer';
export { DROP, DROP_POINT, getPointNearPickup, PICKUP, PICKUP_POINT } from './places';
