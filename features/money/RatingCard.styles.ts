import { createThemedStyles } from '@/components/ui/theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  card: { alignItems: 'center', gap: spacing.sm },
}));
