import { map as createMap, type Map as LeafletMap } from 'leaflet';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';

import { applyCamera, getPaddedCenter } from '@/dev/browser/map/camera';
import { LeafletMapContext } from '@/dev/browser/map/LeafletMapContext';
import { addPlaceLabels } from '@/dev/browser/map/placeLabels';
import { StreetLayer } from '@/dev/browser/map/StreetLayer';
import type { MapSurfaceProps } from '@/types/map';

export function LeafletSurface({
  camera,
  edgePadding,
  colors,
  isInteractive,
  isAnimated,
  accessibilityLabel,
  onGestureStart,
  onGestureEnd,
  children,
}: MapSurfaceProps): ReactElement {
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [size, setSize] = useState<DOMRectReadOnly | null>(null);
  const isApplyingCamera = useRef(false);
  const isGestureActive = useRef(false);

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const newMap = createMap(container, {
        attributionControl: false,
        zoomControl: false,
        keyboard: false,
        fadeAnimation: false,
        // During a zoom animation Leaflet ignores setView, and throws if the map is removed.
        zoomAnimation: false,
        trackResize: false,
        inertia: isAnimated,
        minZoom: 7,
        maxZoom: 18,
        zoomSnap: 0.25,
      });
      addPlaceLabels(newMap);
      // The navigator hides an inactive screen, which gives its map a size of zero.
      const observer = new ResizeObserver(([entry]) => {
        if (entry && entry.contentRect.height > 0) setSize(entry.contentRect);
      });
      observer.observe(container);
      setMap(newMap);
      return () => {
        observer.disconnect();
        newMap.remove();
      };
    },
    [isAnimated],
  );

  useEffect(() => {
    if (!map || map.getContainer().clientHeight === 0) return;
    isApplyingCamera.current = true;
    map.invalidateSize({ pan: false });
    if (camera) applyCamera(map, camera, edgePadding, isAnimated);
    isApplyingCamera.current = false;
  }, [map, size, camera, edgePadding, isAnimated]);

  useEffect(() => {
    if (!map) return undefined;
    const layer = new StreetLayer(colors).addTo(map);
    return () => void layer.removeFrom(map);
  }, [map, colors]);

  const handleMoveStart = useEffectEvent(() => {
    if (isApplyingCamera.current) return;
    isGestureActive.current = true;
    onGestureStart();
  });

  const handleMoveEnd = useEffectEvent(() => {
    if (!map || !isGestureActive.current) return;
    isGestureActive.current = false;
    onGestureEnd(getPaddedCenter(map, edgePadding));
  });

  useEffect(() => {
    const handlers = {
      dragstart: () => handleMoveStart(),
      zoomstart: () => handleMoveStart(),
      moveend: () => handleMoveEnd(),
    };
    map?.on(handlers);
    return () => void map?.off(handlers);
  }, [map]);

  const style = {
    '--map-land': colors.land,
    '--map-label': colors.label,
    pointerEvents: isInteractive ? 'auto' : 'none',
  } as CSSProperties;

  return (
    <div role="group" aria-label={accessibilityLabel} className="schematic-map" style={style}>
      <div ref={attachMap} />
      <span className="schematic-map-notice" style={{ bottom: edgePadding.bottom }}>
        Schematic map
      </span>
      {map && <LeafletMapContext value={map}>{children}</LeafletMapContext>}
    </div>
  );
}
