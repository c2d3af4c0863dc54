import { fakePaymentGateway, signFakeCallback } from '@/dev/payments/fakePaymentGateway';
import { DEFAULT_DURATIONS } from '@/domain/durations';
import { signBody } from '@/functions/src/gateways/signedRequest';
import { processPaymentCallback } from '@/functions/src/operations/money/processPaymentCallback';
import { getRateLimitKey } from '@/functions/src/transactions/rateLimits';
import { getBalance, getOrder, sendCallback, startTopUp } from '@/test/support/money';
import { setUpMoneyTest } from '@/test/support/money/setUpMoneyTest';
import { expectRefusal } from '@/test/support/server/expectRefusal';

const createScenario = setUpMoneyTest();

describe('a ₹200 top-up', () => {
  it.each([
    [[], 'pending', 0],
    [['success', 'success'], 'success', 20_000],
    [['failure', 'failure'], 'failed', 0],
    [['success', 'failure'], 'success', 20_000],
    [['failure', 'success', 'success'], 'success', 20_000],
    [['timeout'], 'failed', 0],
    [['timeout', 'success'], 'success', 20_000],
    [['success', 'timeout'], 'success', 20_000],
  ] as const)('after %j has status %s and adds %d paise', async (events, status, expectedBalance) => {
    const { server, rider } = await createScenario();
    const order = await startTopUp(rider, 20_000);
    for (const event of events) {
      if (event === 'timeout') {
        server.clock.advance(DEFAULT_DURATIONS.paymentOrderTimeoutMs);
        await server.runSweepJobs();
      } else {
        expect(await sendCallback(server, order, event)).toBe('accepted');
      }
    }
    expect(await server.listDocuments('walletTxns')).toMatchObject([
      { id: order.txnId, type: 'topup', status, gatewayOrderId: `fake-${order.orderId}` },
    ]);
    expect(await getBalance(server, rider)).toBe(expectedBalance);
  });

  it('is not credited by a callback with a wrong signature, order or amount', async () => {
    const { server, rider } = await createScenario();
    const { orderId, amount, txnId } = await startTopUp(rider, 20_000);
    const { rawBody } = signFakeCallback({ orderId, amount, outcome: 'success' });
    const failureSignature = signFakeCallback({ orderId, amount, outcome: 'failure' }).signature;

    for (const signature of [undefined, '', signBody('other-secret', rawBody), failureSignature]) {
      expect(await processPaymentCallback(server.context, { rawBody, signature })).toBe('invalid_callback');
    }
    expect(await sendCallback(server, { orderId: 'other', amount }, 'success')).toBe('unknown_order');
    expect(await sendCallback(server, { orderId, amount: 100 }, 'success')).toBe('amount_mismatch');
    expect(await server.getDocument('walletTxns', txnId)).toMatchObject({ status: 'pending' });
    expect(await getBalance(server, rider)).toBe(0);
  });
});

describe('createTopUp', () => {
  it('returns the same order when repeated, and no URL once it is paid', async () => {
    const createOrder = jest.fn(fakePaymentGateway.createOrder);
    const { server, rider } = await createScenario({
      paymentGateway: { ...fakePaymentGateway, createOrder },
    });
    const { txnId, ...order } = await startTopUp(rider, 25_050);

    expect(getOrder(await rider.call('createTopUp', { txnId, amount: 25_050 }))).toEqual(order);
    await sendCallback(server, order, 'success');
    expect(await rider.call('createTopUp', { txnId, amount: 25_050 })).toEqual({});
    expect(createOrder).toHaveBeenCalledTimes(1);
  });

  it("refuses an invalid amount, and another transaction's txnId", async () => {
    const { server, rider, driver } = await createScenario();
    const { txnId } = await startTopUp(rider, 1000);
    const refusal = { code: 'invalid_input' };

    for (const amount of [999, 1_000_001, -5000, 1000.5, '2000' as never]) {
      await expect(startTopUp(rider, amount)).rejects.toMatchObject(refusal);
    }
    await expect(rider.call('createTopUp', { txnId, amount: 2000 })).rejects.toMatchObject(refusal);
    await expect(driver.call('createTopUp', { txnId, amount: 1000 })).rejects.toMatchObject(refusal);
    await expect(rider.call('createTopUp', { txnId: 'ride:1', amount: 1000 })).rejects.toMatchObject(refusal);
    expect(await server.listDocuments('paymentOrders')).toHaveLength(1);
  });

  it('refuses an order above the hourly limit', async () => {
    const { server, rider } = await createScenario();
    const [, counterId] = getRateLimitKey('paymentOrdersPerUser', rider.uid);
    await server.mergeDocument('rateLimits', counterId, { count: 99, purgeAt: server.clock.now() + 1000 });
    await startTopUp(rider, 1000);
    await expectRefusal(startTopUp(rider, 1000), 'rate_limited');
  });

  it('fails the transaction when the gateway does not create the order', async () => {
    const createOrder = () => Promise.reject(new Error('timeout'));
    const { server, rider } = await createScenario({
      paymentGateway: { ...fakePaymentGateway, createOrder },
    });
    await expectRefusal(startTopUp(rider, 1000), 'payment_gateway_failed');
    expect(await server.listDocuments('walletTxns')).toMatchObject([{ status: 'failed' }]);
  });
});
