import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/FormField';
import type { ContactDetails } from '@/domain/safety/emergencyContact';

/** Requires a FormProvider. Autofill is off, since it would offer the user's own details. */
export function ContactFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ContactDetails>();

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('safety.contacts.name')}
        icon="person-outline"
        autoComplete="off"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormField
        control={control}
        name="phone"
        label={t('safety.contacts.phone')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="off"
        enterKeyHint="done"
      />
    </>
  );
}
