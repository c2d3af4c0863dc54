import { PING_DELAY_THRESHOLD_MS } from '@/domain/ride/ping';
import { getServerTime } from '@/store/getServerTime';
import { outboxEntryQueued } from '@/store/slices/outboxSlice';
import { selectDriverPosition } from '@/store/slices/trackingSlice';
import type { AppThunk } from '@/store/types';

/** Records the time and position of the tap, so that the wait for a connection is not billed. */
export function queueEndRide(rideId: string): AppThunk {
  return (dispatch, getState) => {
    const endedAt = getServerTime(getState());
    const latest = selectDriverPosition(getState());
    const isFresh = latest && endedAt - latest.at <= PING_DELAY_THRESHOLD_MS;
    const position = isFresh ? { lat: latest.lat, lng: latest.lng } : null;
    dispatch(outboxEntryQueued({ kind: 'endRide', payload: { rideId, endedAt, position } }));
  };
}
