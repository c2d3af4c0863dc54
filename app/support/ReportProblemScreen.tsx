import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorLayout } from '@/components/ui/EditorLayout';
import { listTicketCategories } from '@/domain/support/ticket';
import { TicketFields } from '@/features/support/TicketFields';
import { useTicketForm } from '@/hooks/support/useTicketForm';
import type { RootScreenProps } from '@/types/routes';

export function ReportProblemScreen({ route, navigation }: RootScreenProps<'ReportProblem'>): ReactElement {
  const { t } = useTranslation();
  const { rideId } = route.params;
  const editor = useTicketForm(rideId);

  return (
    <EditorLayout
      {...editor}
      title={t(rideId ? 'support.report' : 'support.contact')}
      submitLabel={t('support.send')}
      onBack={navigation.goBack}
    >
      <TicketFields control={editor.form.control} categories={listTicketCategories(rideId)} />
    </EditorLayout>
  );
}
