import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CodeInput } from '@/components/ui/CodeInput';
import { Text } from '@/components/ui/Text';
import { OTP_LENGTH } from '@/domain/ride/ride';
import { styles } from '@/features/driver/driver.styles';
import type { OtpEntry } from '@/types/driver';

export function OtpPanel({
  riderName,
  code,
  status,
  errorMessage,
  onChangeCode,
  onSubmit,
}: OtpEntry & { riderName: string }): ReactElement {
  const { t } = useTranslation();
  const isVerified = status === 'verified';

  if (status === 'locked') {
    return (
      <Banner
        tone="danger"
        icon="lock-closed"
        title={t('driverTrip.otp.lockedTitle')}
        message={t('errors.otp_locked')}
      />
    );
  }

  return (
    <View style={styles.stack}>
      <Text
        role="heading"
        variant="heading"
        align="center"
        tone={isVerified ? 'success' : 'neutral'}
        numberOfLines={2}
      >
        {isVerified ? t('driverTrip.otp.verified') : t('driverTrip.otp.title', { name: riderName })}
      </Text>
      {/* The code is never stored, so a relaunch after verification has none to show. */}
      {(!isVerified || code !== '') && (
        <CodeInput
          length={OTP_LENGTH}
          value={code}
          onChangeText={onChangeCode}
          onComplete={onSubmit}
          accessibilityLabel={t('driverTrip.otp.label')}
          error={errorMessage}
          isVerified={isVerified}
          isDisabled={isVerified}
        />
      )}
      {status === 'unsent' && (
        <Button variant="outline" size="small" label={t('common.retry')} onPress={() => onSubmit(code)} />
      )}
    </View>
  );
}
