import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormChoice } from '@/components/ui/FormChoice';
import { FormField } from '@/components/ui/FormField';
import { DISPUTE_OUTCOMES, type RideAction } from '@/domain/operator/rideActions';
import { ActionDialog } from '@/features/operator/ActionDialog';
import { AmountField } from '@/features/operator/AmountField';
import type { ActionDialogModel, RideActionValues } from '@/types/operator';

interface RideActionButtonProps {
  action: RideAction;
  refundableAmount: number;
  dialog: ActionDialogModel<RideActionValues>;
}

export function RideActionButton({ action, refundableAmount, dialog }: RideActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = dialog.form;
  const isEnding = action === 'cancel' || action === 'complete';
  const label = t(`operatorRides.actions.${action}.label`);

  return (
    <>
      <Button variant={isEnding ? 'dangerOutline' : 'filled'} label={label} onPress={dialog.onOpen} />
      <ActionDialog
        model={dialog}
        isDestructive={isEnding}
        title={label}
        message={t(`operatorRides.actions.${action}.message`)}
        confirmLabel={t(`operatorRides.actions.${action}.confirm`)}
      >
        {action === 'refund' && (
          <AmountField
            control={control}
            name="amountText"
            label={t('operatorRides.refundAmount')}
            maxAmount={refundableAmount}
            onFill={(amountText) => setValue('amountText', amountText, { shouldValidate: true })}
          />
        )}
        {action === 'resolveDispute' && (
          <FormChoice
            control={control}
            name="outcome"
            label={t('operatorRides.outcome')}
            options={DISPUTE_OUTCOMES.map((value) => ({
              value,
              label: t(`operatorRides.outcomes.${value}.label`),
              description: t(`operatorRides.outcomes.${value}.description`),
            }))}
          />
        )}
        <FormField
          control={control}
          name="reason"
          label={t('operator.reason')}
          hint={t('operatorRides.reasonHint')}
        />
      </ActionDialog>
    </>
  );
}
