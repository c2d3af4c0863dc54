import { useEffect, useState } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectIsOnlineHere } from '@/store/selectors/driver';
import { batteryAdviceDismissed } from '@/store/slices/driverPromptsSlice';

interface DeviceAdvice {
  areOffersSilent: boolean;
  openSettings: () => void;
  batteryAdvice: { isVisible: boolean; onOpenSettings: () => void; onClose: () => void };
}

/** Finds phone settings that can make an online driver miss offers. */
export function useDeviceAdvice(): DeviceAdvice {
  const dispatch = useAppDispatch();
  const { offerAlert, power, system } = useServices();
  const isOnline = useAppSelector(selectIsOnlineHere);
  const hasSeenBatteryAdvice = useAppSelector((state) => state.driverPrompts.hasSeenBatteryAdvice);
  const isForeground = useIsForeground();
  const [isAudible, setIsAudible] = useState(true);

  useEffect(() => {
    if (isOnline && isForeground) void offerAlert.isAudible().then(setIsAudible);
  }, [isForeground, isOnline, offerAlert]);

  return {
    areOffersSilent: isOnline && !isAudible,
    openSettings: () => void system.openSettings(),
    batteryAdvice: {
      isVisible: isOnline && power.hasBatteryOptimization && !hasSeenBatteryAdvice,
      onClose: () => dispatch(batteryAdviceDismissed()),
      onOpenSettings() {
        dispatch(batteryAdviceDismissed());
        power.openBatterySettings().catch(() => system.openSettings());
      },
    },
  };
}
