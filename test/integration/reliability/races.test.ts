import { createWrongCode } from '@/test/support/createWrongCode';
import { setUpFunctionsProcess } from '@/test/support/functionsProcess';
import { getBalance, getOwedAmount } from '@/test/support/money';
import {
  createRaceFixture,
  RACE_SCENARIOS,
  type CommandName,
  type RaceFixture,
} from '@/test/support/races/raceScenarios';
import { createTestServer, type TestUser } from '@/test/support/server';

/** Without it, each scenario races only its first two commands. */
const IS_EXHAUSTIVE = process.env.RACE_PAIRS === 'all';
const TIMEOUT_MS = 300_000;
const RETRIED_OUTCOMES = ['server_busy', 'unavailable'];

const server = createTestServer();
const functions = setUpFunctionsProcess(server);
let operator: TestUser;

beforeAll(async () => void (operator = await server.createOperator()));

/** Repeats a request that was refused as busy, as the app and the gateway do. */
async function getOutcome(sendCommand: () => Promise<{ outcome: string }>): Promise<string> {
  const { outcome } = await sendCommand();
  return RETRIED_OUTCOMES.includes(outcome) ? getOutcome(sendCommand) : outcome;
}

/** Returns the rides and money of both parties, with no ids or times. */
async function readState({ rider, driver }: RaceFixture) {
  const [rides, orders, balance, owedAmount, profile] = await Promise.all([
    server.listDocuments('rides', { riderId: rider.uid }),
    server.listDocuments('paymentOrders', { userId: rider.uid }),
    getBalance(server, rider),
    getOwedAmount(server, driver),
    server.getDocument('driverProfiles', driver.uid),
  ]);
  const rideFields = [
    'status',
    'cancelledBy',
    'paymentMethod',
    'paymentStatus',
    'amountDue',
    'cancelFee',
    'cancelFeeStatus',
    'refundedAmount',
    'otpFailureCount',
    'rating',
  ];
  return {
    rides: rides.map((ride) => JSON.stringify(ride, rideFields)).sort(),
    orders: orders.map(({ status, amount }) => `${status} ${amount}`).sort(),
    balance,
    owedAmount,
    driver: {
      hasRide: Boolean(profile.activeRideId),
      hasOffer: Boolean(profile.activeOfferId),
      ratingSum: profile.ratingSum,
    },
  };
}

async function runPair(
  scenarioName: string,
  pair: CommandName[],
  order: 'concurrent' | 'forward' | 'reverse',
) {
  const fixture = await createRaceFixture(server, functions, operator);
  await RACE_SCENARIOS[scenarioName]!.setUp(fixture);
  const outcomes: Promise<string>[] = [];
  for (const index of order === 'reverse' ? [1, 0] : [0, 1]) {
    outcomes[index] = getOutcome(fixture.commands[pair[index]!]);
    if (order !== 'concurrent') await outcomes[index];
  }
  return JSON.stringify({ outcomes: await Promise.all(outcomes), ...(await readState(fixture)) });
}

/** Returns nothing if the concurrent result equals that of one command after the other, in either order. */
async function findAnomalies(scenarioName: string, pair: CommandName[]) {
  const concurrent = await runPair(scenarioName, pair, 'concurrent');
  const serial = [];
  for (const order of ['forward', 'reverse'] as const) {
    serial.push(await runPair(scenarioName, pair, order));
    if (serial.includes(concurrent) && !/INTERNAL|invalid_input/.test(concurrent)) return [];
  }
  return [{ scenarioName, pair, concurrent, serial }];
}

const races = Object.entries(RACE_SCENARIOS).flatMap(([scenarioName, { commandNames }]) => {
  const allPairs = commandNames.flatMap((first, index) =>
    commandNames.slice(index).map((second) => [first, second]),
  );
  return (IS_EXHAUSTIVE ? allPairs : [commandNames.slice(0, 2)]).map((pair) => ({ scenarioName, pair }));
});

// Two colliding transactions wait about 3 s in the emulator, so the races of a batch run side by side.
const BATCH_SIZE = 10;
const batches = Array.from({ length: Math.ceil(races.length / BATCH_SIZE) }, (_, index) => ({
  firstIndex: index * BATCH_SIZE,
  batch: races.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
}));

it.each(batches)(
  `gives two concurrent commands the result of a serial order, from pair $firstIndex of ${races.length}`,
  async ({ batch }) => {
    const anomalies = await Promise.all(
      batch.map(({ scenarioName, pair }) => findAnomalies(scenarioName, pair)),
    );
    expect(anomalies.flat()).toEqual([]);
  },
  TIMEOUT_MS,
);

it(
  'checks only five of eight concurrent guesses at a sign-in code or an OTP',
  async () => {
    const fixture = await createRaceFixture(server, functions, operator);
    const { phone } = fixture.rider;
    await fixture.createRide('arrived');
    await server.callSignedOut('requestCode', { phone });
    const [code] = /\d{6}/.exec(server.smsMessages.at(-1)!.text)!;
    const verifyCode = (guess: string) => functions.callOperation(null, 'verifyCode', { phone, code: guess });
    const sendGuesses = async (sendGuess: () => Promise<{ outcome: string }>) =>
      (await Promise.all(Array.from({ length: 8 }, () => getOutcome(sendGuess)))).sort();

    const [codeOutcomes, otpOutcomes] = await Promise.all([
      sendGuesses(() => verifyCode(createWrongCode(code))),
      sendGuesses(fixture.commands.startWithWrongOtp),
    ]);

    expect(codeOutcomes).toEqual([...Array(3).fill('code_locked'), ...Array(5).fill('invalid_code')]);
    // The fifth wrong OTP is itself answered with otp_locked.
    expect(otpOutcomes).toEqual([...Array(4).fill('invalid_otp'), ...Array(4).fill('otp_locked')]);
    expect((await verifyCode(code)).outcome).toBe('code_locked');
    expect((await fixture.commands.start()).outcome).toBe('otp_locked');
  },
  TIMEOUT_MS,
);

it('leaves every invariant intact after the races', async () => {
  expect(await server.listViolations()).toEqual([]);
  expect(
    functions.logLines.filter((line) => /"ERROR"/.test(line) && !/ABORTED|Transaction is invalid/.test(line)),
  ).toEqual([]);
});
