import type { ComponentType, ReactNode } from 'react';

import type { MapColors } from '@/constants/theme';
import type { VehicleType } from '@/domain/account/vehicle';
import type { Point } from '@/domain/geo/point';

/** `zoom` is a Web Mercator zoom level: 12 shows a city district and 17 a street corner. */
export type MapCamera = { center: Point; zoom?: number } | { fitPoints: readonly Point[] };

/** The strips, in points, that other views cover. The camera uses the remaining area. */
export interface MapEdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapSurfaceProps {
  /**
   * Applied whenever its identity or `edgePadding` changes. A centre without `zoom` keeps the current zoom,
   * and null leaves the map where it is.
   */
  camera: MapCamera | null;
  edgePadding: MapEdgePadding;
  colors: MapColors;
  isInteractive: boolean;
  isAnimated: boolean;
  accessibilityLabel: string;
  /** Called when the user starts to pan or zoom. */
  onGestureStart: () => void;
  /** Called with the centre of the padded area when a user's gesture comes to rest. */
  onGestureEnd: (center: Point) => void;
  children?: ReactNode;
}

export type MapMarkerKind = 'pickup' | 'drop' | 'ownPosition' | VehicleType;

export interface MapMarkerProps {
  kind: MapMarkerKind;
  lat: number;
  lng: number;
  /** Degrees clockwise from north, unwrapped: the value can lie outside 0 to 360. */
  heading?: number;
  /** Duration of the movement to a new position; the default, 0, moves the marker at once. */
  transitionMs?: number;
  accessibilityLabel: string;
  testID?: string;
}

export interface MapPolylineProps {
  points: readonly Point[];
  color: string;
  width: number;
  isDashed: boolean;
}

/** The map primitives that an entry point supplies. Features use components/ui/map instead. */
export interface MapComponents {
  /** Fills its parent. Its children are `Marker` and `Polyline` elements. */
  Surface: ComponentType<MapSurfaceProps>;
  Marker: ComponentType<MapMarkerProps>;
  Polyline: ComponentType<MapPolylineProps>;
}
