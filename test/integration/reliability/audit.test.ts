import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { AUDITED_COLLECTIONS, INVARIANTS, type Violation } from '@/domain/audit/findViolations';
import type { CollectionName } from '@/domain/data/collections';
import { encodeFields } from '@/domain/data/timestamps';
import { scanCollection } from '@/functions/src/db/scanCollection';
import { auditData } from '@/functions/src/operations/audit/auditData';
import { startTopUp, topUpWallet } from '@/test/support/money';
import { createTestServer } from '@/test/support/server';

const server = createTestServer();
const LONG_AGO = server.clock.now() - 600_000;
/** Maps the names in PLANTED_VIOLATIONS to generated ids. */
const ids: Record<string, string> = {};

const PLANTED_VIOLATIONS: [Violation['invariant'], CollectionName, string, object][] = [
  ['singleAssignment', 'rides', 'searching', { riderId: 'rider' }],
  ['singleAssignment', 'offers', 'searching_1', { driverId: 'driver' }],
  ['activeRideId', 'users', 'rider', { activeRideId: 'paid' }],
  ['activeRideId', 'driverProfiles', 'driver', { activeRideId: null }],
  ['pendingOffer', 'offers', 'searching_1', { response: 'expired' }],
  ['pendingOffer', 'offers', 'paid_1', { response: 'pending' }],
  ['unpaidRideIds', 'users', 'rider', { unpaidRideIds: [] }],
  ['unpaidRideIds', 'users', 'rider', { unpaidRideIds: ['unpaid', 'paid'] }],
  ['transition', 'rides', 'paid', { arrivedAt: null }],
  ['transition', 'rides', 'paid', { status: 'cancelled' }],
  ['transition', 'rides', 'running', { otpVerified: false }],
  ['deadline', 'rides', 'running', { deadlineAt: LONG_AGO }],
  ['deadline', 'rides', 'unpaid', { cashDeadlineAt: LONG_AGO }],
  ['deadline', 'offers', 'searching_1', { expiresAt: LONG_AGO }],
  ['deadline', 'paymentOrders', 'order', { expiresAt: LONG_AGO }],
  ['fare', 'rides', 'paid', { estFare: 1_000 }],
  ['fare', 'rides', 'unpaid', { finalFare: 3_600 }],
  ['money', 'wallets', 'rider', { balance: 1 }],
  ['money', 'users', 'rider', { cancelFeesDue: [{ rideId: 'cancelled', amount: 300 }] }],
  ['money', 'driverLedger', 'ride:paid', { owedAmount: 1 }],
];

beforeAll(async () => {
  const [rider, driver] = await Promise.all([server.createRider(), server.createDriver()]);
  await topUpWallet(server, rider, 50_000);
  await server.advanceRide(await server.bookRide(rider, { rideId: 'cancelled' }), driver, 'arrived');
  await rider.call('cancelRide', { rideId: 'cancelled', acceptedCancelFee: 300 });
  await server.advanceRide(
    await server.bookRide(rider, { rideId: 'paid', paymentMethod: 'wallet' }),
    driver,
    'completed',
  );
  await server.advanceRide(await server.bookRide(rider, { rideId: 'unpaid' }), driver, 'completed');
  await server.advanceRide(await server.bookRide(rider, { rideId: 'running' }), driver, 'started');
  await server.createDriver();
  await server.bookRide(await server.createRider(), { rideId: 'searching' });
  Object.assign(ids, {
    rider: rider.uid,
    driver: driver.uid,
    order: (await startTopUp(rider, 5_000)).orderId,
  });
});

/** Runs `action` while `fields` overwrite those of the document. */
async function runWithFields(
  collection: CollectionName,
  name: string,
  fields: object,
  action: () => Promise<void>,
) {
  const snapshot = await server.firestore
    .collection(collection)
    .doc(ids[name] ?? name)
    .get();
  const entries = Object.entries(fields).map(([key, value]) => [
    key,
    key.endsWith('Id') ? (ids[value] ?? value) : value,
  ]);
  await snapshot.ref.update(encodeFields(Object.fromEntries(entries)));
  await action().finally(() => snapshot.ref.set(snapshot.data()!));
}

it('reads every document across pages and finds no violation in data that the handlers wrote', async () => {
  const collections = await Promise.all(AUDITED_COLLECTIONS.map((name) => server.listDocuments(name)));
  expect(await auditData(server.firestore, server.clock.now(), 2)).toEqual({
    documentCount: collections.flat().length,
    violations: [],
  });
});

it('does not see a write that follows its readTime', async () => {
  const { readTime } = await server.firestore.collection('users').get();
  await runWithFields('wallets', 'rider', { balance: -1 }, async () => {
    const balances = [];
    for await (const { balance } of scanCollection(server.firestore, 'wallets', readTime, 2))
      balances.push(balance);
    expect(Math.min(...balances)).toBe(0);
  });
});

it.each(PLANTED_VIOLATIONS)('reports %s when %s/%s has %j', (invariant, collection, name, fields) =>
  runWithFields(collection, name, fields, async () => {
    expect(await server.listViolations()).toContainEqual({ invariant, message: expect.any(String) });
  }),
);

it('has a planted violation of every invariant', () => {
  expect(new Set(PLANTED_VIOLATIONS.map(([invariant]) => invariant))).toEqual(
    new Set(Object.keys(INVARIANTS)),
  );
});

it('makes data:audit print each violation and exit with status 1', async () => {
  const runCommand = () =>
    promisify(execFile)('npm', ['run', '--silent', 'data:audit'], {
      env: { ...process.env, GOOGLE_CLOUD_PROJECT: server.projectId },
    });
  expect((await runCommand()).stdout).toMatch(/^0 violations in \d+ documents/);
  await runWithFields('wallets', 'rider', { balance: 1 }, () =>
    expect(runCommand()).rejects.toMatchObject({
      code: 1,
      stdout: expect.stringContaining(`money: balance of wallet ${ids.rider}`),
    }),
  );
});
