import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { VehicleType } from '@/domain/account/vehicle';
import type { Place, Point } from '@/domain/geo/point';
import type { PaymentMethod } from '@/domain/money/types';
import { getDrop, getPickup, type Ride } from '@/domain/ride/ride';
import { rideOpened } from '@/store/slices/rideFlowSlice';
import { snapshotReceived } from '@/store/slices/snapshotsSlice';
import type { BookingRoute } from '@/types/routes';

interface BookingDraft {
  /** A pickup that the rider chose. It takes precedence over `detectedPickup`. */
  pickup: Place | null;
  /** The device's position when a stop was last chosen, so that GPS drift does not change the fare. */
  detectedPickup: Point | null;
  drop: Place | null;
  pickupNote: string;
  /** The id of the last `bookRide` attempt. Every edit resets it, so only an identical retry repeats it. */
  rideId: string | null;
  /** The ended ride that this draft was copied from. */
  previousRideId: string | null;
  /** The open booking screens, which a relaunch restores. */
  routes: BookingRoute[];
  navigatedAt: number;
}

interface BookingState {
  draft: BookingDraft;
  vehicleType: VehicleType;
  paymentMethod: PaymentMethod;
}

interface StopChoice {
  stop: 'pickup' | 'drop';
  /** Null selects the detected pickup. */
  place: Place | null;
  devicePoint: Point | null;
}

const EMPTY_DRAFT: BookingDraft = {
  pickup: null,
  detectedPickup: null,
  drop: null,
  pickupNote: '',
  rideId: null,
  previousRideId: null,
  routes: [],
  navigatedAt: 0,
};

const initialState: BookingState = { draft: EMPTY_DRAFT, vehicleType: 'auto', paymentMethod: 'cash' };

export const bookingSlice = createSlice({
  name: 'booking',
  initialState,
  reducers: {
    stopChosen({ draft }, { payload: { stop, place, devicePoint } }: PayloadAction<StopChoice>) {
      draft[stop] = place && { lat: place.lat, lng: place.lng, label: place.label };
      draft.detectedPickup = devicePoint ?? draft.detectedPickup;
      draft.rideId = null;
    },
    pickupNoteChanged({ draft }, { payload }: PayloadAction<string>) {
      draft.pickupNote = payload;
      draft.rideId = null;
    },
    vehicleTypeChosen(state, { payload }: PayloadAction<VehicleType>) {
      state.vehicleType = payload;
      state.draft.rideId = null;
    },
    paymentMethodChosen(state, { payload }: PayloadAction<PaymentMethod>) {
      state.paymentMethod = payload;
      state.draft.rideId = null;
    },
    bookingAttempted({ draft }, { payload: rideId }: PayloadAction<string>) {
      draft.rideId = rideId;
    },
    bookingRoutesChanged(state, { payload }: PayloadAction<Pick<BookingDraft, 'routes' | 'navigatedAt'>>) {
      // Home shows only the pickup, so a return to it drops the rest.
      const draft = payload.routes.length > 0 ? state.draft : { ...EMPTY_DRAFT, pickup: state.draft.pickup };
      state.draft = { ...draft, ...payload };
    },
    rideCopiedToDraft(state, { payload: { ride, now } }: PayloadAction<{ ride: Ride; now: number }>) {
      state.vehicleType = ride.vehicleType;
      state.draft = {
        ...EMPTY_DRAFT,
        pickup: getPickup(ride),
        drop: getDrop(ride),
        pickupNote: ride.pickupNote ?? '',
        previousRideId: ride.id,
        routes: [{ name: 'FareSelect' }],
        navigatedAt: now,
      };
    },
    draftExpired: (state) => ({ ...state, draft: EMPTY_DRAFT }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(rideOpened, (state) => ({ ...state, draft: EMPTY_DRAFT }))
      .addCase(snapshotReceived, (state, { payload }) => {
        if (payload.user?.value?.activeRideId) state.draft = EMPTY_DRAFT;
      }),
  selectors: { selectBookingDraft: (state) => state.draft },
});

export const {
  bookingAttempted,
  bookingRoutesChanged,
  draftExpired,
  paymentMethodChosen,
  pickupNoteChanged,
  rideCopiedToDraft,
  stopChosen,
  vehicleTypeChosen,
} = bookingSlice.actions;
export const { selectBookingDraft } = bookingSlice.selectors;
