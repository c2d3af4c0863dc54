import { randomUUID } from 'node:crypto';

import { createUnsignedIdToken } from '@/dev/backend/createUnsignedIdToken';
import { DEV_TASK_COLLECTION } from '@/dev/collections';
import { setUpFunctionsProcess } from '@/test/support/functionsProcess';
import type { CrashPoint } from '@/test/support/functionsProcess/protocol';
import { getBalance, getOrder, getOwedAmount, takeRide, topUpWallet } from '@/test/support/money';
import { createTestServer, DROP, getPointNearPickup, PICKUP } from '@/test/support/server';

// A process that dies inside a transaction leaves its locks until Firestore expires them, which takes a minute.
const CRASH_POINTS: CrashPoint[] =
  process.env.CRASH_POINTS === 'all' ? ['beforeResponse', 'beforeCommit'] : ['beforeResponse'];

jest.setTimeout(400_000);

const server = createTestServer();
const functions = setUpFunctionsProcess(server);

afterEach(async () => {
  for (const { id } of await server.listDocuments('driverProfiles'))
    await server.mergeDocument('driverProfiles', id, { online: false });
  expect(await server.listViolations()).toEqual([]);
});

/** Sends the request again after the restart, as the app, the task queue and the gateway do. */
async function crashAndRepeat<Response extends { outcome: string }>(
  point: CrashPoint,
  send: () => Promise<Response>,
) {
  await functions.crashDuringRequest(point, send);
  let response = await send();
  while (['server_busy', 'unavailable'].includes(response.outcome)) response = await send();
  expect(['ok', 'accepted']).toContain(response.outcome);
  return response;
}

/** Moves the clock to the ride's next task, and returns a function that delivers it. */
async function advanceToNextTask(rideId: string) {
  const { docs } = await server.firestore
    .collection(DEV_TASK_COLLECTION)
    .where('task.rideId', '==', rideId)
    .where('runAt', '>', server.clock.now())
    .get();
  expect(docs.length).toBe(1);
  const { task, runAt } = docs[0]!.data();
  server.clock.set(runAt);
  return async () => {
    const { status } = await functions.sendRequest('handleTask', {
      headers: { Authorization: `Bearer ${createUnsignedIdToken('task-queue')}` },
      body: JSON.stringify({ data: task }),
    });
    return { outcome: status === 204 ? 'ok' : `status ${status}` };
  };
}

it('continues a search whose process dies between a commit and scheduling the next step', async () => {
  const rider = await server.createRider();
  for (const distanceM of [100, 200]) await server.createDriver({ position: getPointNearPickup(distanceM) });
  const thirdDriver = await server.createDriver();
  const rideId = randomUUID();
  const booking = {
    rideId,
    pickup: PICKUP,
    drop: DROP,
    vehicleType: 'auto',
    paymentMethod: 'cash',
    quotedFare: 9_000,
  } as const;

  await crashAndRepeat('beforeTaskIsScheduled', () => functions.callOperation(rider, 'bookRide', booking));
  await crashAndRepeat('beforeTaskIsScheduled', await advanceToNextTask(rideId));
  const deliverTask = await advanceToNextTask(rideId);
  await deliverTask();

  expect((await server.advanceRide(rideId, thirdDriver, 'accepted')).offeredDriverIds).toHaveLength(3);
});

it.each(CRASH_POINTS)('debits the wallet once when endRide dies at %s', async (point) => {
  const [rider, driver] = [await server.createRider(), await server.createDriver()];
  await topUpWallet(server, rider, 50_000);
  const rideId = await server.bookRide(rider, { paymentMethod: 'wallet' });
  const { fareRule } = await server.advanceRide(rideId, driver, 'started');

  await crashAndRepeat(point, () => functions.callOperation(driver, 'endRide', { rideId }));

  expect(await server.getDocument('rides', rideId)).toMatchObject({
    status: 'completed',
    paymentStatus: 'paid',
  });
  expect(await getBalance(server, rider)).toBe(50_000 - fareRule.minFare);
  expect(await getOwedAmount(server, driver)).toBe(fareRule.minFare);
});

it.each(CRASH_POINTS)(
  'books a UPI payment once when payRide dies, and its callback dies at %s',
  async (point) => {
    const [rider, driver] = [await server.createRider(), await server.createDriver()];
    const { rideId, finalFare } = await takeRide(server, rider, driver, 'upi');

    const { result } = await crashAndRepeat('duringGatewayCall', () =>
      functions.callOperation(rider, 'payRide', { rideId, paymentMethod: 'upi' }),
    );
    await crashAndRepeat(point, () => functions.sendCallback(getOrder(result), 'success'));

    expect(await server.listDocuments('paymentOrders', { rideId })).toMatchObject([{ status: 'success' }]);
    expect(await getBalance(server, rider)).toBe(0);
    expect(await getOwedAmount(server, driver)).toBe(finalFare);
  },
);
