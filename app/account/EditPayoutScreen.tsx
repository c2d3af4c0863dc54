import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { EditorLayout } from '@/components/ui/EditorLayout';
import { FormField } from '@/components/ui/FormField';
import { usePayoutEditor } from '@/hooks/account/usePayoutEditor';

export function EditPayoutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = usePayoutEditor();

  return (
    <EditorLayout {...editor} title={t('payout.title')} onBack={navigation.goBack}>
      <Banner tone="info" message={t('payout.notice')} />
      <FormField
        control={editor.form.control}
        name="upiId"
        label={t('payout.upiId')}
        hint={t('payout.upiIdHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={editor.onSubmit}
      />
    </EditorLayout>
  );
}
