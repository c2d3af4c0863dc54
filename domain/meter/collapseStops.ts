import {
  getSeparationM,
  getSpeedMps,
  getTurnAngle,
  listSteps,
  type Fix,
  type Vector,
} from '@/domain/meter/track';
import { calculateMedian, calculateSum } from '@/domain/statistics';

const STOP_RADIUS_M = 55;
/** Applies where the heading is steady or the speed is high, since a U-turn or a loop through a forecourt also stays in a small area. */
const MANOEUVRE_STOP_RADIUS_M = 25;
const MIN_STEADINESS = 0.5;
/** The median speed of drift after smoothing stays below this. */
const MAX_DRIFT_SPEED_MPS = 2.2;
const MAX_MANOEUVRE_DURATION_S = 150;
/** Drift may leave the stop's radius for a while without ending the stop, up to this multiple of it. */
const MAX_EXCURSION_RATIO = 2.3;
const MIN_STOP_DURATION_S = 48;
/** A shorter stop is recognised if its fixes mostly double back. */
const MIN_ERRATIC_STOP_FIX_COUNT = 6;
/** Displacement ÷ path length: slow traffic advances and lies above this, drift wanders and lies below. */
const MIN_MOVING_STRAIGHTNESS = 0.7;
const MIN_MOVE_M = 45;
const DRIFT_PER_MEDIAN_OFFSET = 2;
const MOVING_CLUSTER_ADVANCE = 0.05;

/** The same consecutive fixes after and before smoothing. */
interface Cluster {
  smoothed: Fix[];
  raw: Fix[];
}

/** Returns the fixes from `startIndex` to the last one that is within `radiusM` of their running centroid. */
function findCluster(fixes: readonly Fix[], startIndex: number, radiusM: number): Fix[] {
  let centroid: Vector | undefined;
  let memberCount = 0;
  let endIndex = startIndex;
  for (let index = startIndex, fix = fixes[index]; fix; fix = fixes[++index]) {
    centroid ??= { x: fix.x, y: fix.y };
    const offsetM = getSeparationM(centroid, fix);
    if (offsetM > MAX_EXCURSION_RATIO * radiusM) break;
    if (offsetM > radiusM) continue;
    memberCount++;
    centroid.x += (fix.x - centroid.x) / memberCount;
    centroid.y += (fix.y - centroid.y) / memberCount;
    endIndex = index;
  }
  return fixes.slice(startIndex, endIndex + 1);
}

function getDurationS(fixes: readonly Fix[]): number {
  return (fixes.at(-1)?.timeS ?? 0) - (fixes[0]?.timeS ?? 0);
}

function isWandering(cluster: readonly Fix[]): boolean {
  const [first, last] = [cluster[0], cluster.at(-1)];
  if (!first || !last) return false;
  const pathLengthM = calculateSum(listSteps(cluster).map(({ distanceM }) => distanceM));
  return getSeparationM(first, last) < Math.max(MIN_MOVE_M, MIN_MOVING_STRAIGHTNESS * pathLengthM);
}

/** Returns the mean cosine of the turns, weighted by step length: close to 1 for driving and to 0 for drift. */
function calculateSteadiness(fixes: readonly Fix[]): number {
  const steps = listSteps(fixes);
  const turns = steps.slice(1).map((step, index) => {
    const previous = steps[index] ?? step;
    return { weight: Math.min(previous.distanceM, step.distanceM), angle: getTurnAngle(previous, step) };
  });
  return (
    calculateSum(turns.map(({ weight, angle }) => weight * Math.cos(angle))) /
    calculateSum(turns.map(({ weight }) => weight))
  );
}

function isStop({ smoothed, raw }: Cluster): boolean {
  const isLongEnough =
    getDurationS(raw) >= MIN_STOP_DURATION_S ||
    (raw.length >= MIN_ERRATIC_STOP_FIX_COUNT && calculateSteadiness(raw) < 0);
  return isLongEnough && isWandering(smoothed);
}

function isManoeuvre({ smoothed, raw }: Cluster): boolean {
  const steadiness = calculateSteadiness(raw);
  if (steadiness > MIN_STEADINESS) return true;
  const speedsMps = listSteps(smoothed).map(getSpeedMps);
  return (
    steadiness > 0 &&
    getDurationS(raw) <= MAX_MANOEUVRE_DURATION_S &&
    calculateMedian(speedsMps) > MAX_DRIFT_SPEED_MPS
  );
}

/** Moves the fixes of a stop to their median position, except those that approach or leave it. */
function collapseStop({ smoothed, raw }: Cluster): Fix[] {
  const center = { x: calculateMedian(raw.map(({ x }) => x)), y: calculateMedian(raw.map(({ y }) => y)) };
  const offsetsM = raw.map((fix) => getSeparationM(center, fix));
  const maxDriftM = DRIFT_PER_MEDIAN_OFFSET * calculateMedian(offsetsM);
  const arrivalIndex = offsetsM.findIndex((offsetM) => offsetM <= maxDriftM);
  const departureIndex = offsetsM.findLastIndex((offsetM) => offsetM <= maxDriftM);
  return smoothed.map((fix, index) =>
    index < arrivalIndex || index > departureIndex ? fix : { ...fix, ...center },
  );
}

/** Removes the distance that GPS drift adds while the vehicle stands still. `rawFixes` are `fixes` before smoothing. */
export function collapseStops(fixes: readonly Fix[], rawFixes: readonly Fix[]): Fix[] {
  function getCluster(startIndex: number, radiusM: number): Cluster {
    const smoothed = findCluster(fixes, startIndex, radiusM);
    return { smoothed, raw: rawFixes.slice(startIndex, startIndex + smoothed.length) };
  }

  if (getCluster(0, STOP_RADIUS_M).raw.length === fixes.length && isWandering(fixes))
    return fixes.slice(0, 1);
  const collapsedFixes: Fix[] = [];
  for (let index = 0; index < fixes.length; index = collapsedFixes.length) {
    let cluster = getCluster(index, STOP_RADIUS_M);
    // Advancing by a share of a moving cluster, not by one fix, keeps the time linear.
    const movingFixCount = Math.ceil(cluster.raw.length * MOVING_CLUSTER_ADVANCE);
    if (isStop(cluster) && isManoeuvre(cluster)) cluster = getCluster(index, MANOEUVRE_STOP_RADIUS_M);
    collapsedFixes.push(
      ...(isStop(cluster) ? collapseStop(cluster) : cluster.smoothed.slice(0, movingFixCount)),
    );
  }
  return collapsedFixes;
}
