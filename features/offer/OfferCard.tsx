import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { RouteSummary } from '@/components/ui/RouteSummary';
import { Sheet } from '@/components/ui/Sheet';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { formatRupees } from '@/domain/money/rupees';
import type { Offer } from '@/domain/ride/offer';
import { CountdownRing } from '@/features/offer/CountdownRing';
import { useStyles } from '@/features/offer/OfferCard.styles';

/** A touch this soon after the card appears was aimed at the screen behind it. */
const TOUCH_DELAY_MS = 500;

interface OfferCardProps {
  offer: Offer;
  remainingMs: number;
  isAccepting: boolean;
  isDeclining: boolean;
  onAccept: () => void;
  onDecline: () => void;
}

export function OfferCard({
  offer,
  remainingMs,
  isAccepting,
  isDeclining,
  onAccept,
  onDecline,
}: OfferCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { estFare, estDistanceM, estDurationS, pickupDistanceM } = offer;
  useAnnouncement(t('offer.alertTitle', { estFare }));
  // The back button must neither decline the offer nor act on the screen behind it.
  useAndroidBack(() => undefined);
  const [isTouchable, setIsTouchable] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsTouchable(true), TOUCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const header = (
    <View style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <Text role="heading" variant="bodyStrong" tone="muted">
          {t('offer.title')}
        </Text>
        <View style={styles.fare}>
          <Text variant="display" testID="offer-fare">
            {formatRupees(estFare)}
          </Text>
          <View>
            <StatusBadge label={t(`payment.methods.${offer.paymentMethod}`)} />
          </View>
        </View>
      </View>
      <CountdownRing remainingMs={remainingMs} totalMs={offer.expiresAt - offer.sentAt} />
    </View>
  );
  const footer = (
    <View style={layoutStyles.row}>
      <Button
        size="large"
        variant="outline"
        label={t('offer.decline')}
        isLoading={isDeclining}
        isDisabled={isAccepting}
        onPress={onDecline}
        style={layoutStyles.grow}
      />
      <Button
        size="large"
        label={t('offer.accept')}
        isLoading={isAccepting}
        isDisabled={isDeclining}
        onPress={onAccept}
        style={styles.acceptButton}
      />
    </View>
  );

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={t('offer.title')}
      style={[StyleSheet.absoluteFill, styles.backdrop, { paddingTop: insets.top }]}
      testID="offer-card"
    >
      <Sheet header={header} footer={footer}>
        <Card>
          <RouteSummary
            pickupLabel={offer.pickupLocality}
            pickupDetail={t('offer.pickupDistance', { pickupDistanceM })}
            dropLabel={offer.dropLocality}
            dropDetail={t('offer.tripLength', { estDistanceM, estDurationS })}
          />
        </Card>
      </Sheet>
      {!isTouchable && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
