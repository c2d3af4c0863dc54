import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectIsOnlineHere } from '@/store/selectors/driver';
import { batteryAdviceDismissed } from '@/store/slices/driverPromptsSlice';

export function useBatteryAdvice(): { isVisible: boolean; onOpenSettings: () => void; onClose: () => void } {
  const dispatch = useAppDispatch();
  const { power, system } = useServices();
  const isOnline = useAppSelector(selectIsOnlineHere);
  const hasSeenAdvice = useAppSelector((state) => state.driverPrompts.hasSeenBatteryAdvice);

  return {
    isVisible: isOnline && power.hasBatteryOptimization && !hasSeenAdvice,
    onClose: () => dispatch(batteryAdviceDismissed()),
    onOpenSettings() {
      dispatch(batteryAdviceDismissed());
      // Some manufacturers remove the battery optimisation screen.
      power.openBatterySettings().catch(() => system.openSettings());
    },
  };
}
