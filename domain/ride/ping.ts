import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Position } from '@/domain/geo/point';

export const RIDE_PING_INTERVAL_MS = 4_000;
export const IDLE_PING_INTERVAL_MS = 15_000;
export const PING_DELAY_THRESHOLD_MS = 30_000;
export const PING_RETENTION_MS = 30 * millisecondsInDay;
/** How far `at` can be before the server's time, which lets pings queued offline arrive late. */
export const MAX_PING_AGE_MS = millisecondsInDay;
/** How far `at` can be after the server's time. */
export const MAX_PING_CLOCK_SKEW_MS = 5 * millisecondsInMinute;

export interface Ping extends Position {
  id: string;
  rideId: string;
  driverId: string;
  riderId: string;
  purgeAt?: number;
}

export type NewPing = Omit<Ping, 'id' | 'purgeAt'>;

export function getPingId({ rideId, at }: Pick<Ping, 'rideId' | 'at'>): string {
  return `${rideId}_${Math.floor(at)}`;
}
