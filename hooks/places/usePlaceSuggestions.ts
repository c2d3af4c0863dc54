import { skipToken } from '@reduxjs/toolkit/query';
import { useDebounce } from 'use-debounce';

import { roundPoint, type Point } from '@/domain/geo/point';
import { normalizeLine } from '@/domain/normalizeText';
import { getRateLimitError } from '@/store/api/baseApi';
import { placesApi } from '@/store/api/placesApi';
import type { PlaceSuggestions } from '@/types/booking';

const MIN_QUERY_LENGTH = 3;
const SEARCH_DEBOUNCE_MS = 300;
/** About 1 km, so that GPS drift does not repeat a search. */
const BIAS_DECIMAL_COUNT = 2;

/** Returns null while `text` is too short. Each query has its own cache entry, so a late response is ignored. */
export function usePlaceSuggestions(text: string, biasPoint: Point | null): PlaceSuggestions | null {
  const query = normalizeLine(text);
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const isSkipped = Math.min(query.length, debouncedQuery.length) < MIN_QUERY_LENGTH;
  const { data, error, isError, isFetching, refetch } = placesApi.useSearchPlacesQuery(
    isSkipped
      ? skipToken
      : { query: debouncedQuery, biasPoint: biasPoint && roundPoint(biasPoint, BIAS_DECIMAL_COUNT) },
    { refetchOnReconnect: true },
  );
  if (query.length < MIN_QUERY_LENGTH) return null;

  const isLoading = query !== debouncedQuery || isFetching;
  if (isError && !isLoading)
    return { status: 'failed', rateLimitError: getRateLimitError(error), retry: () => void refetch() };
  // The previous places stay on screen while the rider extends or shortens the same text.
  const isRelated = data && (query.startsWith(data.query) || data.query.startsWith(query));
  return isRelated && (!isLoading || data.places.length > 0)
    ? { status: 'loaded', ...data }
    : { status: 'loading' };
}
