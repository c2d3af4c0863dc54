import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { interactionStyles } from './interactionStyles';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import type { ForegroundTone } from './tones';

const MAX_BADGE_COUNT = 9;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** Use `floating` over a map. */
  variant?: 'plain' | 'soft' | 'floating' | 'filled';
  tone?: ForegroundTone;
  /** An unread count, which is also appended to the accessibility label. */
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  tone = 'neutral',
  badgeCount = 0,
  isDisabled = false,
  style,
  testID,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasBadge = badgeCount > 0;

  return (
    <Pressable
      role="button"
      aria-label={
        hasBadge ? t('common.badgeLabel', { label: accessibilityLabel, badgeCount }) : accessibilityLabel
      }
      disabled={isDisabled}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isDisabled && interactionStyles.disabled,
        pressed && interactionStyles.pressed,
        style,
      ]}
    >
      <Icon name={icon} tone={variant === 'filled' ? 'onAccent' : tone} />
      {hasBadge && (
        <View aria-hidden style={styles.badge}>
          <Text variant="captionStrong" tone="onAccent" maxFontSizeMultiplier={1.2}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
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
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
