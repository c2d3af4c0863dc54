import { createThemedStyles } from '@/components/ui/theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  profileRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  factRow: { flexDirection: 'row', gap: spacing.md },
  rowText: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: { alignItems: 'center' },
}));
