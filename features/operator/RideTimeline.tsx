import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { RideRecord } from '@/domain/operator/records';
import { listTimelineEvents } from '@/features/operator/listTimelineEvents';
import { useStyles } from '@/features/operator/operator.styles';
import { formatDateTime } from '@/locales/formatDate';

export function RideTimeline({ record }: { record: RideRecord }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const events = listTimelineEvents(t, record);

  return (
    <Section title={t('operatorRides.timeline')}>
      <Card testID="ride-timeline">
        {events.map(({ at, title, detail, operatorName }, index) => {
          const time = formatDateTime(t, at);
          return (
            <View key={index} style={styles.timelineRow}>
              <View style={styles.timelineRail}>
                <View style={[styles.timelineDot, Boolean(operatorName) && styles.operatorDot]} />
                {index < events.length - 1 && <View style={styles.timelineLine} />}
              </View>
              <View style={layoutStyles.fill}>
                <Text variant="bodyStrong">{title}</Text>
                {detail ? <Text variant="small">{detail}</Text> : null}
                <Text variant="caption" tone="muted">
                  {operatorName ? t('operatorAudit.byline', { operatorName, time }) : time}
                </Text>
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
