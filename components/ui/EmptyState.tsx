import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';
import { createThemedStyles } from './theme';

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: ButtonProps;
  /** Uses a smaller picture and less padding, for a sheet or a card. */
  isCompact?: boolean;
  testID?: string;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
  testID,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.container, !isCompact && styles.padded]} testID={testID}>
      <Illustration name={illustration} width={isCompact ? 112 : 192} />
      <Text role="heading" aria-level={2} variant={isCompact ? 'subheading' : 'heading'} align="center">
        {title}
      </Text>
      {message ? (
        <Text variant={isCompact ? 'small' : 'body'} tone="muted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  message: { maxWidth: 320 },
  action: { minWidth: 176, marginTop: spacing.md },
}));
