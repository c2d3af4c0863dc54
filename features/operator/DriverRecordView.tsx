import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { NumberPlate } from '@/components/ui/NumberPlate';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { VehicleArtwork } from '@/components/ui/VehicleArtwork';
import { formatRupees } from '@/domain/money/rupees';
import type { DriverRecord } from '@/domain/operator/records';
import { ContactRow, formatContactName } from '@/features/operator/ContactRow';
import { DriverBadges } from '@/features/operator/DriverBadges';
import { formatDate } from '@/locales/formatDate';

interface DriverRecordViewProps {
  driver: DriverRecord & { owedAmount: number };
  photoUri: string | null;
  onCall: (phone: string) => void;
  onOpenRide: (rideId: string) => void;
}

export function DriverRecordView({
  driver,
  photoUri,
  onCall,
  onOpenRide,
}: DriverRecordViewProps): ReactElement {
  const { t } = useTranslation();
  const { activeRideId, ratingAvg, ratingCount, statusReason } = driver;

  return (
    <>
      <View style={layoutStyles.row}>
        <Avatar name={formatContactName(t, driver.user)} photoUri={photoUri} size={112} />
        <View style={layoutStyles.fillColumn}>
          <DriverBadges driver={driver} />
          <Text variant="small" tone="muted">
            {t('operatorDrivers.joined', { date: formatDate(t, driver.createdAt) })}
          </Text>
          {!driver.photoId && (
            <Text variant="label" tone="warning">
              {t('operatorDrivers.noPhoto')}
            </Text>
          )}
        </View>
      </View>
      {statusReason ? (
        <Banner tone="neutral" title={t('operatorDrivers.statusReason')} message={statusReason} />
      ) : null}
      {activeRideId ? (
        <Banner
          tone="info"
          message={t('operatorDrivers.onRide')}
          action={{ label: t('operator.openRide'), onPress: () => onOpenRide(activeRideId) }}
        />
      ) : null}
      <Card>
        <View style={layoutStyles.row}>
          <VehicleArtwork vehicleType={driver.vehicleType} width={64} />
          <NumberPlate regNumber={driver.regNumber} size="small" />
        </View>
        <DetailRow label={t(`common.vehicleTypes.${driver.vehicleType}`)} value={driver.makeModel} />
        <DetailRow label={t('operatorDrivers.licence')} value={driver.licenceNo} />
      </Card>
      <Card variant="list">
        <ContactRow contact={driver.user} userRole="driver" onCall={onCall} />
      </Card>
      <Section title={t('operatorDrivers.record')}>
        <Card>
          <DetailRow
            label={t('operatorDrivers.rating')}
            value={
              ratingAvg
                ? t('operatorDrivers.ratingValue', { ratingAvg, count: ratingCount })
                : t('operator.noValue')
            }
          />
          <DetailRow label={t('operatorDrivers.owed')} value={formatRupees(driver.owedAmount)} />
          <DetailRow label={t('payout.upiId')} value={driver.payoutUpiId ?? t('operator.noValue')} />
        </Card>
      </Section>
    </>
  );
}
