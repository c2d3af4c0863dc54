import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ToastConfigParams } from 'react-native-toast-message';

import { darkTheme, lightTheme } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { getForegroundColor, type StatusTone } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface ToastCardProps extends ToastConfigParams<unknown> {
  tone: StatusTone;
  icon: IconName;
}

/** Has inverted colours to stand out from cards, and lets touches through to the controls under it. */
export function ToastCard({ text1: message, isVisible, tone, icon }: ToastCardProps): ReactElement | null {
  const styles = useStyles();
  const invertedTheme = useTheme().isDark ? lightTheme : darkTheme;
  useAnnouncement(isVisible ? message : undefined);

  // The library keeps a hidden toast mounted off screen, where screen readers would still reach it.
  if (!isVisible) return null;

  return (
    <View role="alert" style={styles.toast} testID="toast">
      <Icon name={icon} color={getForegroundColor(invertedTheme.colors, tone)} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  toast: {
    width: '92%',
    maxWidth: sizes.contentMaxWidth - 2 * spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.text,
    boxShadow: `0 6px 20px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  message: { flex: 1, color: colors.canvas },
}));
