import autoImage from '@/assets/markers/auto.png';
import bikeImage from '@/assets/markers/bike.png';
import cabImage from '@/assets/markers/cab.png';
import dropImage from '@/assets/markers/drop.png';
import ownPositionImage from '@/assets/markers/ownPosition.png';
import pickupImage from '@/assets/markers/pickup.png';
import type { MapEdgePadding, MapMarkerKind } from '@/types/map';

interface MarkerAppearance {
  image: number;
  /** The point of the image that lies on the coordinate, as fractions of its width and height. */
  anchor: { x: number; y: number };
  zIndex: number;
}

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const PIN_TIP_ANCHOR = { x: 0.5, y: 0.9 };

export const MARKER_APPEARANCES: Record<MapMarkerKind, MarkerAppearance> = {
  ownPosition: { image: ownPositionImage, anchor: CENTER_ANCHOR, zIndex: 1 },
  bike: { image: bikeImage, anchor: CENTER_ANCHOR, zIndex: 2 },
  auto: { image: autoImage, anchor: CENTER_ANCHOR, zIndex: 2 },
  cab: { image: cabImage, anchor: CENTER_ANCHOR, zIndex: 2 },
  drop: { image: dropImage, anchor: PIN_TIP_ANCHOR, zIndex: 3 },
  pickup: { image: pickupImage, anchor: PIN_TIP_ANCHOR, zIndex: 3 },
};

/** Added to the edge padding when the camera fits points, so that their markers are fully visible. */
export const MARKER_CLEARANCE: MapEdgePadding = { top: 40, right: 48, bottom: 28, left: 48 };
