import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isSameVehicle, pickVehicle, type Vehicle } from '@/domain/account/vehicle';
import { accountOperations } from '@/domain/api/accountOperations';
import { useCommand } from '@/hooks/useCommand';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { showToast } from '@/services/toast';
import type { EditorModel } from '@/types/form';

const resolver = yupResolver(accountOperations.updateVehicle.inputSchema);

export function useVehicleEditor(storedVehicle: Vehicle): EditorModel<{ vehicle: Vehicle }> {
  const { t } = useTranslation();
  const updateVehicle = useCommand('updateVehicle');
  const form = useForm({ resolver, defaultValues: { vehicle: pickVehicle(storedVehicle) } });
  const { discard, closeAfterSave } = useDiscardGuard(form.formState.isDirty);

  const model = useFormSubmit(
    form,
    async ({ vehicle }) => {
      if (!isSameVehicle(storedVehicle, vehicle)) {
        const { error } = await updateVehicle.run({ vehicle }, { handledCodes: 'all' });
        if (error) return error;
        showToast('success', t('account.vehicleSaved'));
      }
      closeAfterSave();
      return undefined;
    },
    { registration_taken: 'vehicle.regNumber' },
  );
  return { ...model, discard };
}
