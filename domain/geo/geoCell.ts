import type { Point } from '@/domain/geo/point';

const CELLS_PER_DEGREE = 200;
const INDEX_LENGTH = 5;

export const MAX_GEO_CELL_LENGTH = 32;

/** Returns the id of the 0.005° grid cell that holds the point. Ids sort by row, then by column. */
export function getGeoCell({ lat, lng }: Point): string {
  return [lat + 90, lng + 180]
    .map((degrees) => String(Math.floor(degrees * CELLS_PER_DEGREE)).padStart(INDEX_LENGTH, '0'))
    .join('_');
}
