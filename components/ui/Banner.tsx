import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { getSurfaceColor, type StatusTone } from './tones';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<StatusTone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  message: string;
  title?: string;
  /** Screen readers announce `warning` and `danger` banners when they appear. */
  tone?: StatusTone;
  icon?: IconName;
  action?: ButtonProps;
  testID?: string;
}

export function Banner({ message, title, tone = 'info', icon, action, testID }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isAlert = tone === 'warning' || tone === 'danger';
  useAnnouncement(isAlert ? (title ?? message) : undefined);

  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: getSurfaceColor(colors, tone) }]}
      testID={testID}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} tone={tone} />
      <View style={styles.content}>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="small">{message}</Text>
        {action && <Button variant="outline" size="small" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  banner: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.lg },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
}));
