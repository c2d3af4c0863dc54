import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

/** Deadlines that the server stores or checks. It receives them as a service, so simulations can shorten them. */
export const DEFAULT_DURATIONS = {
  signInCodeTimeoutMs: 5 * millisecondsInMinute,
  offerTimeoutMs: 15_000,
  searchTimeoutMs: 90_000,
  searchRetryIntervalMs: 3_000,
  maxPositionAgeMs: 60_000,
  staleDriverTimeoutMs: 30 * millisecondsInMinute,
  freeCancelPeriodMs: 3 * millisecondsInMinute,
  pickupTimeoutMs: 45 * millisecondsInMinute,
  tripTimeoutMs: 6 * millisecondsInHour,
  acknowledgementTimeoutMs: 10_000,
  paymentOrderTimeoutMs: 15 * millisecondsInMinute,
  cashConfirmationTimeoutMs: 24 * millisecondsInHour,
};

export type Durations = typeof DEFAULT_DURATIONS;
