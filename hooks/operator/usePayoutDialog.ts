import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { parseRupees } from '@/domain/money/rupees';
import { createRupeesTextSchema, payoutReferenceSchema } from '@/domain/operator/inputSchemas';
import type { SettlementRecord } from '@/domain/operator/records';
import { useActionDialog } from '@/hooks/operator/useActionDialog';
import { useCommand } from '@/hooks/useCommand';
import type { ActionDialogModel, PayoutValues } from '@/types/operator';

/** The amount starts empty, because the balance can have grown since the operator made the transfer. */
export function usePayoutDialog({
  id: driverId,
  owedAmount,
}: SettlementRecord): ActionDialogModel<PayoutValues> {
  const { t } = useTranslation();
  const recordPayout = useCommand('recordPayout');
  const bounds = { min: 1, max: owedAmount };
  const schema = object({
    amountText: createRupeesTextSchema(bounds, t('operator.amountLimit', bounds)),
    reference: payoutReferenceSchema,
  });
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { amountText: '', reference: '' } });

  return useActionDialog(form, t('operatorSettlement.recorded'), ({ amountText, reference }, requestId) =>
    recordPayout.run(
      { requestId, driverId, reference, amount: parseRupees(amountText) ?? 0 },
      { handledCodes: 'all' },
    ),
  );
}
