import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { useStyles } from '@/features/operator/operator.styles';

interface Stat {
  label: string;
  value: string | number | undefined;
  onPress?: () => void;
}

export function StatTiles({ stats }: { stats: Stat[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={layoutStyles.wrapRow}>
      {stats.map(({ label, value, onPress }) => (
        <Card key={label} onPress={onPress} style={styles.statTile} testID="stat-tile">
          <Text variant="title" isTabular>
            {value ?? t('operator.noValue')}
          </Text>
          <Text variant="small" tone="muted">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
