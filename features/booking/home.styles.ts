import { createThemedStyles } from '@/components/ui/theme';

export const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  pickupField: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  floatingField: { flex: 1, borderRadius: radii.pill, boxShadow: `0 2px 8px ${colors.shadow}` },
  destinationButton: {
    minHeight: sizes.largeButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: colors.accentSoft,
  },
  destinationArrow: {
    padding: spacing.sm + 2,
    borderRadius: radii.md + 2,
    backgroundColor: colors.accent,
  },
  nearbyRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.xs },
  // The row scrolls under the sheet's padding.
  shortcuts: { marginHorizontal: -spacing.lg },
  shortcutsContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
