import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { interactionStyles } from './interactionStyles';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { getForegroundColor, type ForegroundTone } from './tones';

const LABEL_TONES = {
  filled: 'onAccent',
  outline: 'neutral',
  text: 'accent',
  danger: 'onAccent',
  dangerOutline: 'danger',
  dangerText: 'danger',
} as const satisfies Record<string, ForegroundTone>;

const LABEL_VARIANTS = { small: 'label', medium: 'bodyStrong', large: 'subheading' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `filled` or `danger` button. */
  variant?: keyof typeof LABEL_TONES;
  size?: keyof typeof LABEL_VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'medium',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const tone = isDisabled ? 'muted' : LABEL_TONES[variant];
  const disabledStyle =
    LABEL_TONES[variant] === 'onAccent' ? styles.disabledFill : interactionStyles.disabled;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        styles[variant],
        isDisabled && disabledStyle,
        pressed && interactionStyles.pressed,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={getForegroundColor(colors, tone)} />}
      {!isLoading && icon && <Icon name={icon} size={size === 'small' ? 18 : 20} tone={tone} />}
      <Text variant={LABEL_VARIANTS[size]} tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  label: { flexShrink: 1 },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.md },
  medium: { minHeight: sizes.button },
  large: { minHeight: sizes.largeButton },
  filled: { backgroundColor: colors.accent },
  outline: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.border },
  text: {},
  danger: { backgroundColor: colors.danger },
  dangerOutline: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.border },
  dangerText: {},
  disabledFill: { backgroundColor: colors.chip },
}));
