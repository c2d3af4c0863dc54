import { clockOffsetMeasured, deviceSlice } from '@/store/slices/deviceSlice';
import { driverTripSlice } from '@/store/slices/driverTripSlice';
import { outboxEntryRefused } from '@/store/slices/outboxSlice';

it.each([
  ['keeps the offset after a response that is read 2 min late', 100, 120_000, 0],
  ['corrects a device clock that is slow', 60_100, 200, 59_900],
  ['corrects a device clock that is fast', -59_900, 200, -60_100],
])('%s', (_description, serverTime, receivedAt, expectedOffsetMs) => {
  const action = clockOffsetMeasured({ serverTime, sentAt: 0, receivedAt });
  expect(deviceSlice.reducer(undefined, action).clockOffsetMs).toBe(expectedOffsetMs);
});

it.each([
  ['current-ride', false],
  ['earlier-ride', true],
])('after a refused cash confirmation of %s, isCashCollected is %s', (rideId, expected) => {
  const state = { ...driverTripSlice.getInitialState(), rideId: 'current-ride', isCashCollected: true };
  const action = outboxEntryRefused({
    id: 'entry-1',
    kind: 'confirmCashPayment',
    payload: { rideId },
    error: { code: 'forbidden', params: {} },
  });
  expect(driverTripSlice.reducer(state, action).isCashCollected).toBe(expected);
});
