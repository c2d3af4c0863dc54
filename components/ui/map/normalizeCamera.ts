import type { MapCamera } from '@/types/map';

const DEFAULT_ZOOM = 15.5;

/** About 330 m. Limits the zoom when the points to fit are close together or identical. */
const MIN_SPAN_DEGREES = 0.003;

function getRange(values: number[]): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const margin = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return [min - margin, max + margin];
}

/** Fills in the default zoom and reduces `fitPoints` to two corners. Returns null for empty `fitPoints`. */
export function normalizeCamera(camera: MapCamera): MapCamera | null {
  if ('center' in camera) {
    return { center: { lat: camera.center.lat, lng: camera.center.lng }, zoom: camera.zoom ?? DEFAULT_ZOOM };
  }
  if (camera.fitPoints.length === 0) return null;

  const [south, north] = getRange(camera.fitPoints.map(({ lat }) => lat));
  const [west, east] = getRange(camera.fitPoints.map(({ lng }) => lng));
  return {
    fitPoints: [
      { lat: south, lng: west },
      { lat: north, lng: east },
    ],
  };
}
