export interface Point {
  lat: number;
  lng: number;
}

export interface Place extends Point {
  label: string;
}

export interface PositionSample extends Point {
  /** Capture time in epoch milliseconds. */
  at: number;
  accuracyM: number | null;
}

export interface Position extends PositionSample {
  /** Degrees clockwise from north, in [0, 360). */
  heading: number;
}

export const INDIA_BOUNDS = { minLat: 6.5, maxLat: 37.5, minLng: 68, maxLng: 97.5 } as const;
export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
/** Along a meridian. */
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function isInIndia({ lat, lng }: Point): boolean {
  const { minLat, maxLat, minLng, maxLng } = INDIA_BOUNDS;
  return lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng;
}

/** Returns the haversine distance. */
export function calculateDistanceM(from: Point, to: Point): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latSine ** 2 + cosineProduct * lngSine ** 2)));
}

export function roundPoint({ lat, lng }: Point, decimalCount: number): Point {
  return { lat: Number(lat.toFixed(decimalCount)), lng: Number(lng.toFixed(decimalCount)) };
}

/** Without the precise location permission, Android reports an accuracy of 2 km, and iOS of 1 to 20 km. */
const MIN_APPROXIMATE_ACCURACY_M = 1_000;

export function isApproximate({ accuracyM }: Pick<PositionSample, 'accuracyM'>): boolean {
  return (accuracyM ?? 0) >= MIN_APPROXIMATE_ACCURACY_M;
}
