import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { interactionStyles } from './interactionStyles';
import { createThemedStyles } from './theme';

const TRACK_WIDTH = 56;
const TRACK_PADDING = 4;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  accessibilityLabel: string;
  isDisabled?: boolean;
}

/** Unlike the platform switch, it moves only when `value` changes, so a refused change never shows as on. */
export function Switch({
  value: isOn,
  onValueChange,
  accessibilityLabel,
  isDisabled = false,
}: SwitchProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onValueChange(!isOn)}
      style={({ pressed }) => [
        styles.target,
        isDisabled && interactionStyles.disabled,
        pressed && interactionStyles.pressed,
      ]}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  target: { width: TRACK_WIDTH, height: sizes.touchTarget, justifyContent: 'center' },
  track: { padding: TRACK_PADDING, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  activeTrack: { backgroundColor: colors.success },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: colors.card },
}));
