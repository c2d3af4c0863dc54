import { TICK_TIMEOUT_MS } from '@/domain/driver/availability';
import {
  correctCaptureTimes,
  isIntervalDue,
  samplePositions,
  TICK_INTERVAL_MS,
} from '@/domain/driver/positionSampling';
import { DEFAULT_DURATIONS } from '@/domain/durations';
import { isInIndia, type Position } from '@/domain/geo/point';
import { IDLE_PING_INTERVAL_MS, RIDE_PING_INTERVAL_MS } from '@/domain/ride/ping';
import { ALERT_POSITION_INTERVAL_MS } from '@/domain/safety/sosAlert';
import type { TrackingTick } from '@/services/device/tracking';
import { sendCommand } from '@/store/api/sendCommand';
import { checkForOffer } from '@/store/driver/checkForOffer';
import { getServerTime } from '@/store/getServerTime';
import { flushOutbox } from '@/store/outbox/flushOutbox';
import { sendSosRequest, uploadAlertPosition } from '@/store/safety/sosThunks';
import { selectPingedRide, selectShouldTrack } from '@/store/selectors/driver';
import { selectIsSosRunning, selectTrackingPurpose } from '@/store/selectors/safety';
import { selectClockOffsetMs, selectDeviceId } from '@/store/slices/deviceSlice';
import { outboxEntryQueued } from '@/store/slices/outboxSlice';
import { selectUid } from '@/store/slices/sessionSlice';
import { jobStarted, positionRecorded, type PeriodicJob } from '@/store/slices/trackingSlice';
import type { AppThunk, RootState } from '@/store/types';

const JOB_INTERVALS_MS: Record<PeriodicJob, number> = {
  offerCheck: 2 * TICK_INTERVAL_MS,
  // 15 s falls between two ticks, and the earlier one must upload.
  positionUpload: IDLE_PING_INTERVAL_MS - TICK_INTERVAL_MS / 2,
  sosUpload: ALERT_POSITION_INTERVAL_MS,
  stoppedAlert: IDLE_PING_INTERVAL_MS,
};

/** On a ride, pings carry the position. This upload only keeps the driver from being stale when the ride ends. */
const RIDE_POSITION_UPLOAD_INTERVAL_MS = DEFAULT_DURATIONS.staleDriverTimeoutMs / 2;

function runJobIfDue(
  job: PeriodicJob,
  runJob: () => Promise<void>,
  intervalMs = JOB_INTERVALS_MS[job],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const now = getServerTime(getState());
    if (!isIntervalDue(getState().tracking.jobStartTimes[job] ?? null, now, intervalMs)) return;
    dispatch(jobStarted({ job, now }));
    await runJob();
  };
}

/** Also retries an unconfirmed alert, since timers can pause in the background. */
function uploadSosIfDue(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsSosRunning(getState())) return;
    await dispatch(
      runJobIfDue('sosUpload', async () => {
        await Promise.allSettled([dispatch(sendSosRequest()), dispatch(uploadAlertPosition())]);
      }),
    );
  };
}

/** A long gap between ticks can mean that the phone's clock was changed, which invalidates the clock offset. */
function hasClockJumped(state: RootState): boolean {
  const { position } = state.tracking;
  return position !== null && Math.abs(getServerTime(state) - position.at) > TICK_TIMEOUT_MS;
}

function queuePings(driverId: string, positions: Position[]): AppThunk {
  return (dispatch, getState) => {
    const ride = selectPingedRide(getState());
    if (!ride) return;
    const previousAt = getState().driverTrip.samples.at(-1)?.at ?? null;
    const pings = samplePositions(positions, previousAt, RIDE_PING_INTERVAL_MS).map((position) => ({
      ...position,
      rideId: ride.id,
      riderId: ride.riderId,
      driverId,
    }));
    if (pings.length > 0) dispatch(outboxEntryQueued({ kind: 'pings', payload: pings }));
  };
}

/** Handles one location tick. It uses no timer: every interval is measured between ticks. */
export function recordPositions({ positions, isBackground }: TrackingTick): AppThunk<Promise<void>> {
  return async (dispatch, getState, { backend, tracking }) => {
    const state = getState();
    const uid = selectUid(state);
    // The system restores a registered task at launch, even if the driver has since gone offline.
    if (!uid || !selectTrackingPurpose(state)) return tracking.stopUpdates();

    const corrected = correctCaptureTimes(
      positions.filter(isInIndia),
      Date.now(),
      selectClockOffsetMs(state),
    );
    const latest = corrected.at(-1);
    if (latest) dispatch(positionRecorded(latest));
    if (!selectShouldTrack(state)) return dispatch(uploadSosIfDue());
    dispatch(queuePings(uid, corrected));

    const jobs: AppThunk<Promise<unknown>>[] = [uploadSosIfDue(), flushOutbox()];
    if (latest) {
      jobs.push(
        runJobIfDue(
          'positionUpload',
          () => backend.updateDriverPosition(uid, latest, selectDeviceId(state)),
          selectPingedRide(state) ? RIDE_POSITION_UPLOAD_INTERVAL_MS : undefined,
        ),
        runJobIfDue('stoppedAlert', () => tracking.postponeStoppedAlert()),
      );
    }
    if (latest && hasClockJumped(state)) jobs.push(sendCommand('getServiceStatus', {}));
    if (isBackground && !selectPingedRide(state)) {
      jobs.push(runJobIfDue('offerCheck', () => dispatch(checkForOffer(uid))));
    }
    // A failed job is not retried: its next run replaces it.
    await Promise.allSettled(jobs.map((job) => dispatch(job)));
  };
}
