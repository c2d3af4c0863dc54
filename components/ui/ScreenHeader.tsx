import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { createThemedStyles } from './theme';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Shows the back button. Without it the title is larger, as on a tab's root screen. */
  onBack?: () => void;
  /** Buttons at the right of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, actions }: ScreenHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!title && !onBack && !actions) return null;

  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon="arrow-back" variant="soft" accessibilityLabel={t('common.back')} onPress={onBack} />
      )}
      <View style={styles.titles}>
        {title ? (
          <Text role="heading" variant={onBack ? 'heading' : 'title'} numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
}));
