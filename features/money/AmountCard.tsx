import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { VehicleArtwork } from '@/components/ui/VehicleArtwork';
import type { BilledRide } from '@/domain/money/ridePayment';
import { formatRupees } from '@/domain/money/rupees';
import { useStyles } from '@/features/money/AmountCard.styles';

interface AmountCardProps {
  ride: BilledRide;
  statusLabel: string;
  detail: string;
}

export function AmountCard({ ride, statusLabel, detail }: AmountCardProps): ReactElement {
  const styles = useStyles();
  const isPaid = ride.paymentStatus === 'paid';

  return (
    <Card tone={isPaid ? 'success' : 'accent'} style={styles.card} testID="amount-card">
      <View style={layoutStyles.fill}>
        <View style={styles.status}>
          {isPaid && <Icon name="checkmark-circle" size={18} tone="success" />}
          <Text
            variant="label"
            tone={isPaid ? 'success' : 'accent'}
            aria-live="polite"
            style={layoutStyles.fill}
          >
            {statusLabel}
          </Text>
        </View>
        <Text variant="display">{formatRupees(ride.amountDue)}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </View>
      <VehicleArtwork vehicleType={ride.vehicleType} width={96} />
    </Card>
  );
}
