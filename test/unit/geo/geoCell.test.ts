import fc from 'fast-check';

import { movePoint } from '@/dev/simulator/route';
import { getBoundingBox } from '@/domain/geo/boundingBox';
import { getGeoCell, MAX_GEO_CELL_LENGTH } from '@/domain/geo/geoCell';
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

describe('getBoundingBox', () => {
  it('holds the cell and longitude of a point at exactly radiusM', () => {
    fc.assert(
      fc.property(pointArbitrary, distanceArbitrary, headingArbitrary, (center, distanceM, heading) => {
        const point = movePoint(center, distanceM, heading);
        const { minLat, maxLat, minLng, maxLng } = getBoundingBox(center, calculateDistanceM(center, point));
        const cells = [{ lat: minLat, lng: minLng }, point, { lat: maxLat, lng: maxLng }].map(getGeoCell);
        expect(cells).toEqual([...cells].sort());
        expect(point.lng).toBeGreaterThanOrEqual(minLng);
        expect(point.lng).toBeLessThanOrEqual(maxLng);
      }),
      { numRuns: 2000 },
    );
  });
});
