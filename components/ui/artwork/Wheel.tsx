import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { artworkColors as colors } from '@/constants/theme';

/** The y coordinate of the road in the 120 × 80 box that every vehicle shape uses. */
const GROUND_Y = 73;

interface WheelProps {
  centerX: number;
  radius: number;
  rimRatio?: number;
}

export function Wheel({ centerX, radius, rimRatio = 0.56 }: WheelProps): ReactElement {
  const rimRadius = radius * rimRatio;
  const spokeRadius = rimRadius * 0.6;
  const spokeInterval = (2 * Math.PI * spokeRadius) / 5;

  return (
    <G transform={`translate(${centerX} ${GROUND_Y - radius})`}>
      <Circle r={radius - 0.5} fill={colors.tyre} stroke={colors.tread} />
      <Circle r={rimRadius} fill={colors.chrome} />
      <Circle
        r={spokeRadius}
        fill="none"
        stroke={colors.graphite}
        strokeWidth={rimRadius * 0.48}
        strokeDasharray={[spokeInterval * 0.68, spokeInterval * 0.32]}
      />
      <Circle r={rimRadius * 0.16} fill={colors.graphite} />
    </G>
  );
}
