import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { interactionStyles } from './interactionStyles';
import { createThemedStyles, useTheme } from './theme';
import { getForegroundColor, type ForegroundTone } from './tones';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** Use `floating` over a map. */
  variant?: 'plain' | 'soft' | 'floating' | 'filled';
  tone?: ForegroundTone;
  /** An unread count, which is also appended to the accessibility label. */
  badgeCount?: number;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  tone = 'neutral',
  badgeCount = 0,
  isLoading = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = getForegroundColor(useTheme().colors, variant === 'filled' ? 'onAccent' : tone);
  const hasBadge = badgeCount > 0;

  return (
    <Pressable
      role="button"
      aria-label={
        hasBadge ? t('common.badgeLabel', { label: accessibilityLabel, badgeCount }) : accessibilityLabel
      }
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isDisabled && interactionStyles.disabled,
        pressed && interactionStyles.pressed,
        style,
      ]}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={color} /> : <Icon name={icon} color={color} />}
      {hasBadge && <CountBadge count={badgeCount} style={styles.badge} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  soft: { backgroundColor: colors.chip },
  floating: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  filled: { backgroundColor: colors.accent },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs, borderColor: colors.card },
}));
