import type { UnknownAction } from '@reduxjs/toolkit';

import {
  bookingAttempted,
  bookingRoutesChanged,
  bookingSlice,
  paymentMethodChosen,
  pickupNoteChanged,
  stopChosen,
  vehicleTypeChosen,
} from '@/store/slices/bookingSlice';
import { rideOpened } from '@/store/slices/rideFlowSlice';
import {
  permissionChecked,
  pointDetected,
  riderLocationSlice,
  selectDevicePoint,
  watchStarted,
  watchStopped,
} from '@/store/slices/riderLocationSlice';
import { DROP, getPointNearPickup, PICKUP, PICKUP_POINT } from '@/test/support/server/places';

describe('bookingSlice', () => {
  const applyActions = (...actions: UnknownAction[]) =>
    actions.reduce(bookingSlice.reducer, bookingSlice.getInitialState());
  const dropChosen = stopChosen({ stop: 'drop', place: DROP, devicePoint: PICKUP_POINT });

  it.each([dropChosen, vehicleTypeChosen('cab'), paymentMethodChosen('upi'), pickupNoteChanged('Gate 2')])(
    'resets rideId on $type',
    (action) => {
      expect(applyActions(bookingAttempted('ride-1'), action).draft.rideId).toBeNull();
    },
  );

  it('keeps only a chosen pickup on return to Home', () => {
    const { draft } = applyActions(
      stopChosen({ stop: 'pickup', place: PICKUP, devicePoint: null }),
      dropChosen,
      bookingRoutesChanged({ routes: [], navigatedAt: 1 }),
    );
    expect(draft).toMatchObject({ pickup: PICKUP, detectedPickup: null, drop: null });
  });

  it('clears the draft and keeps the preferences after a booking', () => {
    expect(
      applyActions(dropChosen, vehicleTypeChosen('bike'), paymentMethodChosen('upi'), rideOpened('ride-1')),
    ).toEqual({
      ...bookingSlice.getInitialState(),
      vehicleType: 'bike',
      paymentMethod: 'upi',
    });
  });
});

describe('selectDevicePoint', () => {
  it.each<[string, UnknownAction[], object | null]>([
    ['ignores a movement of 10 m', [pointDetected(getPointNearPickup(10))], PICKUP_POINT],
    ['follows a movement of 30 m', [pointDetected(getPointNearPickup(30))], getPointNearPickup(30)],
    ['outlasts a short pause', [watchStopped(0), watchStarted(60_000)], PICKUP_POINT],
    ['is null after a long pause', [watchStopped(0), watchStarted(60_001)], null],
    ['is null after the permission is revoked', [permissionChecked('denied')], null],
    ['is null at 0°, 0°', [pointDetected({ lat: 0, lng: 0 })], null],
  ])('%s', (_description, actions, expectedPoint) => {
    const initialState = riderLocationSlice.reducer(undefined, pointDetected(PICKUP_POINT));
    const riderLocation = actions.reduce(riderLocationSlice.reducer, initialState);
    expect(selectDevicePoint({ riderLocation })).toEqual(expectedPoint);
  });
});
