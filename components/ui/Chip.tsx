import type { ReactElement } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { interactionStyles } from './interactionStyles';
import { Text } from './Text';
import { createThemedStyles } from './theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  role?: 'button' | 'radio';
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A pressable pill: a saved place, a quick reply, a preset amount. StatusBadge is the static counterpart. */
export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  isDisabled = false,
  role = 'button',
  accessibilityLabel,
  style,
  testID,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = isSelected ? 'accent' : 'neutral';

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selected,
        isDisabled && interactionStyles.disabled,
        pressed && interactionStyles.pressed,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.chip,
    backgroundColor: colors.chip,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  label: { flexShrink: 1 },
}));
