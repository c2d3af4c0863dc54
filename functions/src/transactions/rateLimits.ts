import { randomInt } from 'node:crypto';

import { OperationError } from '@/domain/api/errors';
import { RATE_LIMITS, type RateLimit, type RateLimitCounter, type RateLimitName } from '@/domain/rateLimits';
import type { ServerContext } from '@/functions/src/context';
import { hashDocumentId } from '@/functions/src/db/hashDocumentId';
import type { DocumentKey, Transaction } from '@/functions/src/db/transaction';

/** Returns the key of a counter, for `Transaction.prefetch`. `subject` is a uid, a phone number or a shard. */
export function getRateLimitKey(name: RateLimitName, subject: string): DocumentKey {
  return ['rateLimits', hashDocumentId(`${name}:${subject}`)];
}

/** Returns a random shard of a shared limit, to use as its subject. */
export function pickRateLimitShard(name: RateLimitName): string {
  const { shardCount = 1 }: RateLimit = RATE_LIMITS[name];
  return String(randomInt(shardCount));
}

export function createRateLimitError(name: RateLimitName, retryAfterMs: number): OperationError {
  const { maxCount, windowMs } = RATE_LIMITS[name];
  return new OperationError('rate_limited', `${name} allows ${maxCount} requests in ${windowMs} ms`, {
    retryAfterS: Math.ceil(retryAfterMs / 1000),
  });
}

/** Throws `rate_limited` if `subject` has reached the limit. Counts nothing. */
export async function checkRateLimit(
  context: ServerContext,
  transaction: Transaction,
  name: RateLimitName,
  subject: string,
): Promise<RateLimitCounter> {
  const { maxCount, windowMs, shardCount = 1 }: RateLimit = RATE_LIMITS[name];
  const [, id] = getRateLimitKey(name, subject);
  const counter = await transaction.get('rateLimits', id);
  const now = context.clock.now();
  // TTL deletion lags, so the counter of a past window can still exist.
  if (!counter || counter.purgeAt <= now) return { id, count: 0, purgeAt: now + windowMs };
  if (counter.count < maxCount / shardCount) return counter;
  throw createRateLimitError(name, counter.purgeAt - now);
}

/** Counts one request when `transaction` commits, or throws `rate_limited`. */
export async function consumeRateLimit(
  context: ServerContext,
  transaction: Transaction,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const counter = await checkRateLimit(context, transaction, name, subject);
  transaction.set('rateLimits', { ...counter, count: counter.count + 1 });
}
