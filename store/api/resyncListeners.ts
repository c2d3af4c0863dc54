import { restartFailedListeners } from '@/store/api/defineListener';
import type { AppThunk } from '@/store/types';

/** Brings every listener up to date now, without waiting for any back-off. */
export function resyncListeners(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { backend }) => {
    restartFailedListeners();
    return backend.reconnect();
  };
}
