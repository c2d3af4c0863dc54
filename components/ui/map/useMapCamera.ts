import { useEffect, useMemo, useState } from 'react';

import type { Point } from '@/domain/geo/point';
import type { MapCamera } from '@/types/map';

import { normalizeCamera } from './normalizeCamera';

type Gesture =
  { status: 'active' } | { status: 'ended'; camera: MapCamera; requestedCameraJson: string; endedAt: number };

interface MapCameraState {
  surfaceCamera: MapCamera | null;
  isMovedByUser: boolean;
  isGestureActive: boolean;
  startGesture: () => void;
  endGesture: (center: Point) => void;
  resetCamera: () => void;
}

/**
 * Arbitrates between `requestedCamera` and the user's gestures. The map stays where the user left it until
 * `requestedCamera` changes by value and `resumeDelayMs` has passed since the gesture ended.
 */
export function useMapCamera(requestedCamera: MapCamera, resumeDelayMs: number): MapCameraState {
  const requestedCameraJson = JSON.stringify(normalizeCamera(requestedCamera));
  const stableCamera = useMemo(
    () => JSON.parse(requestedCameraJson) as MapCamera | null,
    [requestedCameraJson],
  );
  const [gesture, setGesture] = useState<Gesture | null>(null);
  const endedGesture = gesture?.status === 'ended' ? gesture : null;
  const resumeAt =
    endedGesture && endedGesture.requestedCameraJson !== requestedCameraJson
      ? endedGesture.endedAt + resumeDelayMs
      : null;

  useEffect(() => {
    if (resumeAt === null) return undefined;
    const timer = setTimeout(() => setGesture(null), Math.max(0, resumeAt - Date.now()));
    return () => clearTimeout(timer);
  }, [resumeAt]);

  return {
    surfaceCamera: gesture ? (endedGesture?.camera ?? null) : stableCamera,
    isMovedByUser: gesture !== null,
    isGestureActive: gesture?.status === 'active',
    startGesture: () => setGesture({ status: 'active' }),
    endGesture: (center) =>
      setGesture({ status: 'ended', camera: { center }, requestedCameraJson, endedAt: Date.now() }),
    resetCamera: () => setGesture(null),
  };
}
