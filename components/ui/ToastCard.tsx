import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ToastConfigParams } from 'react-native-toast-message';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import type { StatusTone } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface ToastCardProps extends ToastConfigParams<unknown> {
  tone: StatusTone;
  icon: IconName;
}

export function ToastCard({
  text1,
  text2,
  isVisible,
  tone,
  icon,
  onPress,
  hide,
}: ToastCardProps): ReactElement | null {
  const styles = useStyles();
  useAnnouncement(isVisible ? [text1, text2].filter(Boolean).join('. ') : undefined);

  // The library keeps a hidden toast mounted off screen, where screen readers would still reach it.
  if (!isVisible) return null;

  function handlePress(): void {
    onPress();
    hide();
  }

  return (
    <Pressable role="alert" onPress={handlePress} style={styles.toast} testID="toast">
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="label">{text1}</Text>
        {text2 ? (
          <Text variant="small" tone="muted">
            {text2}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  toast: {
    width: '92%',
    maxWidth: sizes.contentMaxWidth - 2 * spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  texts: { flex: 1 },
}));
