import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { OTP_LENGTH } from '@/domain/ride/ride';
import { useStyles } from '@/features/riderTrip/riderTrip.styles';

interface OtpPanelProps {
  /** Undefined while loading. */
  otp: string | undefined;
  isLocked: boolean;
  onCancel: () => void;
}

export function OtpPanel({ otp, isLocked, onCancel }: OtpPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (isLocked) {
    return (
      <Banner
        tone="danger"
        icon="lock-closed"
        title={t('riderTrip.lockedTitle')}
        message={t('riderTrip.lockedMessage')}
        action={{ label: t('riderTrip.cancelLocked'), onPress: onCancel }}
      />
    );
  }

  // Spaces make a screen reader say four digits instead of one number.
  const label = otp ? t('riderTrip.otpLabel', { digits: [...otp].join(' ') }) : t('common.loading');
  return (
    <View style={styles.otpPanel}>
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong">{t('riderTrip.otpTitle')}</Text>
        <Text variant="caption" tone="muted">
          {t('riderTrip.otpReminder')}
        </Text>
      </View>
      <View accessible role="img" aria-label={label} style={styles.otpDigits} testID="ride-otp">
        {Array.from({ length: OTP_LENGTH }, (_, index) => (
          <View key={index} style={styles.otpCell}>
            {otp ? (
              <Text variant="display" isTabular>
                {otp[index]}
              </Text>
            ) : (
              <Skeleton width={16} height={28} />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
