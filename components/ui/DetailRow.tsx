import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles } from './theme';
import type { ForegroundTone } from './tones';

interface DetailRowProps {
  label: string;
  value: string;
  valueTone?: ForegroundTone;
  isTotal?: boolean;
  testID?: string;
}

/** A label and its value on one line, as in a fare breakdown. */
export function DetailRow({
  label,
  value,
  valueTone,
  isTotal = false,
  testID,
}: DetailRowProps): ReactElement {
  const styles = useStyles();

  return (
    <View accessible style={styles.row} testID={testID}>
      <Text
        variant={isTotal ? 'subheading' : 'body'}
        tone={isTotal ? 'neutral' : 'muted'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'subheading' : 'bodyStrong'}
        tone={valueTone}
        align="right"
        isTabular
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: '62%' },
}));
