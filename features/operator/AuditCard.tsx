import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import type { AuditRecord } from '@/domain/operator/records';
import { formatAuditEntry } from '@/features/operator/formatAuditEntry';
import { formatDateTime } from '@/locales/formatDate';

export function AuditCard({
  entry,
  onOpenRide,
}: {
  entry: AuditRecord;
  onOpenRide: (rideId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { title, operatorName, detail } = formatAuditEntry(t, entry);
  const { rideId } = entry;

  return (
    <Card
      onPress={rideId ? () => onOpenRide(rideId) : undefined}
      style={layoutStyles.row}
      testID="audit-entry"
    >
      <View style={layoutStyles.fill}>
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
