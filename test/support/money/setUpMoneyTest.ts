import type { ServerServices } from '@/functions/src/context';
import { listMoneyViolations } from '@/test/support/money';
import { FLAT_AUTO_RULE } from '@/test/support/money/fareRules';
import { createTestServer, type TestServer } from '@/test/support/server';

/** Returns a function that creates a server with a rider and a driver. Its books are checked after the test. */
export function setUpMoneyTest(fareRule = FLAT_AUTO_RULE) {
  let server: TestServer;
  afterEach(async () => expect(await listMoneyViolations(server)).toEqual([]));

  return async function createScenario(overrides?: Partial<ServerServices>) {
    server = createTestServer(overrides);
    await server.mergeDocument('fareRules', 'auto', fareRule);
    return { server, rider: await server.createRider(), driver: await server.createDriver() };
  };
}
