import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createHttpPaymentGateway } from '@/functions/src/gateways/httpPaymentGateway';
import { calculateSignature, startGatewayServer } from '@/test/support/gatewayServer';

const SECRET = 'test-secret';
const ORDER = { orderId: 'order1', amount: 12_000 };

function createGateway(url: string) {
  return createHttpPaymentGateway({ url, getSecret: () => SECRET });
}

async function createOrder(response: { status?: number; body?: object }) {
  const server = await startGatewayServer(SECRET, () => response);
  try {
    return { checkout: await createGateway(server.url).createOrder(ORDER), requests: server.requests };
  } finally {
    server.close();
  }
}

describe('createOrder', () => {
  it.each(['https://pay.example/1', 'upi://pay?pa=tipahi@example&am=120.00&cu=INR'])(
    'sends a signed order and returns %s',
    async (checkoutUrl) => {
      const { checkout, requests } = await createOrder({
        body: { gatewayOrderId: 'gateway1', checkoutUrl, status: 'success' },
      });
      expect(requests).toMatchObject([{ ...ORDER, currency: 'INR' }]);
      expect(checkout).toEqual({ gatewayOrderId: 'gateway1', checkoutUrl });
    },
  );

  it.each([
    [{ status: 503 }, /status 503/],
    [{ body: { checkoutUrl: 'https://pay.example/1' } }, /gatewayOrderId/],
    [{ body: { gatewayOrderId: 'gateway1', checkoutUrl: 'http://pay.example/1' } }, /checkoutUrl/],
  ])('rejects the response %j', async (response, expectedMessage) => {
    await expect(createOrder(response)).rejects.toThrow(expectedMessage);
  });

  it('times out when the gateway does not respond', async () => {
    const server = createServer();
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const shortSignal = AbortSignal.timeout(50);
    const timeoutSpy = jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(shortSignal);
    try {
      const gateway = createGateway(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
      await expect(gateway.createOrder(ORDER)).rejects.toMatchObject({ name: 'TimeoutError' });
      expect(timeoutSpy).toHaveBeenCalledWith(10_000);
    } finally {
      server.close().closeAllConnections();
    }
  });
});

describe('verify', () => {
  const body = '{ "outcome": "success",\n "orderId": "order1", "amount": 12000, "utr": "1" }';

  function verifyBody(text: string, signature = calculateSignature(SECRET, text)) {
    return createGateway('').verify({ rawBody: Buffer.from(text), signature });
  }

  it('accepts a signature over the raw body', () => {
    expect(verifyBody(body)).toEqual({ ...ORDER, outcome: 'success' });
  });

  it.each([
    ['with another secret', calculateSignature('other-secret', body)],
    ['over the reformatted body', calculateSignature(SECRET, JSON.stringify(JSON.parse(body)))],
    ['that is truncated', calculateSignature(SECRET, body).slice(0, 32)],
  ])('rejects a signature %s', (_title, signature) => {
    expect(verifyBody(body, signature)).toBeNull();
  });

  it.each([
    '',
    'null',
    JSON.stringify(ORDER),
    JSON.stringify({ ...ORDER, outcome: 'pending' }),
    JSON.stringify({ ...ORDER, outcome: 'success', amount: '12000' }),
    JSON.stringify({ ...ORDER, outcome: 'success', orderId: 'a/b' }),
  ])('rejects the signed body %j', (text) => {
    expect(verifyBody(text)).toBeNull();
  });
});
