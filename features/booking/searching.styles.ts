import { css } from 'react-native-reanimated';

import { createThemedStyles } from '@/components/ui/theme';

export const PULSE_DURATION_MS = 2400;
const PULSE_SIZE = 104;
const PULSE_CORE_SIZE = 68;

export const searchingAnimations = css.create({
  pulse: {
    animationName: css.keyframes({
      from: { opacity: 0.5, transform: [{ scale: PULSE_CORE_SIZE / PULSE_SIZE }] },
      to: { opacity: 0, transform: [{ scale: 1 }] },
    }),
    animationDuration: PULSE_DURATION_MS,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-out',
    animationFillMode: 'backwards',
  },
});

export const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  pulse: { width: PULSE_SIZE, height: PULSE_SIZE, alignItems: 'center', justifyContent: 'center' },
  pulseRing: {
    position: 'absolute',
    width: PULSE_SIZE,
    height: PULSE_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.decoration,
    opacity: 0.08,
  },
  pulseCore: {
    width: PULSE_CORE_SIZE,
    height: PULSE_CORE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  track: { height: spacing.xs, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.chip },
  progress: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.decoration },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
}));
