import { createThemedStyles } from '@/components/ui/theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
