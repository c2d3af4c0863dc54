import { createThemedStyles } from '@/components/ui/theme';

export const usePlaceStyles = createThemedStyles(({ spacing, sizes }) => ({
  fields: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  results: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowActions: { flexDirection: 'row' },
  // A constant height keeps the map, which is centred above the sheet, from moving under the pin.
  pinPlace: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pinTexts: { flex: 1, justifyContent: 'center' },
  pinSkeleton: { gap: spacing.sm },
}));
