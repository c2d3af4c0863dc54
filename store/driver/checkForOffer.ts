import { selectDriverProfile } from '@/store/selectors/session';
import { selectUid } from '@/store/slices/sessionSlice';
import { selectSnapshot, snapshotReceived } from '@/store/slices/snapshotsSlice';
import type { AppThunk } from '@/store/types';

/**
 * Polls, because listeners can stall in the background. It reads the driver's profile, which also
 * shows whether this phone is still online, and the offer only when there is a new one.
 */
export function checkForOffer(uid: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { backend }) => {
    const knownProfile = selectDriverProfile(getState());
    const profile = await backend.fetchDocument('driverProfiles', uid);
    // A snapshot that arrived during the request can be newer than the response.
    if (selectDriverProfile(getState()) === knownProfile) {
      dispatch(snapshotReceived({ driverProfile: { id: uid, value: profile } }));
    }

    const offerId = profile?.activeOfferId;
    if (!offerId || offerId === selectSnapshot(getState(), 'pendingOffer', uid)?.id) return;
    const offer = await backend.fetchDocument('offers', offerId);
    if (offer?.response === 'pending' && selectUid(getState()) === uid) {
      dispatch(snapshotReceived({ pendingOffer: { id: uid, value: offer } }));
    }
  };
}
