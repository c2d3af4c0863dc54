import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { AuditCard } from '@/features/operator/AuditCard';
import { RefreshButton } from '@/features/operator/RefreshButton';
import { useOperatorPages } from '@/hooks/operator/useOperatorQuery';
import type { OperatorScreenProps } from '@/types/routes';

export function AuditLogScreen({ navigation }: OperatorScreenProps<'AuditLog'>): ReactElement {
  const { t } = useTranslation();
  const entries = useOperatorPages('listAuditEntries', {});

  return (
    <Screen
      title={t('operator.sections.AuditLog')}
      onBack={navigation.goBack}
      actions={<RefreshButton {...entries} />}
      isScrollable={false}
    >
      <PagedList
        {...entries}
        separator="gap"
        renderItem={({ item }) => (
          <AuditCard entry={item} onOpenRide={(rideId) => navigation.navigate('RideRecord', { rideId })} />
        )}
        emptyState={{
          illustration: 'documents',
          title: t('operatorAudit.emptyTitle'),
          message: t('operatorAudit.emptyMessage'),
        }}
      />
    </Screen>
  );
}
