import { createThemedStyles } from '@/components/ui/theme';

export const MIN_BANNER_HEIGHT = 28;

export const useStyles = createThemedStyles(({ colors, spacing }) => ({
  banner: { position: 'absolute', top: 0, right: 0, left: 0, backgroundColor: colors.warningSoft },
  row: {
    minHeight: MIN_BANNER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  message: { flexShrink: 1 },
}));
