import type { IconName } from '@/components/ui/Icon';
import type { OperatorSection } from '@/types/routes';

export const SECTION_ICONS: Record<OperatorSection, IconName> = {
  Overview: 'grid-outline',
  Today: 'stats-chart-outline',
  Drivers: 'people-outline',
  AllRides: 'navigate-outline',
  Support: 'chatbubbles-outline',
  Fares: 'pricetags-outline',
  Settlement: 'cash-outline',
  AuditLog: 'document-text-outline',
};

export const OPERATOR_SECTIONS = Object.keys(SECTION_ICONS) as OperatorSection[];
