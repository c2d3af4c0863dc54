import { useEffect } from 'react';

import { useIsTracking } from '@/hooks/driver/useDriverState';
import { useServices } from '@/hooks/useServices';

export function useKeepAwakeWhileTracking(): void {
  const { power } = useServices();
  const isTracking = useIsTracking();
  useEffect(() => (isTracking ? power.keepScreenAwake() : undefined), [isTracking, power]);
}
