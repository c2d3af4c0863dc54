import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { pickVehicle } from '@/domain/account/vehicle';
import { reasonSchema } from '@/domain/operator/inputSchemas';
import type { DriverRecord } from '@/domain/operator/records';
import { useActionDialog } from '@/hooks/operator/useActionDialog';
import { useCommand } from '@/hooks/useCommand';
import { showToast } from '@/services/toast';
import type { ActionDialogModel } from '@/types/operator';

const resolver = yupResolver(object({ reason: reasonSchema }));

interface DriverReview {
  isApproving: boolean;
  onApprove: () => void;
  suspension: ActionDialogModel<{ reason: string }>;
}

export function useDriverReview(driver: DriverRecord): DriverReview {
  const { t } = useTranslation();
  const approve = useCommand('setDriverStatus');
  const suspend = useCommand('setDriverStatus');
  const form = useForm({ resolver, defaultValues: { reason: '' } });

  async function approveDriver(): Promise<void> {
    const { error } = await approve.run({
      driverId: driver.id,
      status: 'approved',
      reviewedVehicle: pickVehicle(driver),
    });
    if (!error) showToast('success', t('operatorDrivers.approved'));
  }

  return {
    isApproving: approve.isPending,
    onApprove: () => void approveDriver(),
    suspension: useActionDialog(form, t('operatorDrivers.suspended'), ({ reason }) =>
      suspend.run({ driverId: driver.id, status: 'suspended', reason }, { handledCodes: 'all' }),
    ),
  };
}
