import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera, type Details, type Region } from 'react-native-maps';

import { MARKER_CLEARANCE } from '@/constants/mapMarkers';
import type { MapCamera, MapSurfaceProps } from '@/types/map';

import { createMapStyle } from './createMapStyle';
import { toLatLng } from './toLatLng';

const INITIAL_ZOOM = 14;

/** Starts near `camera`, so that the world map does not show before the map is ready. */
function getInitialCamera(camera: MapCamera | null): Camera | undefined {
  const point = camera && ('center' in camera ? camera.center : camera.fitPoints[0]);
  return point ? { center: toLatLng(point), zoom: INITIAL_ZOOM, heading: 0, pitch: 0 } : undefined;
}

function applyCamera(map: MapView, camera: MapCamera, isAnimated: boolean): void {
  if ('fitPoints' in camera) {
    // Both platforms add this edgePadding to the mapPadding prop.
    map.fitToCoordinates(camera.fitPoints.map(toLatLng), {
      edgePadding: MARKER_CLEARANCE,
      animated: isAnimated,
    });
    return;
  }
  const nativeCamera = { ...camera, center: toLatLng(camera.center) };
  if (isAnimated) map.animateCamera(nativeCamera);
  else map.setCamera(nativeCamera);
}

export function NativeSurface({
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
  const mapRef = useRef<MapView>(null);
  const hasAppliedCamera = useRef(false);
  const isGestureActive = useRef(false);
  const [initialCamera] = useState(() => getInitialCamera(camera));
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const mapStyle = useMemo(() => createMapStyle(colors), [colors]);

  useEffect(() => {
    // Android throws when it fits bounds to a map that has no size yet.
    if (!mapRef.current || !camera || !isReady || height === 0) return;
    applyCamera(mapRef.current, camera, isAnimated && hasAppliedCamera.current);
    hasAppliedCamera.current = true;
  }, [camera, edgePadding, height, isAnimated, isReady]);

  function handleRegionChangeStart(_region: Region, { isGesture }: Details): void {
    if (!isGesture) return;
    isGestureActive.current = true;
    onGestureStart();
  }

  function handleRegionChangeComplete({ latitude, longitude }: Region): void {
    if (!isGestureActive.current) return;
    isGestureActive.current = false;
    onGestureEnd({ lat: latitude, lng: longitude });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      initialCamera={initialCamera}
      // Android's mapPadding setter dereferences the Google map, which is null until onMapReady.
      mapPadding={isReady ? edgePadding : undefined}
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={() => setIsReady(true)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onRegionChangeStart={handleRegionChangeStart}
      onRegionChangeComplete={handleRegionChangeComplete}
    >
      {children}
    </MapView>
  );
}
