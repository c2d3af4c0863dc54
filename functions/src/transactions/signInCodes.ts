import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import { MAX_CODE_FAILURE_COUNT, SIGN_IN_CODE_LENGTH } from '@/domain/account/signInCode';
import type { Language } from '@/domain/account/user';
import { OperationError } from '@/domain/api/errors';
import type { RateLimitName } from '@/domain/rateLimits';
import type { ServerContext } from '@/functions/src/context';
import { hashDocumentId } from '@/functions/src/db/hashDocumentId';
import { logFailure } from '@/functions/src/log';
import {
  checkRateLimit,
  consumeRateLimit,
  getRateLimitKey,
  pickRateLimitShard,
} from '@/functions/src/transactions/rateLimits';
import { i18n } from '@/locales';

/** Names the SMS template. A code is valid only for the purpose that its SMS stated. */
export type CodePurpose = 'signInCode' | 'deletionCode';

const SALT_BYTES = 16;
const HASH_BYTES = 32;
const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** There are only a million codes, so the hash is slow enough to outlast the code under brute force. */
function hashCode(purpose: CodePurpose, code: string, salt: string): Promise<Buffer> {
  return deriveKey(`${purpose}:${code}`, salt, HASH_BYTES);
}

/** Sends a new code to `phone`, which replaces any earlier one. */
export async function sendCode(
  context: ServerContext,
  { phone, purpose, language }: { phone: string; purpose: CodePurpose; language: Language },
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomBytes(SALT_BYTES).toString('base64');
  const codeHash = (await hashCode(purpose, code, salt)).toString('base64');
  const limits: [RateLimitName, string][] = [
    ['codesPerPhoneDaily', phone],
    ['codesPerPhoneHourly', phone],
    ['codesInTotal', pickRateLimitShard('codesInTotal')],
  ];

  await context.db.runTransaction(async (transaction) => {
    await transaction.prefetch(...limits.map((limit) => getRateLimitKey(...limit)));
    for (const limit of limits) await consumeRateLimit(context, transaction, ...limit);
    const expiresAt = context.clock.now() + context.durations.signInCodeTimeoutMs;
    transaction.set('signInCodes', {
      id: hashDocumentId(phone),
      codeHash,
      salt,
      failureCount: 0,
      expiresAt,
      purgeAt: expiresAt,
    });
  });

  const text = i18n.getFixedT(language)(`codeSms.${purpose}`, { code });
  try {
    await context.smsGateway.sendMessage({ phone, template: purpose, text });
  } catch (error) {
    logFailure('sms gateway failed', error, { operation: purpose });
    throw new OperationError('sms_failed', 'the SMS gateway did not accept the message');
  }
}

/** Deletes the stored code if `code` matches it. Otherwise counts a failure and throws. */
export async function consumeCode(
  context: ServerContext,
  { phone, purpose, code }: { phone: string; purpose: CodePurpose; code: string },
): Promise<void> {
  const id = hashDocumentId(phone);
  // A mismatch is returned, not thrown, because throwing would roll back the failure counters.
  const isMatch = await context.db.runTransaction(async (transaction) => {
    await transaction.prefetch(['signInCodes', id], getRateLimitKey('codeFailuresPerPhone', phone));
    await checkRateLimit(context, transaction, 'codeFailuresPerPhone', phone);
    const stored = await transaction.get('signInCodes', id);
    if (!stored || stored.expiresAt <= context.clock.now()) {
      throw new OperationError('code_expired', 'phone has no unexpired code');
    }
    if (stored.failureCount >= MAX_CODE_FAILURE_COUNT) {
      throw new OperationError('code_locked', `the code is void after ${MAX_CODE_FAILURE_COUNT} failures`);
    }
    if (timingSafeEqual(await hashCode(purpose, code, stored.salt), Buffer.from(stored.codeHash, 'base64'))) {
      transaction.delete('signInCodes', id);
      return true;
    }
    transaction.update('signInCodes', id, { failureCount: stored.failureCount + 1 });
    await consumeRateLimit(context, transaction, 'codeFailuresPerPhone', phone);
    return false;
  });
  if (!isMatch) throw new OperationError('invalid_code', 'Invalid code');
}
