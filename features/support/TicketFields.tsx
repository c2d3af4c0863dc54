import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { FormChoice } from '@/components/ui/FormChoice';
import { FormField } from '@/components/ui/FormField';
import type { TicketCategory, TicketContent } from '@/domain/support/ticket';

interface TicketFieldsProps {
  control: Control<TicketContent>;
  categories: readonly TicketCategory[];
}

export function TicketFields({ control, categories }: TicketFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isSafetyReport = useWatch({ control, name: 'category' }) === 'safety';

  return (
    <>
      <FormChoice
        control={control}
        name="category"
        layout="chips"
        label={t('support.category')}
        options={categories.map((category) => ({
          value: category,
          label: t(`support.categories.${category}`),
        }))}
      />
      {isSafetyReport && <Banner tone="warning" message={t('support.emergency')} />}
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
