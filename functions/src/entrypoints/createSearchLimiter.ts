import type { OperationName } from '@/domain/api/operations';
import { RATE_LIMITS } from '@/domain/rateLimits';
import { createRateLimitError } from '@/functions/src/transactions/rateLimits';

const SEARCH_OPERATIONS: readonly OperationName[] = [
  'estimateFares',
  'getNearbyDrivers',
  'reverseGeocodePoint',
  'searchPlaces',
];

/**
 * Returns a function that counts a search or throws `rate_limited`. The counts are in this instance's memory,
 * because a Firestore counter would cost more time and money than the search.
 */
export function createSearchLimiter(): (operation: OperationName, uid: string, now: number) => void {
  const { maxCount, windowMs } = RATE_LIMITS.searchesPerUser;
  const countsByUid = new Map<string, number>();
  let windowEndTime = 0;
  return (operation, uid, now) => {
    if (!SEARCH_OPERATIONS.includes(operation)) return;
    if (now >= windowEndTime) {
      countsByUid.clear();
      windowEndTime = now + windowMs;
    }
    const count = countsByUid.get(uid) ?? 0;
    if (count >= maxCount) throw createRateLimitError('searchesPerUser', windowEndTime - now);
    countsByUid.set(uid, count + 1);
  };
}
