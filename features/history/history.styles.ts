import { createThemedStyles } from '@/components/ui/theme';

export const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  map: {
    height: 200,
    overflow: 'hidden',
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
