import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { AuditRecord } from '@/domain/operator/records';
import { formatAuditEntry } from '@/features/operator/formatAuditEntry';
import { useStyles } from '@/features/operator/operator.styles';
import { formatDateTime } from '@/locales/formatDate';

export function AuditCard({
  entry,
  onOpenRide,
}: {
  entry: AuditRecord;
  onOpenRide: (rideId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, operatorName, detail } = formatAuditEntry(t, entry);
  const { rideId } = entry;

  return (
    <Card onPress={rideId ? () => onOpenRide(rideId) : undefined} style={styles.row} testID="audit-entry">
      <View style={styles.fill}>
        <Text variant="bodyStrong">{title}</Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
        <Text variant="caption" tone="muted">
          {t('operatorAudit.byline', { operatorName, time: formatDateTime(t, entry.createdAt) })}
        </Text>
      </View>
      {rideId ? <Icon name="chevron-forward" size={18} tone="muted" /> : null}
    </Card>
  );
}
