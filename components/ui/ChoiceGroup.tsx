import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import { ChoiceItem, type ChoiceContent } from './ChoiceItem';
import { FieldMessage } from './FieldMessage';
import { Text } from './Text';
import { createThemedStyles } from './theme';

export interface ChoiceOption<Value extends string | number> extends ChoiceContent {
  value: Value;
}

export interface ChoiceGroupProps<Value extends string | number> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** `rows` stack; `tiles` share one row; `segments` form a compact switcher; `chips` wrap. */
  layout?: 'rows' | 'tiles' | 'segments' | 'chips';
  error?: string;
}

/** A single choice with radio semantics. */
export function ChoiceGroup<Value extends string | number>({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
  layout = 'rows',
  error,
}: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View role="radiogroup" aria-label={label} style={styles[layout]}>
        {options.map(({ value: optionValue, ...content }) => {
          const itemProps = {
            ...content,
            isSelected: optionValue === value,
            onPress: () => onChange(optionValue),
          };
          return layout === 'chips' ? (
            <Chip key={optionValue} role="radio" {...itemProps} />
          ) : (
            <ChoiceItem key={optionValue} layout={layout} {...itemProps} />
          );
        })}
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  field: { gap: spacing.xs },
  rows: { gap: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  segments: { flexDirection: 'row', borderRadius: radii.lg, backgroundColor: colors.chip },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
