import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { FormField } from '@/components/ui/FormField';
import { useFieldError } from '@/components/ui/useFieldError';
import { DISPUTE_OUTCOMES, type RideAction } from '@/domain/operator/rideActions';
import { ActionDialog } from '@/features/operator/ActionDialog';
import { AmountField } from '@/features/operator/AmountField';
import type { ActionDialogModel, RideActionValues } from '@/types/operator';

interface RideActionButtonProps {
  action: RideAction;
  refundableAmount: number;
  dialog: ActionDialogModel<RideActionValues>;
}

function OutcomeField({ control }: { control: Control<RideActionValues> }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'outcome' });

  return (
    <ChoiceGroup
      label={t('operatorRides.outcome')}
      options={DISPUTE_OUTCOMES.map((outcome) => ({
        value: outcome,
        label: t(`operatorRides.outcomes.${outcome}.label`),
        description: t(`operatorRides.outcomes.${outcome}.description`),
      }))}
      value={value}
      onChange={onChange}
      error={useFieldError(fieldState.error)}
    />
  );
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
        {action === 'resolveDispute' && <OutcomeField control={control} />}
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
