import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles } from './theme';

interface SectionProps {
  title: string;
  children?: ReactNode;
}

/** A small heading over a group of cards or rows. */
export function Section({ title, children }: SectionProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="label" tone="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ section: { gap: spacing.sm } }));
