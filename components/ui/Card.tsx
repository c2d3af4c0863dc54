import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { interactionStyles } from './interactionStyles';
import { createThemedStyles, useTheme } from './theme';
import { getSurfaceColor, type StatusTone } from './tones';

interface CardProps {
  children: ReactNode;
  /** `list` fits ListRows and Dividers. */
  variant?: 'padded' | 'list';
  /** Fills the card with the tone's soft surface. */
  tone?: StatusTone;
  /** Makes the card one button, which must not contain other controls. */
  onPress?: () => void;
  /** Replaces the content for screen readers when `onPress` is set. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  variant = 'padded',
  tone,
  onPress,
  accessibilityLabel,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const toneStyle = tone && { backgroundColor: getSurfaceColor(colors, tone), borderColor: 'transparent' };
  const cardStyle = [styles.card, styles[variant], toneStyle, style];
  if (!onPress) return <View {...viewProps} style={cardStyle} />;

  return (
    <Pressable
      {...viewProps}
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && interactionStyles.pressed]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  card: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { gap: spacing.md, paddingVertical: spacing.lg },
  list: { paddingVertical: spacing.xs },
}));
