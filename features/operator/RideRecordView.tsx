import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { MenuSection } from '@/components/ui/MenuSection';
import { Section } from '@/components/ui/Section';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import type { RideRecord } from '@/domain/operator/records';
import { RideMap } from '@/features/history/RideMap';
import { FareBreakdown } from '@/features/money/FareBreakdown';
import { ContactRow, formatContactName } from '@/features/operator/ContactRow';
import { RideSummaryCard } from '@/features/operator/RideSummaryCard';
import { RideTimeline } from '@/features/operator/RideTimeline';
import { formatTime } from '@/locales/formatDate';

const RESPONSE_TONES = {
  pending: 'info',
  accepted: 'success',
  declined: 'danger',
  expired: 'neutral',
} as const;

interface RideRecordViewProps {
  record: RideRecord;
  onCall: (phone: string) => void;
  onOpenChat: () => void;
  onOpenDriver: (driverId: string) => void;
  onOpenRide: (rideId: string) => void;
  /** The ride's support tickets. */
  children: ReactNode;
}

function OfferList({ record: { ride, offers } }: { record: RideRecord }): ReactElement {
  const { t } = useTranslation();
  if (offers.length === 0) {
    return (
      <Section title={t('operatorRides.offers')}>
        <Text tone="muted">
          {t(ride.offeredDriverIds.length > 0 ? 'operatorRides.offersPurged' : 'operatorRides.noOffers')}
        </Text>
      </Section>
    );
  }

  return (
    <MenuSection
      title={t('operatorRides.offers')}
      rows={offers.map(({ driver, sentAt, pickupDistanceM, response }, index) => ({
        title: t('operatorRides.offerTitle', { number: index + 1, name: formatContactName(t, driver) }),
        subtitle: t('operatorRides.offerDetail', { time: formatTime(t, sentAt), pickupDistanceM }),
        trailing: (
          <StatusBadge tone={RESPONSE_TONES[response]} label={t(`operatorRides.responses.${response}`)} />
        ),
      }))}
    />
  );
}

export function RideRecordView({
  record,
  onCall,
  onOpenChat,
  onOpenDriver,
  onOpenRide,
  children,
}: RideRecordViewProps): ReactElement {
  const { t } = useTranslation();
  const { ride, rider, driver } = record;
  const { cancelFeePaymentRideId } = ride;

  return (
    <>
      <RideSummaryCard ride={ride} />
      {cancelFeePaymentRideId ? (
        <Banner
          tone="info"
          message={t('operatorRides.feePaidLater')}
          action={{ label: t('operator.openRide'), onPress: () => onOpenRide(cancelFeePaymentRideId) }}
        />
      ) : null}
      {ride.carriedCancelFees.map(({ rideId, amount }) => (
        <Banner
          key={rideId}
          tone="info"
          message={t('operatorRides.carriedFee', { amount })}
          action={{ label: t('operator.openRide'), onPress: () => onOpenRide(rideId) }}
        />
      ))}
      <Card variant="list">
        <ContactRow contact={rider} userRole="rider" onCall={onCall} />
        {ride.driverId ? (
          <>
            <Divider />
            <ContactRow contact={driver} userRole="driver" onCall={onCall} onOpen={onOpenDriver} />
            <Divider />
            <ListRow
              title={t('operatorRides.openChat')}
              subtitle={t('operatorRides.openChatHint')}
              onPress={onOpenChat}
            />
          </>
        ) : null}
      </Card>
      {record.tickets.length > 0 && <Section title={t('operatorRides.reports')}>{children}</Section>}
      <RideTimeline record={record} />
      <OfferList record={record} />
      <RideMap ride={ride} />
      <FareBreakdown ride={ride} />
    </>
  );
}
