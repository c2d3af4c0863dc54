import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EditorModel } from '@/types/form';

import { DiscardDialog } from './DiscardDialog';
import { Screen } from './Screen';
import { SubmitFooter } from './SubmitFooter';

interface EditorLayoutProps<Values extends FieldValues> extends EditorModel<Values> {
  title: string;
  submitLabel?: string;
  onBack: () => void;
  children: ReactNode;
}

export function EditorLayout<Values extends FieldValues>({
  title,
  submitLabel,
  onBack,
  form,
  discard,
  children,
  ...submit
}: EditorLayoutProps<Values>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={<SubmitFooter {...submit} label={submitLabel ?? t('common.save')} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
      <DiscardDialog {...discard} />
    </Screen>
  );
}
