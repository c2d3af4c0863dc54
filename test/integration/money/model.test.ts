import { array, assert, asyncModelRun, asyncProperty, oneof } from 'fast-check';

import { listMoneyViolations, takeRide, topUpWallet } from '@/test/support/money';
import { MONEY_COMMANDS } from '@/test/support/money/commands';
import { createMoneyModel, expectServerToMatchModel } from '@/test/support/money/model';
import { listAuditActions } from '@/test/support/operator';
import { createTestServer } from '@/test/support/server';

const SEED = Number(process.env.MONEY_MODEL_SEED ?? 1);
const RUN_COUNT = Number(process.env.MONEY_MODEL_RUN_COUNT ?? 8);
const COMMAND_COUNT = 80;
const RUN_TIMEOUT_MS = 60_000;

it(
  'matches the model after any interleaving of money commands',
  async () => {
    const auditActions: string[] = [];
    await assert(
      asyncProperty(
        array(oneof(...MONEY_COMMANDS), { minLength: COMMAND_COUNT, maxLength: COMMAND_COUNT }),
        async (sequence) => {
          const server = createTestServer();
          const model = await createMoneyModel(server);
          await asyncModelRun(() => ({ model, real: server }), sequence);
          await expectServerToMatchModel(server, model);
          auditActions.push(...(await listAuditActions(server)));
        },
      ),
      { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true },
    );
    // The sequences must reach accepted operator actions, not only refusals.
    expect(auditActions).toEqual(
      expect.arrayContaining([
        'rideRefunded',
        'feeWaived',
        'payoutRecorded',
        expect.stringMatching(/^dispute/),
      ]),
    );
  },
  RUN_COUNT * RUN_TIMEOUT_MS,
);

it('reports records that break an invariant', async () => {
  const server = createTestServer();
  const [rider, driver] = [await server.createRider(), await server.createDriver()];
  await topUpWallet(server, rider, 50_000);
  const { rideId } = await takeRide(server, rider, driver, 'wallet');
  await server.mergeDocument('wallets', rider.uid, { balance: -1 });
  await server.mergeDocument('driverLedger', `ride:${rideId}`, { cashAmount: 1, owedAmount: 1 });
  await server.mergeDocument('rides', rideId, {
    fareLineItems: [],
    carriedCancelFees: [{ rideId: 'other', amount: 1 }],
  });

  expect((await listMoneyViolations(server)).map((message) => message.split(':')[0])).toEqual([
    `wallet ${rider.uid} is negative`,
    `balance of wallet ${rider.uid}`,
    `owedAmount of driver ${driver.uid}`,
    `fareLineItems of ride ${rideId}`,
    `payments for ride ${rideId}`,
    `driver's share of ride ${rideId}`,
    'charges for the cancelFee of ride other',
    'payments for the cancelFee of ride other',
    'money held for riders, drivers and the operator',
  ]);
});
