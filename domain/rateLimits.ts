import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

export interface RateLimit {
  maxCount: number;
  /** A window opens at the first counted request. */
  windowMs: number;
  /** Splits maxCount across this many counters, for a limit that all users share. */
  shardCount?: number;
}

/** Every limit is above real use. None is keyed by IP address, since many subscribers share one. */
export const RATE_LIMITS = {
  // Keyed by ride and sender, with no shared limit, so the first alert of a ride is never refused.
  alertsPerRideParty: { maxCount: 10, windowMs: millisecondsInDay },
  bookingsPerUser: { maxCount: 200, windowMs: millisecondsInHour },
  callsPerRideParty: { maxCount: 10, windowMs: 10 * millisecondsInMinute },
  codeFailuresPerPhone: { maxCount: 20, windowMs: millisecondsInHour },
  codesInTotal: { maxCount: 6_400, windowMs: millisecondsInHour, shardCount: 128 },
  codesPerPhoneDaily: { maxCount: 25, windowMs: millisecondsInDay },
  codesPerPhoneHourly: { maxCount: 10, windowMs: millisecondsInHour },
  paymentOrdersPerUser: { maxCount: 100, windowMs: millisecondsInHour },
  searchesPerUser: { maxCount: 3_000, windowMs: 5 * millisecondsInMinute },
  shareLinksPerUser: { maxCount: 30, windowMs: millisecondsInHour },
  ticketsPerUser: { maxCount: 20, windowMs: millisecondsInDay },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimitCounter {
  id: string;
  count: number;
  /** The end of the window. */
  purgeAt: number;
}
