import { createThemedStyles } from '@/components/ui/theme';

export const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  // The hero takes the spare height, so it shrinks when the keyboard opens.
  hero: { flexGrow: 1, overflow: 'hidden', borderRadius: radii.xxl, backgroundColor: colors.accentSoft },
  brand: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg, paddingBottom: 0 },
  scene: { flexGrow: 3, minHeight: 88, maxHeight: 240 },
  resendCountdown: { paddingVertical: spacing.md },
}));
