import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorLayout } from '@/features/account/EditorLayout';
import { TicketFields } from '@/features/support/TicketFields';
import { useTicketForm } from '@/hooks/support/useTicketForm';
import type { RootStackParamList } from '@/types/routes';

export function ReportProblemScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'ReportProblem'>): ReactElement {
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
