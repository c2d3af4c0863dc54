import { skipToken } from '@reduxjs/toolkit/query';

import type { EmergencyContact } from '@/domain/safety/emergencyContact';
import { useListenerStatus, type ListenerStatus } from '@/hooks/connection/useListenerStatus';
import { useAppSelector } from '@/hooks/useStore';
import { safetyApi } from '@/store/api/safetyApi';
import { selectUid } from '@/store/slices/sessionSlice';

interface EmergencyContacts extends ListenerStatus {
  /** Undefined until they have loaded. */
  contacts: EmergencyContact[] | undefined;
}

export function useEmergencyContacts(): EmergencyContacts {
  const { data } = safetyApi.useWatchEmergencyContactsQuery(useAppSelector(selectUid) ?? skipToken);
  return { ...useListenerStatus(data), contacts: data?.value };
}
