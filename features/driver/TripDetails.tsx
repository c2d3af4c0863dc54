import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Divider } from '@/components/ui/Divider';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { StopSymbol, type StopKind } from '@/components/ui/StopSymbol';
import { Text } from '@/components/ui/Text';
import type { Ride } from '@/domain/ride/ride';
import { styles } from '@/features/driver/driver.styles';
import { translatePlaceLabel } from '@/locales/translatePlaceLabel';

interface TripDetailsProps {
  ride: Ride;
  leg: StopKind;
  /** Buttons beside the rider's name. */
  contactActions?: ReactNode;
}

export function TripDetails({ ride, leg, contactActions }: TripDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { riderFirstName: name, estFare, paymentMethod, pickupNote } = ride;

  return (
    <>
      <View style={layoutStyles.row}>
        <StopSymbol kind={leg} />
        <Text variant="bodyStrong" style={layoutStyles.fill}>
          {translatePlaceLabel(t, leg === 'pickup' ? ride.pickupLabel : ride.dropLabel)}
        </Text>
      </View>
      {leg === 'pickup' && pickupNote ? (
        <Banner icon="chatbox-ellipses" title={t('driverTrip.pickupNote', { name })} message={pickupNote} />
      ) : null}
      <Divider />
      <View style={layoutStyles.row}>
        <Avatar name={name} />
        <View style={layoutStyles.fill}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="small" tone="muted">
            {t('driverTrip.fareSummary', {
              estFare,
              paymentMethod: t(`payment.methods.${paymentMethod}`),
            })}
          </Text>
        </View>
        <View style={styles.actions}>{contactActions}</View>
      </View>
    </>
  );
}
