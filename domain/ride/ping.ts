import type { Position } from '@/domain/geo/point';

export const RIDE_PING_INTERVAL_MS = 4_000;
export const IDLE_PING_INTERVAL_MS = 15_000;
export const PING_DELAY_THRESHOLD_MS = 30_000;

export interface Ping extends Position {
  id: string;
  rideId: string;
  driverId: string;
  riderId: string;
}
