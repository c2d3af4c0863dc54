import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TicketItem } from '@/app/operator/TicketItem';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { TICKET_STATUSES, type TicketStatus } from '@/domain/support/ticket';
import { RefreshButton } from '@/features/operator/RefreshButton';
import { useOperatorPages } from '@/hooks/operator/useOperatorQuery';
import type { OperatorScreenProps } from '@/types/routes';

export function SupportScreen({ navigation }: OperatorScreenProps<'Support'>): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<TicketStatus>('open');
  const tickets = useOperatorPages('listSupportTickets', { status });
  const options = TICKET_STATUSES.map((value) => ({ value, label: t(`support.statuses.${value}`) }));

  return (
    <Screen
      title={t('operator.sections.Support')}
      onBack={navigation.goBack}
      actions={<RefreshButton {...tickets} />}
      isScrollable={false}
    >
      <PagedList
        {...tickets}
        separator="gap"
        header={
          <ChoiceGroup
            layout="segments"
            label={t('operator.filter')}
            isLabelHidden
            options={options}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={({ item }) => (
          <TicketItem ticket={item} onOpenRide={(rideId) => navigation.navigate('RideRecord', { rideId })} />
        )}
        emptyState={{
          illustration: 'chat',
          title: t('support.emptyTitle'),
          message: t(`operatorSupport.emptyMessages.${status}`),
        }}
      />
    </Screen>
  );
}
