import type { LocationFault } from '@/domain/driver/availability';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { requestLocationAccess } from '@/store/driver/availability';
import { locationChecked, selectLocationFault } from '@/store/slices/trackingSlice';

export function useLocationFault(): { fault: LocationFault | null; onResolve: () => void } {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const fault = useAppSelector(selectLocationFault);

  async function resolveFault(): Promise<void> {
    if (fault === 'permissionBlocked' || fault === 'approximateOnly') {
      await system.openSettings();
      dispatch(locationChecked(null));
    } else {
      await dispatch(requestLocationAccess('driving'));
    }
  }

  return { fault, onResolve: () => void resolveFault() };
}
