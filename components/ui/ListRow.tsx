import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { interactionStyles } from './interactionStyles';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import type { StatusTone } from './tones';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours the icon; `danger` also colours the title. */
  tone?: StatusTone;
  leading?: ReactNode;
  /** Static content at the right, such as an amount or a StatusBadge. */
  trailing?: ReactNode;
  /** A separate control at the right, outside the row's own touch target. */
  action?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing` or `action`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

/** Has no horizontal padding: put it in a `list` Card, a sheet or a padded list. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'neutral',
  leading,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  isDisabled = false,
  accessibilityLabel,
  testID,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" tone={tone === 'danger' ? 'danger' : 'neutral'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );

  return (
    <View style={styles.row} testID={testID}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={({ pressed }) => [
            styles.content,
            isDisabled && interactionStyles.disabled,
            pressed && interactionStyles.pressed,
          ]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    minHeight: sizes.largeButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  trailing: { maxWidth: '50%', alignItems: 'flex-end' },
}));
