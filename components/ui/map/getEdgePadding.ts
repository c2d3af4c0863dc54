import { MARKER_CLEARANCE } from '@/constants/mapMarkers';
import type { MapEdgePadding } from '@/types/map';

const MIN_CAMERA_HEIGHT = MARKER_CLEARANCE.top + MARKER_CLEARANCE.bottom + 48;

/**
 * Returns the padding for a map under top controls and a sheet. Fitting points into an area with no height
 * fails, so the top padding and then the bottom padding shrink to leave MIN_CAMERA_HEIGHT.
 */
export function getEdgePadding(mapHeight: number, topHeight: number, sheetHeight: number): MapEdgePadding {
  const maxTotalPadding = Math.max(0, mapHeight - MIN_CAMERA_HEIGHT);
  const bottom = Math.min(sheetHeight, maxTotalPadding);
  return { top: Math.min(topHeight, maxTotalPadding - bottom), right: 0, bottom, left: 0 };
}
