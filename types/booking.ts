import type { ApiError } from '@/domain/api/errors';
import type { PlaceSearchResult } from '@/domain/api/placeOperations';
import type { FareEstimate } from '@/domain/api/rideOperations';
import type { Point } from '@/domain/geo/point';
import type { DescribedPlace, SavedPlaceKey } from '@/domain/places/userPlaces';
import type { TripErrorCode } from '@/domain/ride/tripLimits';

/** Why the pickup cannot be detected. */
export type PickupDetectionFault = 'denied' | 'blocked' | 'approximate' | 'unavailable' | 'outsideIndia';

/** Why booking is disabled. */
export type BookingBlocker = 'offline' | 'deletionPending';

/** What a chosen place becomes: a stop of the booking, or a saved place. */
export type PlaceTarget = 'pickup' | 'drop' | SavedPlaceKey;

export interface BookingRefusal {
  error: ApiError;
  /** Set if an unpaid ride caused the refusal. */
  openUnpaidRide: (() => void) | undefined;
}

export type PlaceSuggestions =
  | { status: 'loading' }
  | { status: 'failed'; rateLimitError?: ApiError; retry: () => void }
  | ({ status: 'loaded' } & PlaceSearchResult);

export interface FareEstimateState {
  estimate: FareEstimate | undefined;
  tripError: TripErrorCode | null;
  hasFailed: boolean;
  rateLimitError?: ApiError;
  isFetching: boolean;
  refetch: () => void;
}

export interface PlacePinModel {
  /** Null while the map moves or the label loads. */
  place: DescribedPlace | null;
  pointError: 'unset' | 'outsideIndia' | null;
  isSaving: boolean;
  onMoveStart: () => void;
  onMoveEnd: (point: Point) => void;
  onConfirm: () => void;
  onBack: () => void;
}
