import { createHttpCallMasking } from '@/functions/src/gateways/httpCallMasking';
import { createHttpSmsGateway } from '@/functions/src/gateways/httpSmsGateway';
import { CALL_GATEWAY, readEndpoint, readOptionalEndpoint, SMS_GATEWAY } from '@/functions/src/settings';
import { startGatewayServer, type GatewayServer } from '@/test/support/gatewayServer';

const SECRET = 'gateway-secret';
const MESSAGE = { phone: '+919845000001', template: 'signInCode', text: '123456 ನಿಮ್ಮ ಕೋಡ್' };
const CALL = { rideId: 'ride', callerPhone: '+919845000001', calleePhone: '+919845000002' };

describe('HTTPS adapters', () => {
  let server: GatewayServer;
  afterEach(() => server.close());

  async function startEndpoint(response = {}, secret = SECRET) {
    server = await startGatewayServer(SECRET, () => response);
    return { url: server.url, getSecret: () => secret };
  }

  it('posts a signed SMS request', async () => {
    await createHttpSmsGateway(await startEndpoint({ status: 204 })).sendMessage(MESSAGE);

    expect(server.requests).toEqual([
      { ...MESSAGE, requestId: expect.any(String), sentAt: expect.stringMatching(/Z$/) },
    ]);
  });

  it('rejects when the gateway refuses the signature', async () => {
    const gateway = createHttpSmsGateway(await startEndpoint({}, 'another-secret'));

    await expect(gateway.sendMessage(MESSAGE)).rejects.toThrow('responded with status 401');
  });

  it('does not follow a redirect', async () => {
    const gateway = createHttpSmsGateway(
      await startEndpoint({ status: 307, headers: { Location: '/moved' } }),
    );

    await expect(gateway.sendMessage(MESSAGE)).rejects.toThrow('fetch failed');
    expect(server.requests).toHaveLength(1);
  });

  it('returns the proxy number of a call session', async () => {
    const callMasking = createHttpCallMasking(await startEndpoint({ body: { proxyPhone: '+918040000000' } }));

    await expect(callMasking.createSession(CALL)).resolves.toEqual({ proxyPhone: '+918040000000' });
    expect(server.requests).toMatchObject([CALL]);
  });

  it.each([CALL.calleePhone, '*21*123#', undefined])('rejects the proxy number %s', async (proxyPhone) => {
    const callMasking = createHttpCallMasking(await startEndpoint({ body: { proxyPhone } }));

    await expect(callMasking.createSession(CALL)).rejects.toThrow('proxyPhone');
  });
});

describe('gateway settings', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [{}, 'SMS_GATEWAY_URL is not set'],
    [{ SMS_GATEWAY_URL: 'http://sms.example/send' }, 'SMS_GATEWAY_URL must be an https:// URL'],
    [{ SMS_GATEWAY_URL: 'https://sms.example/send' }, 'SMS_GATEWAY_SECRET is not set'],
  ])('names the missing or invalid setting in %j', (settings, expectedMessage) => {
    jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...settings });

    expect(() => readEndpoint(SMS_GATEWAY).getSecret()).toThrow(expectedMessage);
  });

  it('treats an optional gateway without a URL as unconfigured', () => {
    jest.replaceProperty(process, 'env', { NODE_ENV: 'test', CALL_GATEWAY_URL: '' });

    expect(readOptionalEndpoint(CALL_GATEWAY)).toBeNull();
  });
});
