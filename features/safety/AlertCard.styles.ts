import { createThemedStyles } from '@/components/ui/theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  details: { gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
