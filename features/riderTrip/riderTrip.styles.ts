import { createThemedStyles } from '@/components/ui/theme';

export const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  eta: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.successSoft,
  },
  otpPanel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.accentSoft,
  },
  otpDigits: { flexDirection: 'row', gap: spacing.xs },
  otpCell: {
    minWidth: 34,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
  },
  driverTexts: { flex: 1, alignItems: 'flex-start' },
  driverName: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
