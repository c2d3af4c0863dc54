import { estimateRoadDistanceM } from '@/domain/geo/estimateRoute';
import { getTurnAngle, isGap, type Step } from '@/domain/meter/track';

/** The fraction by which the road across a gap exceeds the straight line, if the track turns by 1 radian or more at its ends. */
const MAX_GAP_DETOUR = 0.15;
/** Between these durations the headings lose their meaning, and the estimate shifts to the road factor. */
const SHORT_GAP_S = 300;
const LONG_GAP_S = 900;
const ADJACENT_GAP_ANGLE_SHARE = 0.5;
const MAX_ARC_EXCESS_M = 10;

/** Two adjacent gaps share the turn between them. */
function getEndAngle(step: Step, adjacentStep: Step | undefined): number {
  if (!adjacentStep) return 0;
  return getTurnAngle(step, adjacentStep) * (isGap(adjacentStep) ? ADJACENT_GAP_ANGLE_SHARE : 1);
}

function estimateGapM(gap: Step, turnAngle: number): number {
  const roadDistanceM = estimateRoadDistanceM(gap.distanceM);
  const curveDistanceM = Math.min(
    roadDistanceM,
    gap.distanceM * (1 + MAX_GAP_DETOUR * Math.min(1, turnAngle)),
  );
  const roadShare = Math.min(1, Math.max(0, (gap.durationS - SHORT_GAP_S) / (LONG_GAP_S - SHORT_GAP_S)));
  return curveDistanceM + roadShare * (roadDistanceM - curveDistanceM);
}

/**
 * Returns the distance driven during `step`: its length on a straight track, and more where the track
 * bends. `before` and `after` are the adjacent steps, if there are any.
 */
export function measureStepM(step: Step, before: Step | undefined, after: Step | undefined): number {
  const turnAngle = Math.hypot(getEndAngle(step, before), getEndAngle(step, after));
  if (isGap(step))
    return before || after ? estimateGapM(step, turnAngle) : estimateRoadDistanceM(step.distanceM);
  // An arc through an angle θ is longer than its chord by θ² / 24.
  return step.distanceM + Math.min(MAX_ARC_EXCESS_M, (step.distanceM * turnAngle ** 2) / 48);
}
