import type { ReactElement } from 'react';

import { ActiveTripScreen } from '@/app/driver/ActiveTripScreen';
import { CancelledTripScreen } from '@/app/driver/CancelledTripScreen';
import { CollectScreen } from '@/app/driver/CollectScreen';
import { useDrivenRide, useDriverStep } from '@/hooks/driver/useDriverState';

export function DriverTripScreen(): ReactElement | null {
  const ride = useDrivenRide();
  const step = useDriverStep();

  if (!ride || !step) return null;
  if (step === 'cancelled') return <CancelledTripScreen ride={ride} />;
  if (step === 'collect') return <CollectScreen key={ride.id} ride={ride} />;
  return <ActiveTripScreen key={ride.id} ride={ride} step={step} />;
}
