import { skipToken } from '@reduxjs/toolkit/query';

import type { SosAlert } from '@/domain/safety/sosAlert';
import { useAppSelector } from '@/hooks/useStore';
import { safetyApi } from '@/store/api/safetyApi';
import { selectUid } from '@/store/slices/sessionSlice';

export function useOpenAlerts(): { alerts: SosAlert[]; hasError: boolean } {
  const { data } = safetyApi.useWatchOpenAlertsQuery(useAppSelector(selectUid) ?? skipToken);
  return { alerts: data?.value ?? [], hasError: Boolean(data?.error) };
}
