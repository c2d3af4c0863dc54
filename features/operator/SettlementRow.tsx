import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatRegNumber } from '@/domain/account/vehicle';
import { formatRupees } from '@/domain/money/rupees';
import type { SettlementRecord } from '@/domain/operator/records';
import { ActionDialog } from '@/features/operator/ActionDialog';
import { AmountField } from '@/features/operator/AmountField';
import { formatContactName } from '@/features/operator/ContactRow';
import type { ActionDialogModel, PayoutValues } from '@/types/operator';

export function SettlementRow({
  record,
  dialog,
}: {
  record: SettlementRecord;
  dialog: ActionDialogModel<PayoutValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = dialog.form;
  const name = formatContactName(t, record.user);
  const upiId = record.payoutUpiId ?? t('operatorSettlement.noUpiId');

  return (
    <Card variant="list">
      <ListRow
        title={name}
        subtitle={[formatRegNumber(record.regNumber ?? ''), upiId].filter(Boolean).join('\n')}
        onPress={dialog.onOpen}
        hasChevron
        testID="settlement-row"
        trailing={
          <Text variant="subheading" isTabular>
            {formatRupees(record.owedAmount)}
          </Text>
        }
      />
      <ActionDialog
        model={dialog}
        title={t('operatorSettlement.payoutTitle', { name })}
        message={t('operatorSettlement.payoutMessage')}
        confirmLabel={t('operatorSettlement.record')}
      >
        <Text variant="bodyStrong" selectable>
          {upiId}
        </Text>
        <AmountField
          control={control}
          name="amountText"
          label={t('operatorSettlement.amount')}
          maxAmount={record.owedAmount}
          onFill={(amountText) => setValue('amountText', amountText, { shouldValidate: true })}
        />
        <FormField
          control={control}
          name="reference"
          label={t('operatorSettlement.reference')}
          hint={t('operatorSettlement.referenceHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </ActionDialog>
    </Card>
  );
}
