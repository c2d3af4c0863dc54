import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { parseRupees } from '@/domain/money/rupees';
import { createRupeesTextSchema, reasonSchema } from '@/domain/operator/inputSchemas';
import { DISPUTE_OUTCOMES, getRefundableAmount, type RideAction } from '@/domain/operator/rideActions';
import type { Ride } from '@/domain/ride/ride';
import { createEnumSchema } from '@/domain/validation';
import { useActionDialog } from '@/hooks/operator/useActionDialog';
import { useCommand } from '@/hooks/useCommand';
import type { ActionDialogModel, RideActionValues } from '@/types/operator';

const outcomeSchema = createEnumSchema(DISPUTE_OUTCOMES);
const COMMAND_OPTIONS = { handledCodes: 'all' } as const;

export function useRideAction(ride: Ride, action: RideAction): ActionDialogModel<RideActionValues> {
  const { t } = useTranslation();
  const forceEndRide = useCommand('forceEndRide');
  const refundRide = useCommand('refundRide');
  const resolveDispute = useCommand('resolveDispute');
  const waiveCancelFee = useCommand('waiveCancelFee');

  const bounds = { min: 1, max: getRefundableAmount(ride) };
  const schema = object({
    amountText:
      action === 'refund'
        ? createRupeesTextSchema(bounds, t('operator.amountLimit', bounds))
        : string().defined(),
    outcome: outcomeSchema
      .nullable()
      .test(
        'outcome',
        'operatorRides.outcomeRequired',
        (outcome) => action !== 'resolveDispute' || outcome !== null,
      ),
    reason: reasonSchema,
  });
  const form = useForm<RideActionValues>({
    resolver: yupResolver(schema),
    defaultValues: { amountText: '', outcome: null, reason: '' },
  });

  return useActionDialog(
    form,
    t(`operatorRides.actions.${action}.done`),
    ({ amountText, outcome, reason }, requestId) => {
      const input = { rideId: ride.id, reason };
      switch (action) {
        case 'cancel':
          return forceEndRide.run({ ...input, status: 'cancelled' }, COMMAND_OPTIONS);
        case 'complete':
          return forceEndRide.run({ ...input, status: 'completed' }, COMMAND_OPTIONS);
        case 'refund':
          return refundRide.run(
            { ...input, requestId, amount: parseRupees(amountText) ?? 0 },
            COMMAND_OPTIONS,
          );
        case 'resolveDispute':
          return resolveDispute.run({ ...input, outcome: outcomeSchema.cast(outcome) }, COMMAND_OPTIONS);
        case 'waiveFee':
          return waiveCancelFee.run(input, COMMAND_OPTIONS);
      }
    },
  );
}
