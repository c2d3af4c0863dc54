import type { Position } from '@/domain/geo/point';

export const TICK_INTERVAL_MS = 2_000;
const TICK_JITTER_MS = 500;
/** Below this clock offset, a delayed fix cannot be told apart from one that carries satellite time. */
const MIN_DISTINGUISHABLE_OFFSET_MS = 30_000;

/**
 * Returns whether `time` is `intervalMs` after `previousTime`, allowing for a tick that is slightly early.
 * A clock that was set back also counts as due.
 */
export function isIntervalDue(previousTime: number | null, time: number, intervalMs: number): boolean {
  return previousTime === null || Math.abs(time - previousTime) >= intervalMs - TICK_JITTER_MS;
}

/**
 * Converts capture times to server time. Android stamps a fix with either the device's clock or satellite
 * time, and only the first needs `clockOffsetMs`.
 */
export function correctCaptureTimes(
  positions: readonly Position[],
  deviceTime: number,
  clockOffsetMs: number,
): Position[] {
  const serverTime = deviceTime + clockOffsetMs;
  const newestAt = positions.at(-1)?.at ?? deviceTime;
  const isSatelliteTime =
    Math.abs(clockOffsetMs) >= MIN_DISTINGUISHABLE_OFFSET_MS &&
    Math.abs(newestAt - serverTime) < Math.abs(newestAt - deviceTime);
  const correctionMs = isSatelliteTime ? 0 : clockOffsetMs;
  return positions.map((position) => ({ ...position, at: Math.min(position.at + correctionMs, serverTime) }));
}

/** Keeps one of `positions` for each `intervalMs`, continuing from the capture time `previousAt`. */
export function samplePositions(
  positions: readonly Position[],
  previousAt: number | null,
  intervalMs: number,
): Position[] {
  const samples: Position[] = [];
  for (const position of positions) {
    if (isIntervalDue(samples.at(-1)?.at ?? previousAt, position.at, intervalMs)) samples.push(position);
  }
  return samples;
}
