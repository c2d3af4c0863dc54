import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoice } from '@/components/ui/FormChoice';
import { FormField } from '@/components/ui/FormField';
import { VehicleArtwork } from '@/components/ui/VehicleArtwork';
import { VEHICLE_TYPES, type Vehicle } from '@/domain/account/vehicle';

/** Requires a FormProvider whose values include `vehicle`. */
export function VehicleFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<{ vehicle: Vehicle }>();
  const vehicleType = useWatch({ control, name: 'vehicle.vehicleType' });
  const fieldProps = { control, autoComplete: 'off', autoCorrect: false } as const;

  return (
    <>
      <FormChoice
        control={control}
        name="vehicle.vehicleType"
        label={t('profile.vehicleType')}
        layout="tiles"
        options={VEHICLE_TYPES.map((value) => ({
          value,
          label: t(`common.vehicleTypes.${value}`),
          leading: <VehicleArtwork vehicleType={value} width={60} />,
        }))}
      />
      <FormField
        {...fieldProps}
        name="vehicle.regNumber"
        label={t('profile.regNumber')}
        hint={t('profile.regNumberHint')}
        autoCapitalize="characters"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('vehicle.makeModel')}
      />
      <FormField
        {...fieldProps}
        name="vehicle.makeModel"
        label={t('profile.makeModel')}
        hint={t(`profile.makeModelHints.${vehicleType}`)}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('vehicle.licenceNo')}
      />
      <FormField
        {...fieldProps}
        name="vehicle.licenceNo"
        label={t('profile.licenceNo')}
        autoCapitalize="characters"
        enterKeyHint="done"
      />
    </>
  );
}
