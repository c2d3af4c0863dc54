import { memo, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { RouteSummary } from '@/components/ui/RouteSummary';
import type { Ride } from '@/domain/ride/ride';
import { RideHeadline } from '@/features/history/RideHeadline';

interface RideCardProps {
  ride: Ride;
  dateLabel: string;
  onOpen: (rideId: string) => void;
}

export const RideCard = memo(function RideCard({ ride, dateLabel, onOpen }: RideCardProps): ReactElement {
  return (
    <Card testID="ride-card" onPress={() => onOpen(ride.id)}>
      <RideHeadline ride={ride} dateLabel={dateLabel} />
      <Divider />
      <RouteSummary isCompact pickupLabel={ride.pickupLabel} dropLabel={ride.dropLabel} />
    </Card>
  );
});
