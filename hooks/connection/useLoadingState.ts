import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { resyncListeners } from '@/store/api/resyncListeners';
import { sessionApi } from '@/store/api/sessionApi';
import { selectCurrentRideId } from '@/store/selectors/session';
import { selectIsConnected, selectUid } from '@/store/slices/sessionSlice';
import type { RootState } from '@/store/types';

type LoadingStatus = 'loading' | 'offline' | 'error';

/** A resync has no completion event, so the retry button shows progress for a fixed time. */
const RETRY_FEEDBACK_MS = 2_000;

function selectLoadingStatus(state: RootState): LoadingStatus {
  const uid = selectUid(state);
  if (!uid) return 'loading';
  if (!selectIsConnected(state)) return 'offline';
  const { watchCurrentRide, watchDriverProfile, watchUser } = sessionApi.endpoints;
  const rideId = selectCurrentRideId(state);
  const error =
    watchUser.select(uid)(state).data?.error ??
    watchDriverProfile.select(uid)(state).data?.error ??
    (rideId && watchCurrentRide.select(rideId)(state).data?.error);
  return error ? 'error' : 'loading';
}

/** Says why the user, driver profile or current ride has not loaded. */
export function useLoadingState(): { status: LoadingStatus; isRetrying: boolean; retryLoading: () => void } {
  const dispatch = useAppDispatch();
  const [isRetrying, setIsRetrying] = useState(false);
  const endRetryFeedback = useDebouncedCallback(() => setIsRetrying(false), RETRY_FEEDBACK_MS);

  return {
    status: useAppSelector(selectLoadingStatus),
    isRetrying,
    retryLoading() {
      setIsRetrying(true);
      endRetryFeedback();
      void dispatch(resyncListeners());
    },
  };
}
