import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { resyncListeners } from '@/store/api/resyncListeners';
import { sessionApi } from '@/store/api/sessionApi';
import { selectCurrentRideId, selectUser } from '@/store/selectors/session';
import { rideDismissed } from '@/store/slices/rideFlowSlice';
import { selectIsConnected, selectUid } from '@/store/slices/sessionSlice';
import type { RootState } from '@/store/types';

type LoadingStatus = 'loading' | 'offline' | 'error';

interface LoadingModel {
  status: LoadingStatus;
  isRetrying: boolean;
  retryLoading: () => void;
  /** Defined when a past ride cannot load, so that it does not block the rest of the app. */
  dismissRide: (() => void) | undefined;
}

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
export function useLoadingState(): LoadingModel {
  const dispatch = useAppDispatch();
  const [isRetrying, setIsRetrying] = useState(false);
  const endRetryFeedback = useDebouncedCallback(() => setIsRetrying(false), RETRY_FEEDBACK_MS);
  const status = useAppSelector(selectLoadingStatus);
  const isPastRide = useAppSelector(
    (state) => selectUser(state)?.activeRideId === null && selectCurrentRideId(state) !== null,
  );

  return {
    status,
    dismissRide: isPastRide && status !== 'loading' ? () => dispatch(rideDismissed()) : undefined,
    isRetrying,
    retryLoading() {
      setIsRetrying(true);
      endRetryFeedback();
      void dispatch(resyncListeners());
    },
  };
}
