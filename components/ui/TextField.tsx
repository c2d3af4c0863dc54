import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only, as in a search box or a chat composer. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** Fixed text before the value, such as `+91` or `₹`. */
  prefix?: string;
  /** Uses title-sized text, for an amount. */
  isLarge?: boolean;
  /** Shows several lines of an empty `multiline` field. */
  isTall?: boolean;
  leading?: ReactNode;
  /** Usually an IconButton. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  prefix,
  isLarge = false,
  isTall = false,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          inputProps.editable === false && styles.readOnlyBox,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        {leading}
        {icon && <Icon name={icon} size={20} tone="muted" />}
        {prefix ? <Text variant={isLarge ? 'title' : 'bodyStrong'}>{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isLarge && styles.largeInput,
            inputProps.multiline && styles.multilineInput,
            isTall && styles.tallInput,
          ]}
        />
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, typography }) => ({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  readOnlyBox: { borderColor: colors.border, backgroundColor: colors.chip },
  // The accent is too close to the error colour to mark focus.
  focusedBox: { borderColor: colors.text, boxShadow: `inset 0 0 0 1px ${colors.text}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  largeInput: {
    fontSize: typography.title.fontSize,
    fontWeight: typography.title.fontWeight,
    paddingVertical: spacing.lg,
  },
  tallInput: { minHeight: 112 },
  multilineInput: { maxHeight: 132, textAlignVertical: 'top' },
}));
