import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { VehicleArtwork } from '@/components/ui/VehicleArtwork';
import type { Ride } from '@/domain/ride/ride';
import { PULSE_DURATION_MS, searchingAnimations, useStyles } from '@/features/booking/searching.styles';

const RING_DELAYS_MS = [0, 1, 2].map((index) => (index * PULSE_DURATION_MS) / 3);

export function SearchStatus({ ride, now }: { ride: Ride; now: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const { requestedAt, deadlineAt, offerExpiresAt, vehicleType } = ride;
  const elapsedRatio = deadlineAt === null ? 1 : (now - requestedAt) / (deadlineAt - requestedAt);
  const percentage = Math.round(100 * Math.min(Math.max(elapsedRatio, 0), 1));

  return (
    <>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <Text role="heading" variant="heading">
            {t('booking.searching.title')}
          </Text>
          <Text variant="small" tone="muted">
            {t(offerExpiresAt ? 'booking.searching.asking' : 'booking.searching.looking')}
          </Text>
        </View>
        <View aria-hidden style={styles.pulse}>
          {RING_DELAYS_MS.map((animationDelay) => (
            <Animated.View
              key={animationDelay}
              style={[styles.pulseRing, !isMotionReduced && searchingAnimations.pulse, { animationDelay }]}
            />
          ))}
          <View style={styles.pulseCore}>
            <VehicleArtwork vehicleType={vehicleType} width={54} />
          </View>
        </View>
      </View>
      <View
        role="progressbar"
        aria-label={t('booking.searching.title')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={[styles.progress, { width: `${percentage}%` }]} />
      </View>
    </>
  );
}
