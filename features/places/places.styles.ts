import { createThemedStyles } from '@/components/ui/theme';

export const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  fields: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  results: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  rowActions: { flexDirection: 'row' },
  // A constant height keeps the map, which is centred above the sheet, from moving under the pin.
  pinPlace: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pinTexts: { flex: 1, justifyContent: 'center' },
  pinSkeleton: { gap: spacing.sm },
}));
