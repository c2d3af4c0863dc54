import { millisecondsInHour } from 'date-fns/constants';

import { RATE_LIMITS } from '@/domain/rateLimits';
import { buildDeletionPage } from '@/functions/src/operations/deletion/buildDeletionPage';
import { getRateLimitKey } from '@/functions/src/transactions/rateLimits';
import { createWrongCode } from '@/test/support/createWrongCode';
import { scanDatabase } from '@/test/support/deletion/scanDatabase';
import { createTestServer, type TestServer } from '@/test/support/server';
import { expectRefusal } from '@/test/support/server/expectRefusal';

const PHONE = '+919876543210';
let server: TestServer;

beforeEach(() => {
  server = createTestServer();
});

const getLatestCode = () => /\d{6}/.exec(server.smsMessages.at(-1)!.text)![0];
const verifyCode = (code: string, phone = PHONE) => server.callSignedOut('verifyCode', { phone, code });

async function requestCode(phone = PHONE) {
  await server.callSignedOut('requestCode', { phone });
  return getLatestCode();
}

async function failVerification(code: string, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await expectRefusal(verifyCode(createWrongCode(code)), 'invalid_code');
  }
}

describe('sign-in codes', () => {
  it('gives every spelling of a number the same Auth user', async () => {
    for (const typedPhone of ['+91 98765-43210', '098765 43210', '919876543210']) {
      const code = await requestCode(typedPhone);
      expect((await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`)).token).toEqual(expect.any(String));
    }
    expect((await server.context.auth.listUsers()).users).toMatchObject([{ phoneNumber: PHONE }]);
  });

  it('stores neither the code nor the number', async () => {
    const code = await requestCode();
    expect(await scanDatabase(server, [`"${code}"`, PHONE.slice(3)])).toEqual([]);
  });

  it('accepts a code once, for its own number, for 5 min', async () => {
    const code = await requestCode();
    await expectRefusal(verifyCode(code, '+919876543211'), 'code_expired');
    server.clock.advance(299_999);
    await verifyCode(code);
    await expectRefusal(verifyCode(code), 'code_expired');
    const nextCode = await requestCode();
    server.clock.advance(300_000);
    await expectRefusal(verifyCode(nextCode), 'code_expired');
  });

  it('accepts a code after 4 failures and voids it after 5', async () => {
    const code = await requestCode();
    await failVerification(code, 4);
    await verifyCode(code);
    const nextCode = await requestCode();
    await failVerification(nextCode, 5);
    await expectRefusal(verifyCode(nextCode), 'code_locked');
  });

  it('answers no more than 5 guesses when the last ones are concurrent', async () => {
    const code = await requestCode();
    await failVerification(code, 3);
    const errorCodes = await Promise.all(
      Array.from({ length: 6 }, () => verifyCode(createWrongCode(code)).catch((error) => error.code)),
    );
    expect(errorCodes.sort()).toEqual([...Array(4).fill('code_locked'), 'invalid_code', 'invalid_code']);
  });

  it('reports a gateway failure as a refusal', async () => {
    server = createTestServer({ smsGateway: { sendMessage: () => Promise.reject(new Error('HTTP 503')) } });
    await expectRefusal(requestCode(), 'sms_failed');
  });
});

describe('sign-in limits', () => {
  it('limits codes for one number by the hour and by the day', async () => {
    for (const [codeCount, retryAfterS] of [
      [10, 3600],
      [10, 3600],
      [5, 22 * 3600],
    ] as const) {
      for (let index = 0; index < codeCount; index += 1) await requestCode();
      await expect(requestCode()).rejects.toMatchObject({ code: 'rate_limited', params: { retryAfterS } });
      server.clock.advance(millisecondsInHour);
    }
    await requestCode('+919876543211');
    expect(server.smsMessages).toHaveLength(26);
  });

  it('limits guesses across resent codes', async () => {
    for (let codeIndex = 0; codeIndex < 4; codeIndex += 1) await failVerification(await requestCode(), 5);
    await expectRefusal(verifyCode(await requestCode()), 'rate_limited');
    server.clock.advance(millisecondsInHour);
    await expect(verifyCode(await requestCode())).resolves.toHaveProperty('token');
  });

  it('sends no SMS once every shard of the total is full', async () => {
    const { maxCount, shardCount } = RATE_LIMITS.codesInTotal;
    const batch = server.firestore.batch();
    for (let shard = 0; shard < shardCount; shard += 1) {
      batch.set(server.firestore.doc(getRateLimitKey('codesInTotal', String(shard)).join('/')), {
        count: maxCount / shardCount,
        purgeAt: new Date(server.clock.now() + 60_000),
      });
    }
    await batch.commit();
    await expect(requestCode()).rejects.toMatchObject({ code: 'rate_limited', params: { retryAfterS: 60 } });
    expect(server.smsMessages).toEqual([]);
  });
});

describe('the public deletion page', () => {
  const postForm = (params: Record<string, unknown>) =>
    buildDeletionPage(server.context, { method: 'POST', params, language: 'en' });

  it('shares the sign-in limit for a number', async () => {
    for (let index = 0; index < RATE_LIMITS.codesPerPhoneHourly.maxCount; index += 1) await requestCode();
    const page = await postForm({ phone: PHONE });
    expect(page.status).toBe(429);
    expect(page.body.markup).toContain('Try again in 1 hr');
  });

  it('does not accept a sign-in code, and its own code does not sign in', async () => {
    expect((await postForm({ phone: PHONE, code: await requestCode() })).body.markup).toContain(
      'Invalid code',
    );
    await postForm({ phone: PHONE });
    await expectRefusal(verifyCode(getLatestCode()), 'invalid_code');
  });

  it('deletes an Auth user who has no profile at once', async () => {
    const { phone } = await server.createUser();
    await postForm({ phone });
    expect((await postForm({ phone, code: getLatestCode() })).title).toBe('Nothing to delete');
    expect((await server.context.auth.listUsers()).users).toEqual([]);
  });

  it.each([{}, { phone: [PHONE] }, { phone: '<script>' }, { phone: PHONE, code: { nested: '1' } }])(
    'refuses %j',
    async (params) => {
      const page = await postForm(params);
      expect(page.status).toBe(400);
      expect(page.body.markup).not.toContain('<script>');
      expect(server.smsMessages).toEqual([]);
    },
  );
});
