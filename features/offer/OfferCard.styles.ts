import { createThemedStyles } from '@/components/ui/theme';

export const useStyles = createThemedStyles(({ colors, spacing }) => ({
  backdrop: { justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  fare: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  declineButton: { flexGrow: 1 },
  acceptButton: { flexGrow: 4 },
  countdown: { alignItems: 'center', justifyContent: 'center' },
  countdownLabel: { position: 'absolute' },
}));
