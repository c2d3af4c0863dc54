import { GrpcStatus } from 'firebase-admin/firestore';

import { fakePaymentGateway } from '@/dev/payments/fakePaymentGateway';
import { RATE_LIMITS } from '@/domain/rateLimits';
import type { PaymentGateway } from '@/functions/src/gateways/types';
import { runTask } from '@/functions/src/operations/backgroundJobs';
import { getRateLimitKey } from '@/functions/src/transactions/rateLimits';
import { createTestServer } from '@/test/support/server';

jest.mock('firebase-functions/logger');

it('continues a search whose task arrives 5 ms early by the clock of its instance', async () => {
  const server = createTestServer();
  const rideId = await server.bookRide(await server.createRider());
  const { task, runAt } = server.pendingTasks.shift()!;
  server.clock.set(runAt - 5);
  await runTask(server.context, task);

  const driver = await server.createDriver();
  await server.advanceTime(5_000);

  expect((await server.getPendingOffer(driver)).rideId).toBe(rideId);
});

it('retries a transaction that Firestore closed between two reads', async () => {
  const error = Object.assign(new Error('Transaction is invalid or closed.'), {
    code: GrpcStatus.INVALID_ARGUMENT,
  });
  const body = jest.fn().mockRejectedValueOnce(error).mockResolvedValue('committed');
  expect(await createTestServer().context.db.runTransaction(body)).toBe('committed');
});

it('counts a booking once, and refuses bookings above the limit until the window ends', async () => {
  const { maxCount, windowMs } = RATE_LIMITS.bookingsPerUser;
  const server = createTestServer();
  const rider = await server.createRider();
  const counter = { count: maxCount - 1, purgeAt: server.clock.now() + windowMs };
  await server.mergeDocument('rateLimits', getRateLimitKey('bookingsPerUser', rider.uid)[1], counter);

  const rideId = await server.bookRide(rider);
  await server.bookRide(rider, { rideId });
  await rider.call('cancelRide', { rideId });

  await expect(server.bookRide(rider)).rejects.toMatchObject({
    code: 'rate_limited',
    params: { retryAfterS: windowMs / 1000 },
  });
  server.clock.advance(windowMs);
  await expect(server.bookRide(rider)).resolves.toEqual(expect.any(String));
});

describe('a top-up that is repeated while the gateway answers the first request', () => {
  const failOrder = () => Promise.reject(new Error('gateway timeout'));

  /** Returns the results of the first request and of its repeat. */
  async function sendTwice(
    answerFirst: PaymentGateway['createOrder'],
    answerRepeat: PaymentGateway['createOrder'],
  ) {
    let repeatResult: unknown;
    const createOrder = jest.fn(answerRepeat).mockImplementationOnce(async (order) => {
      repeatResult = await sendTopUp();
      return answerFirst(order);
    });
    const rider = await createTestServer({
      paymentGateway: { ...fakePaymentGateway, createOrder },
    }).createRider();
    const sendTopUp = (): Promise<unknown> =>
      rider.call('createTopUp', { txnId: 'txn', amount: 5_000 }).catch(({ code }) => code);
    return [await sendTopUp(), repeatResult];
  }

  it('opens no checkout for an order that the repeat has failed', async () => {
    expect(await sendTwice(fakePaymentGateway.createOrder, failOrder)).toEqual(
      Array(2).fill('payment_gateway_failed'),
    );
  });

  it('reports no failure for an order that the repeat has opened', async () => {
    expect(await sendTwice(failOrder, fakePaymentGateway.createOrder)).toEqual(
      Array(2).fill({ gatewayCheckoutUrl: expect.any(String) }),
    );
  });
});
