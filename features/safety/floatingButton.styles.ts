import { createThemedStyles } from '@/components/ui/theme';

export const useStyles = createThemedStyles(({ colors, radii }) => ({
  button: { borderRadius: radii.pill, borderWidth: 1, boxShadow: `0 2px 8px ${colors.shadow}` },
}));
