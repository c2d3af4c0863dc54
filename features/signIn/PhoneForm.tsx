import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormField } from '@/components/ui/FormField';
import { Screen } from '@/components/ui/Screen';
import { SubmitFooter } from '@/components/ui/SubmitFooter';
import { Text } from '@/components/ui/Text';
import { INDIA_CALLING_CODE } from '@/domain/account/phone';
import { useStyles } from '@/features/signIn/signIn.styles';
import { StreetScene } from '@/features/signIn/StreetScene';
import type { FormModel } from '@/types/form';

interface PhoneFormProps extends FormModel<{ phone: string }> {
  languageChoice: ReactNode;
}

export function PhoneForm({ form, languageChoice, ...submit }: PhoneFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasCallingCode = useWatch({ control: form.control, name: 'phone' }).includes('+');

  return (
    <Screen
      testID="sign-in-phone"
      footer={<SubmitFooter {...submit} label={t(submit.submitError ? 'common.retry' : 'signIn.sendCode')} />}
    >
      {languageChoice}
      <View style={styles.hero}>
        <View style={styles.brand}>
          <Text role="heading" variant="display" tone="accent" align="center">
            {t('signIn.appName')}
          </Text>
          <Text variant="bodyStrong" align="center">
            {t('signIn.tagline')}
          </Text>
        </View>
        <View aria-hidden style={styles.scene}>
          <StreetScene />
        </View>
      </View>
      <FormField
        control={form.control}
        name="phone"
        label={t('signIn.phoneLabel')}
        hint={t('signIn.phoneHint')}
        icon="call-outline"
        prefix={hasCallingCode ? undefined : INDIA_CALLING_CODE}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submit.onSubmit}
      />
    </Screen>
  );
}
