import { createThemedStyles } from '@/components/ui/theme';

export const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  answer: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.successSoft,
  },
}));
