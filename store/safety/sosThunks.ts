import { Platform } from 'react-native';

import type { ApiError } from '@/domain/api/errors';
import { createSmsMapUrl, createSmsUrl } from '@/domain/safety/safetyUrls';
import { pickLatestPosition, type AlertPosition, type SosAlert } from '@/domain/safety/sosAlert';
import { i18n } from '@/locales';
import { formatTime } from '@/locales/formatDate';
import { showToast } from '@/services/toast';
import { sendCommand } from '@/store/api/sendCommand';
import { selectActiveAlert, selectPendingSosRequest } from '@/store/selectors/safety';
import { selectUid } from '@/store/slices/sessionSlice';
import { selectSnapshot, snapshotReceived } from '@/store/slices/snapshotsSlice';
import { selectSosRequest, sosRequestCleared, sosRequestFailed } from '@/store/slices/sosSlice';
import type { AppThunk, RootState } from '@/store/types';

/** Any other failure is retried. */
const PERMANENT_ERROR_CODES: ApiError['code'][] = [
  'invalid_input',
  'invalid_ride_status',
  'not_found',
  'rate_limited',
];

function getLatestPosition(state: RootState): AlertPosition | null {
  return pickLatestPosition(
    state.tracking.position,
    selectSosRequest(state)?.position,
    selectActiveAlert(state)?.position,
  );
}

/** Applies a callable's result, since the listener can be suspended in the background. */
function storeActiveAlert(userId: string, value: SosAlert | null): AppThunk {
  return (dispatch) => void dispatch(snapshotReceived({ activeAlert: { id: userId, value } }));
}

export function sendSosRequest(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const request = selectPendingSosRequest(getState());
    if (!request) return;
    const { alertId, rideId } = request;
    const position = getLatestPosition(getState());
    const { result, error } = await dispatch(sendCommand('raiseAlert', { alertId, rideId, position }));
    if (selectSosRequest(getState())?.alertId !== alertId) return;

    if (error) {
      const status = PERMANENT_ERROR_CODES.includes(error.code) ? 'refused' : 'retrying';
      dispatch(sosRequestFailed({ alertId, status }));
    } else if (result.alert.endedAt === null) {
      dispatch(storeActiveAlert(result.alert.userId, result.alert));
    } else {
      dispatch(sosRequestCleared());
    }
  };
}

export function uploadAlertPosition(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const alert = selectActiveAlert(getState());
    const position = pickLatestPosition(getState().tracking.position);
    if (!alert || !position) return;
    const { result } = await dispatch(sendCommand('updateAlertPosition', { position }));
    if (result?.hasActiveAlert === false && selectActiveAlert(getState())?.id === alert.id)
      dispatch(storeActiveAlert(alert.userId, null));
  };
}

export function openSosComposer(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { system }) => {
    const state = getState();
    const { regNumber } = state.sos;
    const contacts = selectSnapshot(state, 'emergencyContacts', selectUid(state)) ?? [];
    const phones = contacts.map(({ phone }) => phone);
    const position = getLatestPosition(state);
    const text = position
      ? i18n.t('sosSms.ownTextWithPosition', {
          regNumber,
          time: formatTime(i18n.t, position.at),
          url: createSmsMapUrl(position),
        })
      : i18n.t('sosSms.ownText', { regNumber });
    return system
      .openUrl(createSmsUrl(phones, text, Platform.OS))
      .catch(() => showToast('error', i18n.t('safety.sos.composeFailed')));
  };
}
