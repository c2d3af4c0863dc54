import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Screen } from '@/components/ui/Screen';
import { SubmitFooter } from '@/components/ui/SubmitFooter';
import type { NewProfile } from '@/domain/account/profileSchemas';
import { ROLES } from '@/domain/account/user';
import { PersonalDetailsFields } from '@/features/account/PersonalDetailsFields';
import { VehicleFields } from '@/features/account/VehicleFields';
import type { FormModel } from '@/types/form';

const ROLE_ICONS = { rider: 'location-outline', driver: 'speedometer-outline' } as const;

interface ProfileSetupFormProps extends FormModel<NewProfile> {
  onChangeNumber: () => void;
}

export function ProfileSetupForm({ form, onChangeNumber, ...submit }: ProfileSetupFormProps): ReactElement {
  const { t } = useTranslation();
  const { value: role, onChange } = useController({ control: form.control, name: 'role' }).field;

  return (
    <Screen
      testID="profile-setup"
      title={t('profile.setupTitle')}
      footer={<SubmitFooter {...submit} label={t('common.continue')} />}
    >
      <FormProvider {...form}>
        <PersonalDetailsFields />
        <ChoiceGroup
          label={t('profile.role')}
          value={role}
          onChange={onChange}
          options={ROLES.map((value) => ({
            value,
            icon: ROLE_ICONS[value],
            label: t(`profile.roles.${value}.label`),
            description: t(`profile.roles.${value}.description`),
          }))}
        />
        {role === 'driver' && (
          <>
            <VehicleFields />
            <Banner tone="info" message={t('profile.approvalNotice')} />
          </>
        )}
      </FormProvider>
      <Button variant="text" label={t('signIn.changeNumber')} onPress={onChangeNumber} />
    </Screen>
  );
}
