import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { FormField } from '@/components/ui/FormField';
import { useFieldError } from '@/components/ui/useFieldError';
import { TICKET_CATEGORIES, type TicketContent } from '@/domain/support/ticket';

export function TicketFields({ control }: { control: Control<TicketContent> }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'category' });

  return (
    <>
      <ChoiceGroup
        layout="chips"
        label={t('support.category')}
        options={TICKET_CATEGORIES.map((category) => ({
          value: category,
          label: t(`support.categories.${category}`),
        }))}
        value={value}
        onChange={onChange}
        error={useFieldError(fieldState.error)}
      />
      {value === 'safety' && <Banner tone="warning" message={t('support.emergency')} />}
      <FormField
        control={control}
        name="message"
        label={t('support.message')}
        hint={t('support.messageHint')}
        multiline
        isTall
      />
    </>
  );
}
