import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isSameVehicle, pickVehicle, type Vehicle } from '@/domain/account/vehicle';
import { accountOperations } from '@/domain/api/accountOperations';
import type { ApiError } from '@/domain/api/errors';
import { useCommand } from '@/hooks/useCommand';
import { useEditor } from '@/hooks/useEditor';
import { showToast } from '@/services/toast';
import type { EditorModel } from '@/types/form';

const resolver = yupResolver(accountOperations.updateVehicle.inputSchema);

export function useVehicleEditor(storedVehicle: Vehicle): EditorModel<{ vehicle: Vehicle }> {
  const { t } = useTranslation();
  const updateVehicle = useCommand('updateVehicle');
  const form = useForm({ resolver, defaultValues: { vehicle: pickVehicle(storedVehicle) } });

  async function saveVehicle({ vehicle }: { vehicle: Vehicle }): Promise<ApiError | undefined> {
    if (isSameVehicle(storedVehicle, vehicle)) return undefined;
    const { error } = await updateVehicle.run({ vehicle }, { handledCodes: 'all' });
    if (!error) showToast('success', t('account.vehicleSaved'));
    return error;
  }

  return useEditor(form, saveVehicle, { fieldsByErrorCode: { registration_taken: 'vehicle.regNumber' } });
}
