import type { TFunction } from 'i18next';

import { listChangedFareFields } from '@/domain/operator/fareRules';
import type { AuditRecord } from '@/domain/operator/records';
import { formatContactName } from '@/features/operator/ContactRow';
import { translateMessage } from '@/locales/translateMessage';

interface AuditText {
  title: string;
  operatorName: string;
  detail: string | null;
}

function formatFareChange(
  t: TFunction,
  { previousRule, rule }: NonNullable<AuditRecord['fareChange']>,
): string {
  return listChangedFareFields(previousRule, rule)
    .map((field) =>
      t('operatorAudit.fieldChange', {
        field: t(`operatorFares.fields.${field}`),
        previous: previousRule[field],
        next: rule[field],
      }),
    )
    .join(', ');
}

export function formatAuditEntry(t: TFunction, entry: AuditRecord): AuditText {
  const { action, amount, fareChange, operator, operatorId, user } = entry;
  return {
    title: translateMessage(t, `operatorAudit.actions.${action}`, {
      name: formatContactName(t, user),
      amount: amount ?? 0,
      vehicle: fareChange ? t(`common.vehicleTypes.${fareChange.rule.vehicleType}`) : '',
    }),
    operatorName: operatorId ? formatContactName(t, operator) : t('operatorAudit.commandLine'),
    detail: fareChange ? formatFareChange(t, fareChange) : entry.note,
  };
}
