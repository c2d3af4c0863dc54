import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { getSurfaceColor, type StatusTone } from './tones';

interface StatusBadgeProps {
  label: string;
  tone?: StatusTone;
  icon?: IconName;
}

export function StatusBadge({ label, tone = 'neutral', icon }: StatusBadgeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  // The outer row keeps the badge at its content width inside a column that stretches its children.
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: getSurfaceColor(colors, tone) }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="captionStrong" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  row: { flexDirection: 'row' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
}));
