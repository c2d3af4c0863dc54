import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListRow } from '@/components/ui/ListRow';
import { MenuSection } from '@/components/ui/MenuSection';
import { Text } from '@/components/ui/Text';
import type { QueueCounts } from '@/domain/operator/records';
import { SECTION_ICONS } from '@/features/operator/consoleSections';
import { StatTiles } from '@/features/operator/StatTiles';
import type { OperatorSection } from '@/types/routes';

type Row = ComponentProps<typeof ListRow>;

interface OverviewMenuProps {
  counts: QueueCounts | undefined;
  onOpen: (section: OperatorSection) => void;
  onOpenDisputes: () => void;
}

function addQueueCount(row: Row, count = 0): Row {
  const trailing = (
    <Text variant="subheading" tone="accent" isTabular>
      {count}
    </Text>
  );
  return count > 0 ? { ...row, tone: 'accent', trailing, hasChevron: true } : row;
}

export function OverviewMenu({ counts, onOpen, onOpenDisputes }: OverviewMenuProps): ReactElement {
  const { t } = useTranslation();

  function createRow(section: Exclude<OperatorSection, 'Overview'>): Row {
    return {
      icon: SECTION_ICONS[section],
      title: t(`operator.sections.${section}`),
      subtitle: t(`operator.sectionHints.${section}`),
      onPress: () => onOpen(section),
      testID: `open-${section}`,
    };
  }

  const disputesRow: Row = {
    icon: 'alert-circle-outline',
    title: t('operator.disputes'),
    subtitle: t('operator.disputesHint'),
    onPress: onOpenDisputes,
    testID: 'open-Disputes',
  };

  return (
    <>
      <StatTiles
        stats={[
          { label: t('operator.liveRides'), value: counts?.liveRideCount, onPress: () => onOpen('AllRides') },
          {
            label: t('operator.driversOnline'),
            value: counts?.onlineDriverCount,
            onPress: () => onOpen('Today'),
          },
        ]}
      />
      <MenuSection
        title={t('operator.queues')}
        rows={[
          addQueueCount(createRow('Drivers'), counts?.pendingDriverCount),
          addQueueCount(createRow('Support'), counts?.openTicketCount),
          addQueueCount(disputesRow, counts?.disputedRideCount),
        ]}
      />
      <MenuSection
        title={t('operator.city')}
        rows={(['Today', 'AllRides', 'Fares', 'Settlement', 'AuditLog'] as const).map(createRow)}
      />
    </>
  );
}
