import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorLayout } from '@/components/ui/EditorLayout';
import { TicketFields } from '@/features/support/TicketFields';
import { useTicketForm } from '@/hooks/support/useTicketForm';
import type { RootScreenProps } from '@/types/routes';

export function ReportProblemScreen({ route, navigation }: RootScreenProps<'ReportProblem'>): ReactElement {
  const { t } = useTranslation();
  const editor = useTicketForm(route.params.rideId);

  return (
    <EditorLayout
      {...editor}
      title={t('support.report')}
      submitLabel={t('support.send')}
      onBack={navigation.goBack}
    >
      <TicketFields control={editor.form.control} />
    </EditorLayout>
  );
}
