import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import type { SupportTicket } from '@/domain/support/ticket';
import { useStyles } from '@/features/support/TicketCard.styles';
import { formatDateTime } from '@/locales/formatDate';

export function TicketCard({
  ticket,
  children,
}: {
  ticket: SupportTicket;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { category, status, pickupLocality, dropLocality, answer } = ticket;

  return (
    <Card testID="ticket-card">
      <View>
        <View style={layoutStyles.compactRow}>
          <Text
            variant="bodyStrong"
            tone={category === 'safety' ? 'danger' : 'neutral'}
            style={layoutStyles.fill}
          >
            {t(`support.categories.${category}`)}
          </Text>
          <StatusBadge tone={answer ? 'success' : 'warning'} label={t(`support.statuses.${status}`)} />
        </View>
        {pickupLocality && dropLocality ? (
          <Text variant="caption" tone="muted">
            {t('earnings.route', { pickupLocality, dropLocality })}
          </Text>
        ) : null}
        <Text variant="caption" tone="muted">
          {formatDateTime(t, ticket.createdAt)}
        </Text>
      </View>
      <Text selectable>{ticket.message}</Text>
      {answer ? (
        <View style={styles.answer}>
          <Text variant="label" tone="success">
            {t('support.answerTitle')}
          </Text>
          <Text selectable>{answer}</Text>
        </View>
      ) : null}
      {children}
    </Card>
  );
}
