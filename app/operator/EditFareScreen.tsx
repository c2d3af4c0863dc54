import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorLayout } from '@/components/ui/EditorLayout';
import { ActionDialog } from '@/features/operator/ActionDialog';
import { FareChanges, FareFields, FarePreviewCard } from '@/features/operator/FareViews';
import { useFareEditor } from '@/hooks/operator/useFareEditor';
import type { OperatorScreenProps } from '@/types/routes';

export function EditFareScreen({ route, navigation }: OperatorScreenProps<'EditFare'>): ReactElement {
  const { t } = useTranslation();
  const previousRule = route.params.rule;
  const { rule, editor, confirmation } = useFareEditor(previousRule);

  return (
    <EditorLayout
      {...editor}
      title={t('operatorFares.editTitle', { vehicle: t(`common.vehicleTypes.${rule.vehicleType}`) })}
      submitLabel={t('operatorFares.review')}
      onBack={navigation.goBack}
    >
      <FareFields control={editor.form.control} />
      <FarePreviewCard previousRule={previousRule} rule={rule} />
      <ActionDialog
        model={confirmation}
        title={t('operatorFares.confirmTitle')}
        message={t('operatorFares.confirmMessage')}
        confirmLabel={t('operatorFares.confirm')}
      >
        <FareChanges previousRule={previousRule} rule={rule} />
      </ActionDialog>
    </EditorLayout>
  );
}
