import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { normalizeDigits } from '@/domain/normalizeText';

import { FieldMessage } from './FieldMessage';
import { Text } from './Text';
import { createThemedStyles } from './theme';

interface CodeInputProps {
  length: 4 | 6;
  value: string;
  /** Receives at most `length` ASCII digits, whatever was typed or pasted. */
  onChangeText: (code: string) => void;
  /** Called when an edit produces a new code of `length` digits. */
  onComplete?: (code: string) => void;
  accessibilityLabel: string;
  error?: string;
  isVerified?: boolean;
  isDisabled?: boolean;
  /** Lets the keyboard offer the code from an incoming SMS. */
  hasSmsAutofill?: boolean;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
  testID?: string;
}

/** One transparent text input over a row of digit cells, so that paste, autofill and screen readers work. */
export function CodeInput({
  length,
  value,
  onChangeText,
  onComplete,
  accessibilityLabel,
  error,
  isVerified = false,
  isDisabled = false,
  hasSmsAutofill = false,
  ...inputProps
}: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && !isDisabled ? Math.min(value.length, length - 1) : -1;

  // The input has no maxLength, which would truncate a pasted "123 456" before its space is removed.
  function handleChangeText(text: string): void {
    const digits = normalizeDigits(text).replace(/\D/g, '');
    const isAppendedCode = digits.length >= value.length + length && digits.startsWith(value);
    const code = digits.slice(isAppendedCode ? value.length : 0).slice(0, length);
    if (code === value) return;
    onChangeText(code);
    if (code.length === length) onComplete?.(code);
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                isDisabled && styles.disabledCell,
                Boolean(error) && styles.invalidCell,
                index === activeIndex && styles.activeCell,
                isVerified && styles.verifiedCell,
              ]}
            >
              <Text variant="title" tone={isVerified ? 'success' : 'neutral'}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          {...inputProps}
          aria-label={accessibilityLabel}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          editable={!isDisabled}
          inputMode="numeric"
          autoComplete={hasSmsAutofill ? 'one-time-code' : 'off'}
          autoCorrect={false}
          caretHidden
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage error={error} align="center" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, typography }) => ({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  cell: {
    flex: 1,
    maxWidth: 64,
    minHeight: sizes.largeButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  disabledCell: { borderColor: colors.border, backgroundColor: colors.chip },
  invalidCell: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
  activeCell: { borderWidth: 2, borderColor: colors.text },
  verifiedCell: { borderColor: colors.success, backgroundColor: colors.successSoft },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    opacity: 0.02,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: 'transparent',
    fontSize: typography.body.fontSize,
  },
}));
