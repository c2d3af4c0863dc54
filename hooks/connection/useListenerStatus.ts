import { useIsConnected } from '@/hooks/useSession';
import { useAppDispatch } from '@/hooks/useStore';
import type { ListenerState } from '@/store/api/defineListener';
import { resyncListeners } from '@/store/api/resyncListeners';

export interface ListenerStatus {
  /** Tells loading from a failure while the listener has no value. */
  canLoad: boolean;
  retryLoading: () => void;
}

export function useListenerStatus(listener: ListenerState<unknown> | undefined): ListenerStatus {
  const dispatch = useAppDispatch();
  return {
    canLoad: useIsConnected() && !listener?.error,
    retryLoading: () => void dispatch(resyncListeners()),
  };
}
