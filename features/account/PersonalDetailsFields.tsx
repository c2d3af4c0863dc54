import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/FormField';
import type { PersonalDetails } from '@/domain/account/profileSchemas';

/** Requires a FormProvider whose values include `name` and `email`. */
export function PersonalDetailsFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<PersonalDetails>();

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('profile.name')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        control={control}
        name="email"
        label={t('profile.email')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
}
