import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Point } from '@/domain/geo/point';

// Covers rounding, and the convergence of meridians within a few kilometres.
const DISTANCE_TOLERANCE_M = 1;

export interface BoundingBox {
  minLat: number;
  maxLat: number;
  minLng: number;
  maxLng: number;
}

/** Returns a box that holds every point within `radiusM` of the center. */
export function getBoundingBox({ lat, lng }: Point, radiusM: number): BoundingBox {
  const latOffset = (radiusM + DISTANCE_TOLERANCE_M) / METRES_PER_DEGREE;
  const lngOffset = latOffset / Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    minLat: lat - latOffset,
    maxLat: lat + latOffset,
    minLng: lng - lngOffset,
    maxLng: lng + lngOffset,
  };
}
