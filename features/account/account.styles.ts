import { createThemedStyles } from '@/components/ui/theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  factRow: { flexDirection: 'row', gap: spacing.md },
  photo: { alignItems: 'center' },
}));
