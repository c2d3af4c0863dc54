import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from './Icon';
import { interactionStyles } from './interactionStyles';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { getSurfaceColor, type StatusTone } from './tones';
import { useAnnouncement } from './useAnnouncement';

const MIN_STRIP_HEIGHT = 28;

interface TopStripHostProps {
  /** The strip is hidden while this is undefined. */
  message: string | undefined;
  icon: IconName;
  tone: StatusTone;
  onPress?: () => void;
  children: ReactNode;
  testID?: string;
}

/**
 * Shows a strip under the status bar and adds its height to the top inset of `children`. They keep their
 * frame, which KeyboardAvoidingView assumes to start at the top of the window.
 */
export function TopStripHost({
  message,
  icon,
  tone,
  onPress,
  children,
  testID,
}: TopStripHostProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = getSurfaceColor(useTheme().colors, tone);
  const insets = useSafeAreaInsets();
  const [stripHeight, setStripHeight] = useState(MIN_STRIP_HEIGHT);
  const top = insets.top + (message ? stripHeight : 0);
  const contentInsets = useMemo(() => ({ ...insets, top }), [insets, top]);
  useAnnouncement(message);

  const row = (
    <View
      style={[styles.row, onPress && styles.pressableRow]}
      onLayout={({ nativeEvent }) => setStripHeight(nativeEvent.layout.height)}
    >
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="label" tone={tone} maxFontSizeMultiplier={1.3} style={styles.message}>
        {message}
      </Text>
      {onPress && <Icon name="chevron-forward" size={16} tone={tone} />}
    </View>
  );

  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {message ? (
        <View
          role="alert"
          style={[styles.strip, { paddingTop: insets.top, backgroundColor }]}
          testID={testID}
        >
          {onPress ? (
            <Pressable
              role="button"
              onPress={() => onPress()}
              style={({ pressed }) => pressed && interactionStyles.pressed}
            >
              {row}
            </Pressable>
          ) : (
            row
          )}
        </View>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  strip: { position: 'absolute', top: 0, right: 0, left: 0 },
  row: {
    minHeight: MIN_STRIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  pressableRow: { minHeight: sizes.touchTarget },
  message: { flexShrink: 1 },
}));
