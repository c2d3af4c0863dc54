import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { formatPhoneNumber } from '@/domain/account/phone';
import { createMapUrl } from '@/domain/safety/safetyUrls';
import type { SosAlert } from '@/domain/safety/sosAlert';
import { useStyles } from '@/features/safety/AlertCard.styles';
import { formatDateTime, formatTime } from '@/locales/formatDate';

interface AlertCardProps {
  alert: SosAlert;
  positionAge: ReactNode;
  onOpenUrl: (url: string) => void;
  onOpenRide: () => void;
  onClose: () => void;
}

export function AlertCard({
  alert,
  positionAge,
  onOpenUrl,
  onOpenRide,
  onClose,
}: AlertCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { contacts, endedAt, position } = alert;
  const title = t(`operatorAlerts.titles.${alert.role}`, { name: alert.name });
  const actionProps = { variant: 'outline', size: 'small', style: layoutStyles.grow } as const;
  useAnnouncement(title);

  return (
    <Card tone="danger" testID="sos-alert">
      <View style={styles.details}>
        <Text variant="subheading" tone="danger">
          {title}
        </Text>
        <Text variant="small">{formatDateTime(t, alert.createdAt)}</Text>
        {positionAge}
        {endedAt !== null && (
          <Text variant="label">{t('operatorAlerts.endedBySender', { time: formatTime(t, endedAt) })}</Text>
        )}
      </View>
      <View style={styles.details}>
        <Text variant="label">
          {t(contacts.length > 0 ? 'safety.sos.textsTitle' : 'operatorAlerts.noContacts')}
        </Text>
        {contacts.map(({ name, phone, smsStatus }) => (
          <Text key={phone} variant="small" selectable>
            {t('operatorAlerts.contactStatus', {
              name,
              phone: formatPhoneNumber(phone),
              status: t(`safety.sos.smsStatuses.${smsStatus}`),
            })}
          </Text>
        ))}
      </View>
      <View style={layoutStyles.wrapRow}>
        <Button
          {...actionProps}
          variant="danger"
          icon="call"
          label={t('operatorAlerts.call', { phone: formatPhoneNumber(alert.phone) })}
          onPress={() => onOpenUrl(`tel:${alert.phone}`)}
        />
        {endedAt === null && (
          <Button
            {...actionProps}
            label={t('operatorAlerts.openPage')}
            onPress={() => onOpenUrl(alert.url)}
          />
        )}
        {position && (
          <Button
            {...actionProps}
            label={t('operatorAlerts.openMap')}
            onPress={() => onOpenUrl(createMapUrl(position))}
          />
        )}
        <Button {...actionProps} label={t('operatorAlerts.openRide')} onPress={onOpenRide} />
        <Button {...actionProps} label={t('operatorAlerts.close')} onPress={onClose} />
      </View>
    </Card>
  );
}
