import fc from 'fast-check';

import { movePoint } from '@/dev/simulator/route';
import { getGeoCell, listGeoCellRanges, MAX_GEO_CELL_LENGTH, type GeoCellRange } from '@/domain/geo/geoCell';
import { calculateDistanceM, INDIA_BOUNDS } from '@/domain/geo/point';
import { SEARCH_RADIUS_M } from '@/domain/ride/matching';

// Multiples of 0.0001° put one coordinate in fifty exactly on a cell border.
const generateDegrees = (min: number, max: number) =>
  fc.integer({ min: min * 10_000, max: max * 10_000 }).map((value) => value / 10_000);
const pointArbitrary = fc.record({
  lat: generateDegrees(INDIA_BOUNDS.minLat, INDIA_BOUNDS.maxLat),
  lng: generateDegrees(INDIA_BOUNDS.minLng, INDIA_BOUNDS.maxLng),
});
const distanceArbitrary = fc.integer({ min: 0, max: SEARCH_RADIUS_M });
const headingArbitrary = fc.integer({ min: 0, max: 359 });

function countMatches(ranges: GeoCellRange[], cell: string) {
  return ranges.filter(([first, last]) => first <= cell && cell <= last).length;
}

describe('getGeoCell', () => {
  it('changes every 0.005°', () => {
    const cell = getGeoCell({ lat: 12.9701, lng: 77.5901 });
    expect(getGeoCell({ lat: 12.9749, lng: 77.5949 })).toBe(cell);
    expect(getGeoCell({ lat: 12.9751, lng: 77.5949 })).not.toBe(cell);
    expect(getGeoCell({ lat: 12.9749, lng: 77.5951 })).not.toBe(cell);
  });

  it('fits the length that the rules allow', () => {
    expect(getGeoCell({ lat: 90, lng: 180 }).length).toBeLessThanOrEqual(MAX_GEO_CELL_LENGTH);
  });
});

describe('listGeoCellRanges', () => {
  it('includes the cell of a point at exactly radiusM', () => {
    fc.assert(
      fc.property(pointArbitrary, distanceArbitrary, headingArbitrary, (center, distanceM, heading) => {
        const point = movePoint(center, distanceM, heading);
        expect(
          countMatches(listGeoCellRanges(center, calculateDistanceM(center, point)), getGeoCell(point)),
        ).toBe(1);
      }),
      { numRuns: 2000 },
    );
  });

  it('lists each cell in either the disc or the ring around it', () => {
    fc.assert(
      fc.property(
        pointArbitrary,
        distanceArbitrary,
        distanceArbitrary,
        headingArbitrary,
        (center, innerRadiusM, distanceM, heading) => {
          const ranges = [
            ...listGeoCellRanges(center, innerRadiusM),
            ...listGeoCellRanges(center, SEARCH_RADIUS_M, innerRadiusM),
          ];
          expect(countMatches(ranges, getGeoCell(movePoint(center, distanceM, heading)))).toBe(1);
        },
      ),
      { numRuns: 2000 },
    );
  });
});
