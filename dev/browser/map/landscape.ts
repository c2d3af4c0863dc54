import { CRS, type LatLngLiteral, type Point } from 'leaflet';

import { createRandomSource } from '@/dev/browser/map/random';
import placeList from '@/functions/data/places/bengaluru.json';

/** The zoom level at which one pattern unit is one pixel. */
export const PATTERN_ZOOM = 17;

/** Pattern coordinates are relative to central Bengaluru, since a canvas computes in single precision. */
export const PATTERN_ORIGIN = CRS.EPSG3857.latLngToPoint({ lat: 12.975, lng: 77.592 }, PATTERN_ZOOM);

const AREA_RADIUS = 270;
const OUTLINE_VERTEX_COUNT = 72;

function projectToPattern(position: LatLngLiteral): Point {
  return CRS.EPSG3857.latLngToPoint(position, PATTERN_ZOOM).subtract(PATTERN_ORIGIN);
}

/** Returns a generated outline around each bundled place of `kind`. */
export function createAreaOutlines(kind: 'lake' | 'park'): Path2D {
  const outlines = new Path2D();
  for (const place of placeList.places.filter((candidate) => candidate.kind === kind)) {
    const center = projectToPattern(place);
    const phase = createRandomSource(center.x, center.y)() * 2 * Math.PI;
    const outline = new Path2D();
    for (let index = 0; index < OUTLINE_VERTEX_COUNT; index += 1) {
      const angle = (2 * Math.PI * index) / OUTLINE_VERTEX_COUNT;
      const distortion =
        0.22 * Math.sin(2 * angle + phase) +
        0.12 * Math.sin(3 * angle + 4 * phase) +
        0.04 * Math.sin(7 * angle);
      const radius = AREA_RADIUS * (1 + distortion);
      outline.lineTo(center.x + radius * Math.cos(angle), center.y + radius * Math.sin(angle));
    }
    outline.closePath();
    outlines.addPath(outline);
  }
  return outlines;
}
