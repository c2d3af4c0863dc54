import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Point, type PositionSample } from '@/domain/geo/point';
import { calculateMedian } from '@/domain/statistics';

const MAX_ACCURACY_M = 100;
export const NOMINAL_INTERVAL_S = 4;
const MIN_REAL_INTERVAL_S = 0.9;
const MIN_BURST_FIX_COUNT = 3;
/** A longer interval between two fixes is a gap. */
const MAX_INTERVAL_S = 30;

/** Metres east and north of the track's origin. */
export interface Vector {
  x: number;
  y: number;
}

export interface Fix extends Vector {
  timeS: number;
}

/** The displacement between two fixes. */
export interface Step extends Vector {
  from: Fix;
  to: Fix;
  distanceM: number;
  durationS: number;
}

export interface Projection {
  toVector(point: Point): Vector;
  toPoint(vector: Vector): Point;
}

/** Returns an equirectangular projection, accurate to 0.5% within 50 km of `origin` in India. */
export function createProjection(origin: Point): Projection {
  const metresPerLngDegree = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    toVector: ({ lat, lng }) => ({
      x: (lng - origin.lng) * metresPerLngDegree,
      y: (lat - origin.lat) * METRES_PER_DEGREE,
    }),
    toPoint: ({ x, y }) => ({
      lat: origin.lat + y / METRES_PER_DEGREE,
      lng: origin.lng + x / metresPerLngDegree,
    }),
  };
}

export function getSeparationM(first: Vector, second: Vector): number {
  return Math.sqrt((second.x - first.x) ** 2 + (second.y - first.y) ** 2);
}

export function createStep(from: Fix, to: Fix): Step {
  return {
    from,
    to,
    x: to.x - from.x,
    y: to.y - from.y,
    distanceM: getSeparationM(from, to),
    durationS: to.timeS - from.timeS,
  };
}

/** Step i leads from fix i to fix i + 1. */
export function listSteps(fixes: readonly Fix[]): Step[] {
  return fixes.slice(1).map((to, index) => createStep(fixes[index] ?? to, to));
}

export function getSpeedMps({ distanceM, durationS }: Step): number {
  return distanceM / Math.max(1, durationS);
}

export function isGap(step: Step): boolean {
  return step.durationS > MAX_INTERVAL_S;
}

/** Starts a new section at each step for which `isBoundary` holds. */
export function splitAtSteps(fixes: readonly Fix[], isBoundary: (step: Step) => boolean): Fix[][] {
  const sections = [fixes.slice(0, 1)];
  for (const step of listSteps(fixes)) {
    if (isBoundary(step)) sections.push([]);
    sections.at(-1)?.push(step.to);
  }
  return sections;
}

/** Returns the signed angle from `first` to `second`, in radians from -π to π. */
export function getTurnAngle(first: Vector, second: Vector): number {
  return Math.atan2(first.x * second.y - first.y * second.x, first.x * second.x + first.y * second.y);
}

/** Removes each lone sample that returns to an exact earlier position: a cached fix with a new timestamp. */
function removeStaleSamples(samples: readonly PositionSample[]): PositionSample[] {
  const seenPositions = new Set<string>();
  const isRepeated = samples.map(({ lat, lng }) => {
    const position = `${lat},${lng}`;
    const wasSeen = seenPositions.has(position);
    seenPositions.add(position);
    return wasSeen;
  });
  return samples.filter(
    (_, index) => !isRepeated[index] || isRepeated[index - 1] || (isRepeated[index + 1] ?? true),
  );
}

/** Returns the valid samples in time order, each once. Inaccurate ones are dropped unless they are the majority. */
export function selectUsableSamples(samples: readonly PositionSample[]): PositionSample[] {
  const distinctSamples = samples
    .filter(({ lat, lng, at }) => Number.isFinite(lat + lng + at) && (lat !== 0 || lng !== 0))
    .sort((first, second) => first.at - second.at)
    .filter(({ lat, lng, at }, index, sortedSamples) => {
      const previous = sortedSamples[index - 1];
      return at !== previous?.at || lat !== previous.lat || lng !== previous.lng;
    });
  const accurateSamples = distinctSamples.filter(({ accuracyM }) => (accuracyM ?? 0) <= MAX_ACCURACY_M);
  return removeStaleSamples(
    accurateSamples.length * 2 > distinctSamples.length ? accurateSamples : distinctSamples,
  );
}

/** Spaces each burst of nearly simultaneous fixes evenly over the time since the fix before it. */
function spreadBursts(fixes: readonly Fix[]): Fix[] {
  const bursts = splitAtSteps(fixes, ({ durationS }) => durationS >= MIN_REAL_INTERVAL_S);
  return bursts.flatMap((burst, burstIndex) => {
    const [previous, last] = [bursts[burstIndex - 1]?.at(-1), burst.at(-1)];
    if (!previous || !last || burst.length < MIN_BURST_FIX_COUNT) return burst;
    const intervalS = (last.timeS - previous.timeS) / burst.length;
    return burst.map((fix, index) => ({ ...fix, timeS: previous.timeS + (index + 1) * intervalS }));
  });
}

/**
 * Projects `samples`. Timestamps that are closer together than a receiver produces them, as in a
 * replayed batch, give only the order, so those fixes are spaced at the nominal interval.
 */
export function createFixes(samples: readonly PositionSample[], projection: Projection): Fix[] {
  const fixes = samples.map((sample): Fix => {
    const { x, y } = projection.toVector(sample);
    return { x, y, timeS: sample.at / 1000 };
  });
  if (calculateMedian(listSteps(fixes).map(({ durationS }) => durationS)) >= MIN_REAL_INTERVAL_S)
    return spreadBursts(fixes);
  return fixes.map(({ x, y }, index) => ({ x, y, timeS: index * NOMINAL_INTERVAL_S }));
}
