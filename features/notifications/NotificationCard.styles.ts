import { createThemedStyles } from '@/components/ui/theme';

export const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: spacing.md,
  },
  readCard: { backgroundColor: colors.canvas },
  time: { marginTop: spacing.xs },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
