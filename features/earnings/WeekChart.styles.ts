import { createThemedStyles } from '@/components/ui/theme';

export const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, gap: spacing.xs },
  bar: {
    minHeight: spacing.xs,
    marginHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.border,
  },
  filledBar: { backgroundColor: colors.decoration },
  todayBar: { backgroundColor: colors.accent },
}));
