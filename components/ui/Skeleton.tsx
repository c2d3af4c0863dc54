import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { useTheme } from './theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** A pulsing placeholder block. SkeletonList lays several out as rows. */
export function Skeleton({ width = '100%', height = 16, radius }: SkeletonProps): ReactElement {
  const { colors, radii } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius ?? radii.sm, backgroundColor: colors.border },
        !isMotionReduced && animations.pulse,
      ]}
    />
  );
}

const animations = css.create({
  pulse: {
    animationName: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0.45 } }),
    animationDuration: 800,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});
