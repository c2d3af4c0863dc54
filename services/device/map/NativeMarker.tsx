import { memo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';

import { MARKER_APPEARANCES } from '@/constants/mapMarkers';
import type { MapMarkerProps } from '@/types/map';

import { toLatLng } from './toLatLng';
import { useMarkerTransition } from './useMarkerTransition';

export const NativeMarker = memo(function NativeMarker({
  kind,
  lat,
  lng,
  heading = 0,
  transitionMs = 0,
  accessibilityLabel,
  testID,
}: MapMarkerProps): ReactElement {
  const pose = useMarkerTransition({ lat, lng, heading }, transitionMs);
  const { image, anchor, zIndex } = MARKER_APPEARANCES[kind];

  // Android implements only `image`. On iOS `image` is a view, while `icon` is a plain bitmap.
  const imageProps = Platform.OS === 'ios' ? { icon: image } : { image };

  return (
    <Marker
      {...imageProps}
      coordinate={toLatLng(pose)}
      rotation={pose.heading}
      anchor={anchor}
      zIndex={zIndex}
      flat
      tracksViewChanges={false}
      tappable={false}
      accessibilityLabel={accessibilityLabel}
      testID={testID}
    />
  );
});
