import { latLngBounds, point, type Map as LeafletMap, type Point as PixelPoint } from 'leaflet';

import { MARKER_CLEARANCE } from '@/constants/mapMarkers';
import type { Point } from '@/domain/geo/point';
import type { MapCamera, MapEdgePadding } from '@/types/map';

/** Returns the offset from the container's centre to the centre of the padded area. */
function getCenterOffset({ top, right, bottom, left }: MapEdgePadding): PixelPoint {
  return point(left - right, top - bottom).divideBy(2);
}

export function getPaddedCenter(map: LeafletMap, edgePadding: MapEdgePadding): Point {
  const { lat, lng } = map.unproject(map.project(map.getCenter()).add(getCenterOffset(edgePadding)));
  return { lat, lng };
}

export function applyCamera(
  map: LeafletMap,
  camera: MapCamera,
  edgePadding: MapEdgePadding,
  isAnimated: boolean,
): void {
  // With `animate` unset, Leaflet animates only pans that are shorter than the viewport.
  const options = isAnimated ? { duration: 0.5 } : { animate: false };

  if ('center' in camera) {
    const zoom = camera.zoom ?? map.getZoom();
    const center = map.project(camera.center, zoom).subtract(getCenterOffset(edgePadding));
    map.setView(map.unproject(center, zoom), zoom, options);
    return;
  }
  map.fitBounds(latLngBounds([...camera.fitPoints]), {
    ...options,
    paddingTopLeft: [edgePadding.left + MARKER_CLEARANCE.left, edgePadding.top + MARKER_CLEARANCE.top],
    paddingBottomRight: [
      edgePadding.right + MARKER_CLEARANCE.right,
      edgePadding.bottom + MARKER_CLEARANCE.bottom,
    ],
  });
}
