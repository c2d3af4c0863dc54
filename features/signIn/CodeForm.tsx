import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CodeInput } from '@/components/ui/CodeInput';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { SubmitFooter } from '@/components/ui/SubmitFooter';
import { Text } from '@/components/ui/Text';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import { formatPhoneNumber } from '@/domain/account/phone';
import { SIGN_IN_CODE_LENGTH } from '@/domain/account/signInCode';
import { useStyles } from '@/features/signIn/signIn.styles';
import type { CodeFormModel } from '@/types/signIn';

export function CodeForm(props: CodeFormModel & { phone: string }): ReactElement {
  const { phone, code, onVerify, resendDelayS, onChangeNumber } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  useAndroidBack(onChangeNumber);

  return (
    <Screen
      testID="sign-in-code"
      title={t('signIn.codeTitle')}
      onBack={onChangeNumber}
      footer={
        <SubmitFooter
          label={t('signIn.verify')}
          onSubmit={() => onVerify(code)}
          isSubmitting={props.isVerifying}
          submitError={props.submitError}
        />
      }
    >
      <View style={layoutStyles.row}>
        <IconTile icon="chatbubble-ellipses" tone="accent" size={56} />
        <View style={layoutStyles.fill}>
          <Text variant="heading">{formatPhoneNumber(phone)}</Text>
          <Text variant="small" tone="muted">
            {t('signIn.codeSentTo')}
          </Text>
        </View>
      </View>
      <CodeInput
        length={SIGN_IN_CODE_LENGTH}
        accessibilityLabel={t('signIn.codeLabel')}
        value={code}
        onChangeText={props.onChangeCode}
        onComplete={onVerify}
        error={props.codeError}
        hasSmsAutofill
        autoFocus
      />
      {resendDelayS > 0 ? (
        <Text variant="small" tone="muted" align="center" isTabular style={styles.resendCountdown}>
          {t('signIn.resendCountdown', { remainingS: resendDelayS })}
        </Text>
      ) : (
        <Button
          variant="text"
          label={t('signIn.resend')}
          onPress={props.onResend}
          isLoading={props.isResending}
        />
      )}
    </Screen>
  );
}
