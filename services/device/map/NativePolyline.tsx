import { memo, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import { calculateDistanceM, type Point } from '@/domain/geo/point';
import type { MapPolylineProps } from '@/types/map';

import { toLatLng } from './toLatLng';

const DASH_PATTERN = [12, 8];

/** The approximate length on screen, in points, of a line that the camera fits. */
const FITTED_LINE_LENGTH = 320;

/** Google Maps measures `lineDashPattern` in pixels on Android and in metres on iOS. */
function getDashPattern(points: readonly Point[]): number[] {
  if (Platform.OS === 'android')
    return DASH_PATTERN.map((length) => PixelRatio.getPixelSizeForLayoutSize(length));

  const lineLengthM = points.reduce(
    (total, point, index) => total + calculateDistanceM(points[index - 1] ?? point, point),
    0,
  );
  return DASH_PATTERN.map((length) => length * Math.max(1, lineLengthM / FITTED_LINE_LENGTH));
}

export const NativePolyline = memo(function NativePolyline({
  points,
  color,
  width,
  isDashed,
}: MapPolylineProps): ReactElement {
  // Android ignores the removal of a dash pattern, so the key replaces the line instead.
  return (
    <Polyline
      key={String(isDashed)}
      coordinates={points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap={isDashed ? 'butt' : 'round'}
      lineJoin="round"
      lineDashPattern={isDashed ? getDashPattern(points) : undefined}
    />
  );
});
