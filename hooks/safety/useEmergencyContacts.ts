import { skipToken } from '@reduxjs/toolkit/query';

import type { EmergencyContact } from '@/domain/safety/emergencyContact';
import { useIsConnected } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { resyncListeners } from '@/store/api/resyncListeners';
import { safetyApi } from '@/store/api/safetyApi';
import { selectUid } from '@/store/slices/sessionSlice';

interface EmergencyContacts {
  /** Undefined until they have loaded. */
  contacts: EmergencyContact[] | undefined;
  canLoad: boolean;
  retryLoading: () => void;
}

export function useEmergencyContacts(): EmergencyContacts {
  const dispatch = useAppDispatch();
  const { data } = safetyApi.useWatchEmergencyContactsQuery(useAppSelector(selectUid) ?? skipToken);
  return {
    contacts: data?.value,
    canLoad: useIsConnected() && !data?.error,
    retryLoading: () => void dispatch(resyncListeners()),
  };
}
