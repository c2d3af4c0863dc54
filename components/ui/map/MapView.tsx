import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Point } from '@/domain/geo/point';
import type { MapCamera } from '@/types/map';

import { IconButton } from '../IconButton';
import type { StopKind } from '../StopSymbol';
import { createThemedStyles, useTheme } from '../theme';
import { CenterPin } from './CenterPin';
import { MapEdgePaddingContext } from './MapEdgePaddingContext';
import { useMapComponents } from './MapProvider';
import { useMapCamera } from './useMapCamera';

const CAMERA_RESUME_DELAY_MS = 10_000;

interface MapViewProps {
  /** Compared by value, so an inline object is fine. After a gesture the map shows its own recentre button. */
  camera: MapCamera;
  /** Makes the map a pin picker, with a fixed pin at the centre of the uncovered area. */
  centerPin?: StopKind;
  /** Called when the user starts to move the map. */
  onMoveStart?: () => void;
  /** Called when the user has moved or recentred the map. Do not feed the point back into `camera`. */
  onCenterChange?: (center: Point) => void;
  /** Set to false for a static picture of a route. */
  isInteractive?: boolean;
  accessibilityLabel?: string;
  /** Markers and RouteLines. Subscribe to a live position in a child, so that only that child renders again. */
  children?: ReactNode;
}

export function MapView({
  camera,
  centerPin,
  onMoveStart,
  onCenterChange,
  isInteractive = true,
  accessibilityLabel,
  children,
}: MapViewProps): ReactElement {
  const { t } = useTranslation();
  const { mapColors } = useTheme();
  const styles = useStyles();
  const { Surface } = useMapComponents();
  const edgePadding = use(MapEdgePaddingContext);
  const isMotionReduced = useReducedMotion();
  const cameraState = useMapCamera(camera, centerPin ? 0 : CAMERA_RESUME_DELAY_MS);

  function handleGestureStart(): void {
    cameraState.startGesture();
    onMoveStart?.();
  }

  function handleGestureEnd(center: Point): void {
    cameraState.endGesture(center);
    onCenterChange?.(center);
  }

  function handleRecenter(): void {
    cameraState.resetCamera();
    if ('center' in camera) onCenterChange?.(camera.center);
  }

  return (
    <View style={styles.map}>
      <Surface
        camera={cameraState.surfaceCamera}
        edgePadding={edgePadding}
        colors={mapColors}
        isInteractive={isInteractive}
        isAnimated={isInteractive && !isMotionReduced}
        accessibilityLabel={accessibilityLabel ?? t('common.map.label')}
        onGestureStart={handleGestureStart}
        onGestureEnd={handleGestureEnd}
      >
        {children}
      </Surface>
      {centerPin && (
        <View aria-hidden style={[styles.pinArea, edgePadding]}>
          <CenterPin kind={centerPin} isRaised={cameraState.isGestureActive} />
        </View>
      )}
      {cameraState.isMovedByUser && (
        <IconButton
          icon="locate"
          variant="floating"
          accessibilityLabel={t('common.map.recenter')}
          onPress={handleRecenter}
          style={[styles.recenterButton, { bottom: edgePadding.bottom }]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ mapColors, spacing }) => ({
  map: { height: '100%', overflow: 'hidden', backgroundColor: mapColors.land },
  pinArea: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  recenterButton: { position: 'absolute', right: spacing.lg, marginBottom: spacing.md },
}));
