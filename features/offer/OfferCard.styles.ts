import { createThemedStyles } from '@/components/ui/theme';

export const useStyles = createThemedStyles(({ colors, spacing }) => ({
  backdrop: { justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  fare: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  acceptButton: { flexGrow: 4 },
  countdown: { alignItems: 'center', justifyContent: 'center' },
  countdownLabel: { position: 'absolute' },
}));
