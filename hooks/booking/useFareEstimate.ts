import { skipToken } from '@reduxjs/toolkit/query';

import type { Point } from '@/domain/geo/point';
import { findTripError } from '@/domain/ride/tripLimits';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { getRateLimitError } from '@/store/api/baseApi';
import { bookingApi } from '@/store/api/bookingApi';
import type { FareEstimateState } from '@/types/booking';

const REFRESH_INTERVAL_MS = 30_000;

export function useFareEstimate(pickup: Point, drop: Point): FareEstimateState {
  const isVisible = useIsScreenVisible();
  const tripError = findTripError(pickup, drop);
  const { currentData, error, isError, isFetching, refetch } = bookingApi.useEstimateFaresQuery(
    tripError ? skipToken : { pickup, drop },
    { pollingInterval: isVisible ? REFRESH_INTERVAL_MS : 0, refetchOnReconnect: true },
  );
  return {
    estimate: currentData,
    tripError,
    hasFailed: isError,
    rateLimitError: getRateLimitError(error),
    isFetching,
    refetch: () => void refetch(),
  };
}
