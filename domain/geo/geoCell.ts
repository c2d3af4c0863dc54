import { calculateDistanceM, METRES_PER_DEGREE, type Point } from '@/domain/geo/point';

const CELLS_PER_DEGREE = 200;
const INDEX_LENGTH = 5;
const CELL_HEIGHT_M = METRES_PER_DEGREE / CELLS_PER_DEGREE;
// Covers rounding at a cell border, and the curvature that clamping to a cell's bounds ignores.
const DISTANCE_TOLERANCE_M = 1;

export const MAX_GEO_CELL_LENGTH = 32;

/** Adjacent cells of one row, with both ends included. */
export type GeoCellRange = [firstCell: string, lastCell: string];

function getRow(lat: number): number {
  return Math.floor((lat + 90) * CELLS_PER_DEGREE);
}

function getColumn(lng: number): number {
  return Math.floor((lng + 180) * CELLS_PER_DEGREE);
}

function formatCell(row: number, column: number): string {
  return [row, column].map((index) => String(index).padStart(INDEX_LENGTH, '0')).join('_');
}

function clampToCell(degrees: number, cellStart: number): number {
  return Math.min(Math.max(degrees, cellStart), cellStart + 1 / CELLS_PER_DEGREE);
}

/** Returns the first and last column of `row` that come within `radiusM` of `center`. */
function findColumnSpan(center: Point, row: number, radiusM: number): [number, number] | null {
  const lat = clampToCell(center.lat, row / CELLS_PER_DEGREE - 90);
  const isInRadius = (column: number): boolean => {
    const lng = clampToCell(center.lng, column / CELLS_PER_DEGREE - 180);
    return Math.abs(lng) <= 180 && calculateDistanceM(center, { lat, lng }) <= radiusM + DISTANCE_TOLERANCE_M;
  };
  let firstColumn = getColumn(center.lng);
  let lastColumn = firstColumn;
  if (!isInRadius(firstColumn)) return null;
  while (isInRadius(firstColumn - 1)) firstColumn -= 1;
  while (isInRadius(lastColumn + 1)) lastColumn += 1;
  return [firstColumn, lastColumn];
}

/** Returns the id of the 0.005° grid cell that holds the point. Ids sort by row, then by column. */
export function getGeoCell({ lat, lng }: Point): string {
  return formatCell(getRow(lat), getColumn(lng));
}

/** Lists the cells that come within `radiusM` of `center`, without those that come within `innerRadiusM`. */
export function listGeoCellRanges(center: Point, radiusM: number, innerRadiusM?: number): GeoCellRange[] {
  const centerRow = getRow(center.lat);
  const rowCount = Math.ceil(radiusM / CELL_HEIGHT_M);
  const ranges: GeoCellRange[] = [];
  for (let row = centerRow - rowCount; row <= centerRow + rowCount; row += 1) {
    const outer = findColumnSpan(center, row, radiusM);
    if (!outer) continue;
    const inner = innerRadiusM === undefined ? null : findColumnSpan(center, row, innerRadiusM);
    const spans: [number, number][] = inner
      ? [
          [outer[0], inner[0] - 1],
          [inner[1] + 1, outer[1]],
        ]
      : [outer];
    for (const [first, last] of spans) {
      if (first <= last) ranges.push([formatCell(row, first), formatCell(row, last)]);
    }
  }
  return ranges;
}
