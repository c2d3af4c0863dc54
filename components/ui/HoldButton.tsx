import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon, type IconName } from './Icon';
import { interactionStyles } from './interactionStyles';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';

const HOLD_DURATION_MS = 1000;

// The progress bar is the only feedback on the remaining time, so it also runs with reduced motion.
const PROGRESS_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface HoldButtonProps {
  label: string;
  onConfirm: () => void;
  tone?: 'accent' | 'danger';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

/** In a browser, a click from a keyboard or a screen reader has a click count (`detail`) of 0. */
function isNonPointerClick({ nativeEvent }: GestureResponderEvent): boolean {
  return 'detail' in nativeEvent && nativeEvent.detail === 0;
}

/**
 * Calls `onConfirm` after a one-second hold; a tap only shows a hint. Activation by a screen reader or a
 * keyboard (or `dispatchEvent('click')` in Playwright) confirms at once.
 */
export function HoldButton({
  label,
  onConfirm,
  tone = 'accent',
  icon,
  isLoading = false,
  isDisabled = false,
  testID,
}: HoldButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [wasReleasedEarly, setWasReleasedEarly] = useState(false);
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const isInactive = isDisabled || isLoading;

  function confirmAction(): void {
    if (isInactive) return;
    setWasReleasedEarly(false);
    onConfirm();
  }

  function handlePress(event: GestureResponderEvent): void {
    if (isNonPointerClick(event)) confirmAction();
    else setWasReleasedEarly(true);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      accessibilityActions={[{ name: 'activate', label }]}
      onAccessibilityAction={confirmAction}
      onAccessibilityTap={confirmAction}
      disabled={isInactive}
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={() => progress.set(withTiming(1, PROGRESS_TIMING))}
      onPressOut={() => progress.set(withTiming(0))}
      onPress={handlePress}
      onLongPress={confirmAction}
      testID={testID}
      style={[styles.button, { backgroundColor: colors[tone] }, isDisabled && interactionStyles.disabled]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.progress, progressStyle]} />
      <View style={styles.labelRow}>
        {isLoading && <ActivityIndicator aria-hidden color={colors.onAccent} />}
        {!isLoading && icon && <Icon name={icon} size={20} tone="onAccent" />}
        <Text variant="subheading" tone="onAccent" align="center" selectable={false} style={styles.label}>
          {label}
        </Text>
      </View>
      <Text variant="captionStrong" tone="onAccent" align="center" selectable={false}>
        {t(wasReleasedEarly ? 'common.keepHolding' : 'common.holdHint')}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  button: {
    minHeight: sizes.largeButton,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  progress: { backgroundColor: colors.text, opacity: 0.4, transformOrigin: 'left' },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
}));
