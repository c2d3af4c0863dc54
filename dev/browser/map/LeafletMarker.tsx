import { divIcon, marker as createMarker } from 'leaflet';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

import { MARKER_APPEARANCES } from '@/constants/mapMarkers';
import { useLeafletMap } from '@/dev/browser/map/LeafletMapContext';
import { MARKER_DRAWINGS } from '@/scripts/assets/markerDrawings';
import { useMarkerTransition } from '@/services/device/map/useMarkerTransition';
import type { MapMarkerProps } from '@/types/map';

/** Leaflet adds a marker's y position in pixels to its z-index offset. */
const Z_INDEX_STEP = 10_000;

/** Draws the SVG source of the native marker image, since the web bundler has no density variants. */
export const LeafletMarker = memo(function LeafletMarker({
  kind,
  lat,
  lng,
  heading = 0,
  transitionMs = 0,
  accessibilityLabel,
  testID,
}: MapMarkerProps): ReactElement {
  const map = useLeafletMap();
  const pose = useMarkerTransition({ lat, lng, heading }, transitionMs);
  const { anchor, zIndex } = MARKER_APPEARANCES[kind];
  const [element] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    createMarker(pose, {
      icon: divIcon({ html: element, className: '', iconSize: [0, 0] }),
      interactive: false,
      keyboard: false,
      zIndexOffset: zIndex * Z_INDEX_STEP,
    }),
  );

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.removeFrom(map);
  }, [map, marker]);

  useEffect(() => {
    marker.setLatLng([pose.lat, pose.lng]);
  }, [marker, pose.lat, pose.lng]);

  return createPortal(
    <img
      src={`data:image/svg+xml,${encodeURIComponent(MARKER_DRAWINGS[kind])}`}
      alt={accessibilityLabel}
      data-testid={testID}
      data-lat={lat}
      data-lng={lng}
      style={{
        display: 'block',
        transform: `translate(${-100 * anchor.x}%, ${-100 * anchor.y}%) rotate(${pose.heading}deg)`,
      }}
    />,
    element,
  );
});
