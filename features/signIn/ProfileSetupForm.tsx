import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormChoice } from '@/components/ui/FormChoice';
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
  const role = useWatch({ control: form.control, name: 'role' });

  return (
    <Screen
      testID="profile-setup"
      title={t('profile.setupTitle')}
      footer={<SubmitFooter {...submit} label={t('common.continue')} />}
    >
      <FormProvider {...form}>
        <PersonalDetailsFields />
        <FormChoice
          control={form.control}
          name="role"
          label={t('profile.role')}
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
