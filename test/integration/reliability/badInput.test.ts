import fc from 'fast-check';
import type { AnyObjectSchema } from 'yup';

import { signFakeCallback } from '@/dev/payments/fakePaymentGateway';
import { ERROR_STATUSES } from '@/domain/api/errors';
import { getCallableName, OPERATIONS, type OperationName } from '@/domain/api/operations';
import { SIGNATURE_HEADER } from '@/functions/src/gateways/signedRequest';
import type { PaymentResult } from '@/functions/src/gateways/types';
import { generateMutation, generateValidInput } from '@/test/support/badInput/inputArbitraries';
import { setUpFunctionsProcess } from '@/test/support/functionsProcess';
import { startTopUp, takeRide } from '@/test/support/money';
import { createTestServer, type TestUser } from '@/test/support/server';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const REQUEST_COUNT = Number(process.env.BAD_INPUT_REQUEST_COUNT ?? 400);
const OPERATION_NAMES = Object.keys(OPERATIONS) as OperationName[];
const RUN_COUNT = Math.ceil(REQUEST_COUNT / OPERATION_NAMES.length);
/** IAM lets only the task queue and the scheduler call these. */
const PRIVATE_FUNCTIONS = ['handleTask', 'runSweepJobs', 'runHourlyJobs'];

jest.setTimeout(120_000 + REQUEST_COUNT * 50);

const server = createTestServer();
const functions = setUpFunctionsProcess(server);
let users: Record<'rider' | 'driver' | 'outsider' | 'operator', TestUser>;
let order: Awaited<ReturnType<typeof startTopUp>>;
let initialVersions: Record<string, string>;

/** Maps the path of every document to the time of its last write. */
async function readVersions() {
  const snapshots = await Promise.all(
    (await server.firestore.listCollections()).map((collection) => collection.get()),
  );
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs.map(({ ref, updateTime }) => [ref.path, updateTime.valueOf()])),
  );
}

function listIds(fieldName: string) {
  if (fieldName === 'driverId') return [users.driver.uid];
  if (!fieldName.endsWith('Id')) return [];
  // `txnId` matches walletTxns, and `ticketId` supportTickets.
  const pathPattern = new RegExp(`${fieldName.slice(0, -2)}s/(.+)$`, 'i');
  return Object.keys(initialVersions).flatMap((path) => pathPattern.exec(path)?.[1] ?? []);
}

function drawSamples<Value>(
  operation: OperationName,
  generate: (schema: AnyObjectSchema) => fc.Arbitrary<Value>,
  numRuns: number,
) {
  const seed = SEED * 1_000 + OPERATION_NAMES.indexOf(operation);
  return fc.sample(generate(OPERATIONS[operation].inputSchema), {
    seed,
    numRuns: Math.ceil(numRuns),
    unbiased: true,
  });
}

async function sendInput(user: TestUser | null, operation: OperationName, inputJson: string) {
  const dataJson = `{"operation":"${operation}","input":${inputJson}}`;
  const { outcome } = await functions.sendCallableRequest(
    user?.uid ?? null,
    getCallableName(operation),
    dataJson,
  );
  return { outcome, operation, input: inputJson.slice(0, 600) };
}

beforeAll(async () => {
  const [rider, driver, operator] = await Promise.all([
    server.createRider(),
    server.createDriver(),
    server.createOperator(),
  ]);
  const { rideId } = await takeRide(server, rider, driver, 'cash');
  await rider.call('createSupportTicket', {
    ticketId: 'ticket',
    rideId,
    category: 'fare',
    message: 'Too high',
  });
  await rider.call('raiseAlert', { alertId: 'alert', rideId });
  order = await startTopUp(rider, 5_000);
  await server.advanceRide(await server.bookRide(rider), driver, 'started');
  await server.createDriver();
  await server.bookRide(await server.createRider());
  users = { rider, driver, operator, outsider: await server.createDriver({ online: false }) };
  initialVersions = await readVersions();
});

describe('a bad request', () => {
  it.each(OPERATION_NAMES)('to %s with malformed input is refused as invalid_input', async (operation) => {
    const samples = drawSamples(
      operation,
      (schema) => fc.tuple(generateValidInput(schema, listIds), generateMutation(schema)),
      RUN_COUNT,
    );
    for (const [index, [input, mutation]] of samples.entries()) {
      const party = index % 2 === 0 ? users.rider : users.driver;
      const response = await sendInput(
        OPERATIONS[operation].access === 'operator' ? users.operator : party,
        operation,
        mutation.apply(input),
      );
      expect(response).toEqual({ ...response, outcome: 'invalid_input' });
    }
  });

  it.each(OPERATION_NAMES.filter((name) => OPERATIONS[name].access !== 'public'))(
    "to %s is refused when signed out, without the operator's role or with another user's id",
    async (operation) => {
      const { access, inputSchema } = OPERATIONS[operation];
      const isRestricted =
        access === 'operator' || Object.keys(inputSchema.fields).some((name) => listIds(name).length > 0);
      for (const input of drawSamples(
        operation,
        (schema) => generateValidInput(schema, listIds),
        RUN_COUNT / 5,
      )) {
        expect(await sendInput(null, operation, JSON.stringify(input))).toMatchObject({
          outcome: 'unauthenticated',
        });
        if (!isRestricted) continue;
        const response = await sendInput(users.outsider, operation, JSON.stringify(input));
        // bookRide checks the trip before the id, and createTopUp reports a used txnId as invalid_input.
        const outcome = expect.stringMatching(
          /^(forbidden|not_found|invalid_input|outside_service_area|trip_too_\w+)$/,
        );
        expect(response).toEqual({ ...response, outcome });
      }
    },
  );

  it('to any public HTTP function gets no server error', async () => {
    const fieldsArbitrary = fc.dictionary(
      fc.constantFrom(
        'data',
        'operation',
        'input',
        'phone',
        'code',
        't',
        'lang',
        'phone[a]',
        'constructor',
        '__proto__',
      ),
      fc.oneof(fc.jsonValue(), fc.constantFrom('constructor', 'a/b', 'x'.repeat(1_000))),
    );
    const formArbitrary = fieldsArbitrary.map((fields) =>
      String(new URLSearchParams(Object.entries(fields).map(([key, value]) => [key, JSON.stringify(value)]))),
    );
    const requestArbitrary = fc.record({
      method: fc.constantFrom('GET', 'POST', 'POST', 'POST', 'PUT', 'DELETE', 'HEAD'),
      path: fc.oneof(
        fc.webPath(),
        fc.constantFrom('', '/%ff', '/a%2Fb', '/__name__', `/${'a'.repeat(2_000)}`),
      ),
      query: formArbitrary,
      language: fc.constantFrom('*', 'hi', 'xx;q=a', '__proto__'),
      content: fc.oneof(
        fc.tuple(
          fc.constant('application/json'),
          fieldsArbitrary.map((data) => JSON.stringify({ data })),
        ),
        fc.tuple(
          fc.constant('application/json'),
          fieldsArbitrary.map((fields) => JSON.stringify(fields)),
        ),
        fc.tuple(fc.constant('application/x-www-form-urlencoded'), formArbitrary),
        fc.tuple(fc.constantFrom('text/plain', 'image/jpeg', 'application/json'), fc.string()),
      ),
    });
    for (const name of functions.listFunctionNames().filter((item) => !PRIVATE_FUNCTIONS.includes(item))) {
      const property = fc.asyncProperty(
        requestArbitrary,
        async ({ method, path, query, language, content: [type, body] }) => {
          const { status } = await functions.sendRequest(`${name}${path}?${query}`, {
            method,
            headers: { 'Content-Type': type, 'Accept-Language': language },
            body: ['GET', 'HEAD'].includes(method) ? undefined : body,
          });
          expect(`${name} ${status}`).toMatch(name.endsWith('Page') ? / (200|4\d\d)$/ : / 4\d\d$/);
        },
      );
      await fc.assert(property, { seed: SEED, numRuns: 2 * RUN_COUNT });
    }
  });

  it('to handlePaymentCallback is refused even with a valid signature', async () => {
    const changeArbitrary = fc.tuple(
      fc.constantFrom('orderId', 'amount', 'outcome'),
      fc.oneof(
        fc.jsonValue(),
        fc.constantFrom(undefined, 'a/b', order.amount + 1, String(order.amount), -order.amount),
      ),
    );
    const property = fc.asyncProperty(changeArbitrary, async ([key, value]) => {
      const result = { orderId: order.orderId, amount: order.amount, outcome: 'success', [key]: value };
      const { rawBody, signature } = signFakeCallback(result as PaymentResult);
      const request = { headers: { [SIGNATURE_HEADER]: signature }, body: rawBody.toString() };
      expect([401, 404, 409]).toContain(
        (await functions.sendRequest('handlePaymentCallback', request)).status,
      );
    });
    await fc.assert(property, { seed: SEED, numRuns: 2 * RUN_COUNT });
  });

  it('changes no document', async () => {
    expect(await readVersions()).toEqual(initialVersions);
    if (process.env.BAD_INPUT_REQUEST_COUNT)
      console.log(`${functions.getRequestCount()} bad requests were sent`);
  });
});

describe('a valid request with boundary values or unusual text', () => {
  it('succeeds or is refused with an ErrorCode, and breaks no invariant', async () => {
    const responses = [];
    for (const operation of OPERATION_NAMES) {
      const callers =
        OPERATIONS[operation].access === 'operator'
          ? [users.operator]
          : [users.rider, users.driver, users.outsider];
      for (const input of drawSamples(
        operation,
        (schema) => generateValidInput(schema, listIds),
        RUN_COUNT / 10,
      )) {
        for (const caller of callers)
          responses.push(await sendInput(caller, operation, JSON.stringify(input)));
      }
    }
    expect(responses.filter(({ outcome }) => outcome !== 'ok' && !(outcome in ERROR_STATUSES))).toEqual([]);
    expect(await server.listViolations()).toEqual([]);
  });

  it('is logged with its ride id and no personal data', () => {
    const logText = functions.logLines.filter((line) => line.startsWith('{')).join('\n');
    expect(logText).toMatch(new RegExp(`"operation":"endRide","rideId":"(${listIds('rideId').join('|')})"`));
    for (const value of [
      users.rider.uid,
      users.rider.phone.slice(3),
      '9876501234',
      'Asha',
      'asha@',
      'Main gate',
      '77.6',
    ])
      expect(logText.split('\n').filter((line) => line.includes(value))).toEqual([]);
  });
});
