import { calculateMedian, calculateSum } from '@/domain/statistics';

import { getSeparationM, getTurnAngle, listSteps, type Fix, type Vector } from './track';

const STOP_RADIUS_M = 55;
/** Applies where the heading is steady, since a U-turn or a loop through a forecourt also stays in a small area. */
const STEADY_STOP_RADIUS_M = 25;
const MIN_STEADINESS = 0.5;
/** Drift may leave the stop's radius for a while without ending the stop, up to this multiple of it. */
const MAX_EXCURSION_RATIO = 2.3;
const MIN_STOP_DURATION_S = 48;
/** Displacement ÷ path length: slow traffic advances and lies above this, drift wanders and lies below. */
const MIN_MOVING_STRAIGHTNESS = 0.7;
const MIN_MOVE_M = 45;
const DRIFT_PER_MEDIAN_OFFSET = 2;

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

function isStop(cluster: readonly Fix[], minDurationS: number): boolean {
  const [first, last] = [cluster[0], cluster.at(-1)];
  if (!first || !last || last.timeS - first.timeS < minDurationS) return false;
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

function findStop(fixes: readonly Fix[], rawFixes: readonly Fix[], startIndex: number): Fix[] | undefined {
  const cluster = findCluster(fixes, startIndex, STOP_RADIUS_M);
  if (!isStop(cluster, MIN_STOP_DURATION_S)) return undefined;
  const isSteady =
    calculateSteadiness(rawFixes.slice(startIndex, startIndex + cluster.length)) > MIN_STEADINESS;
  if (!isSteady) return cluster;
  const smallCluster = findCluster(fixes, startIndex, STEADY_STOP_RADIUS_M);
  return isStop(smallCluster, MIN_STOP_DURATION_S) ? smallCluster : undefined;
}

/** Moves the fixes of a stop to their median position, except those that approach or leave it. */
function collapseStop(stop: readonly Fix[]): Fix[] {
  const centre = { x: calculateMedian(stop.map(({ x }) => x)), y: calculateMedian(stop.map(({ y }) => y)) };
  const offsetsM = stop.map((fix) => getSeparationM(centre, fix));
  const maxDriftM = DRIFT_PER_MEDIAN_OFFSET * calculateMedian(offsetsM);
  const arrivalIndex = offsetsM.findIndex((offsetM) => offsetM <= maxDriftM);
  const departureIndex = offsetsM.findLastIndex((offsetM) => offsetM <= maxDriftM);
  return stop.map((fix, index) =>
    index < arrivalIndex || index > departureIndex ? fix : { ...fix, ...centre },
  );
}

/** Removes the distance that GPS drift adds while the vehicle stands still. `rawFixes` are `fixes` before smoothing. */
export function collapseStops(fixes: readonly Fix[], rawFixes: readonly Fix[]): Fix[] {
  if (findCluster(fixes, 0, STOP_RADIUS_M).length === fixes.length && isStop(fixes, 0))
    return fixes.slice(0, 1);
  const collapsedFixes: Fix[] = [];
  for (let index = 0; index < fixes.length; index = collapsedFixes.length) {
    const stop = findStop(fixes, rawFixes, index);
    collapsedFixes.push(...(stop ? collapseStop(stop) : fixes.slice(index, index + 1)));
  }
  return collapsedFixes;
}
