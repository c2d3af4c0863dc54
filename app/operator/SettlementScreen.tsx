import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { formatRupees } from '@/domain/money/rupees';
import type { SettlementRecord } from '@/domain/operator/records';
import { RefreshButton } from '@/features/operator/RefreshButton';
import { SettlementRow } from '@/features/operator/SettlementRow';
import { StatTiles } from '@/features/operator/StatTiles';
import { useOperatorPages, useOperatorQuery } from '@/hooks/operator/useOperatorQuery';
import { usePayoutDialog } from '@/hooks/operator/usePayoutDialog';
import { useSettlementExport } from '@/hooks/operator/useSettlementExport';
import type { OperatorScreenProps } from '@/types/routes';

function SettlementItem({ record }: { record: SettlementRecord }): ReactElement {
  return <SettlementRow record={record} dialog={usePayoutDialog(record)} />;
}

export function SettlementScreen({ navigation }: OperatorScreenProps<'Settlement'>): ReactElement {
  const { t } = useTranslation();
  const settlements = useOperatorPages('listSettlements', {});
  const { data: total, onRetry: refreshTotal } = useOperatorQuery('getSettlementTotal', {});
  const { isExporting, onExport } = useSettlementExport();

  function refreshAll(): void {
    settlements.onRefresh();
    refreshTotal();
  }

  return (
    <Screen
      title={t('operator.sections.Settlement')}
      onBack={navigation.goBack}
      actions={<RefreshButton isRefreshing={settlements.isRefreshing} onRefresh={refreshAll} />}
      isScrollable={false}
      footer={
        settlements.items.length > 0 && (
          <Button
            icon="download-outline"
            label={t('operatorSettlement.export')}
            onPress={onExport}
            isLoading={isExporting}
          />
        )
      }
    >
      <PagedList
        {...settlements}
        onRefresh={refreshAll}
        onRetry={refreshAll}
        header={
          <StatTiles
            stats={[
              { label: t('operatorSettlement.total'), value: total && formatRupees(total.amount) },
              { label: t('operatorSettlement.driverCount'), value: total?.count },
            ]}
          />
        }
        separator="gap"
        renderItem={({ item }) => <SettlementItem record={item} />}
        emptyState={{
          illustration: 'success',
          title: t('operatorSettlement.emptyTitle'),
          message: t('operatorSettlement.emptyMessage'),
        }}
      />
    </Screen>
  );
}
