import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { interactionStyles } from './interactionStyles';
import { Text } from './Text';
import { createThemedStyles } from './theme';

export interface ChoiceContent {
  label: string;
  description?: string;
  icon?: IconName;
  /** Artwork before the label of a row, or above the label of a tile. */
  leading?: ReactNode;
  /** Replaces the radio mark of a row, as a fare does. A tile shows it under the label. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

interface ChoiceItemProps extends ChoiceContent {
  layout: 'rows' | 'tiles' | 'segments';
  isSelected: boolean;
  onPress: () => void;
}

/** One radio button of a ChoiceGroup. */
export function ChoiceItem({
  label,
  description,
  icon,
  leading,
  trailing,
  isDisabled = false,
  accessibilityLabel,
  testID,
  layout,
  isSelected,
  onPress,
}: ChoiceItemProps): ReactElement {
  const styles = useStyles();
  const isRow = layout === 'rows';
  const align = isRow ? 'left' : 'center';
  const iconTone = isSelected ? 'accent' : 'muted';

  return (
    <Pressable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [
        styles.item,
        styles[layout],
        isSelected && styles.selected,
        isDisabled && interactionStyles.disabled,
        pressed && interactionStyles.pressed,
      ]}
    >
      {leading}
      {icon && <Icon name={icon} size={layout === 'segments' ? 18 : 22} tone={iconTone} />}
      <View style={isRow ? styles.rowTexts : styles.centeredTexts}>
        <Text variant={isRow ? 'bodyStrong' : 'label'} align={align}>
          {label}
        </Text>
        {!isRow && trailing}
        {description ? (
          <Text variant={isRow ? 'small' : 'caption'} tone="muted" align={align}>
            {description}
          </Text>
        ) : null}
      </View>
      {isRow &&
        (trailing ?? <Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} tone={iconTone} />)}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  item: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  rows: {
    minHeight: sizes.button,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  tiles: {
    flex: 1,
    justifyContent: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  segments: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderColor: 'transparent',
    backgroundColor: 'transparent',
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  rowTexts: { flex: 1 },
  centeredTexts: { flexShrink: 1, maxWidth: '100%' },
}));
