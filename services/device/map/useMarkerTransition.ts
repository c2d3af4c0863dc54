import { useEffect, useRef, useState } from 'react';

import type { Point } from '@/domain/geo/point';

/** 25 frames a second: a marker moves a few points a second, and each frame is a native update. */
const FRAME_INTERVAL_MS = 40;

/** The turn completes in the first fifth of the transition, so the vehicle does not move sideways. */
const TURN_FRACTION = 0.2;

interface MarkerPose extends Point {
  heading: number;
}

function interpolatePose(from: MarkerPose, to: MarkerPose, progress: number): MarkerPose {
  if (progress >= 1) return to;
  return {
    lat: from.lat + (to.lat - from.lat) * progress,
    lng: from.lng + (to.lng - from.lng) * progress,
    heading: from.heading + (to.heading - from.heading) * Math.min(1, progress / TURN_FRACTION),
  };
}

/** Returns the pose to draw while the marker moves from its current pose to the target over `durationMs`. */
export function useMarkerTransition({ lat, lng, heading }: MarkerPose, durationMs: number): MarkerPose {
  const [pose, setPose] = useState({ lat, lng, heading });
  // Not useEffectEvent: in a memo component, React 19.2 keeps the callback of the first render.
  const poseRef = useRef(pose);

  useEffect(() => {
    const startPose = poseRef.current;
    const isAtTarget = startPose.lat === lat && startPose.lng === lng && startPose.heading === heading;
    if (durationMs === 0 || isAtTarget) return undefined;

    const startedAt = performance.now();
    const timer = setInterval(() => {
      const progress = (performance.now() - startedAt) / durationMs;
      poseRef.current = interpolatePose(startPose, { lat, lng, heading }, progress);
      setPose(poseRef.current);
      if (progress >= 1) clearInterval(timer);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [lat, lng, heading, durationMs]);

  return durationMs === 0 ? { lat, lng, heading } : pose;
}
