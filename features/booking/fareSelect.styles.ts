import { createThemedStyles } from '@/components/ui/theme';

export const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  stopsBar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.border}, 0 2px 8px ${colors.shadow}`,
  },
  stop: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  stopDivider: { width: 1, height: spacing.xl, backgroundColor: colors.border },
  topUpRow: { marginVertical: -spacing.sm, paddingLeft: spacing.xs },
  skeletons: { gap: spacing.sm },
}));
