import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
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

export function ToastCard({ text1, isVisible, tone, icon, hide }: ToastCardProps): ReactElement | null {
  const styles = useStyles();
  useAnnouncement(isVisible ? text1 : undefined);

  // The library keeps a hidden toast mounted off screen, where screen readers would still reach it.
  if (!isVisible) return null;

  return (
    <Pressable role="alert" onPress={() => hide()} style={styles.toast} testID="toast">
      <IconTile icon={icon} tone={tone} />
      <Text variant="label" style={styles.message}>
        {text1}
      </Text>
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
  message: { flex: 1 },
}));
