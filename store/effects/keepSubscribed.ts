import type { AppThunk, RootState, StartListening } from '@/store/types';

interface ListenerEndpoint {
  initiate(id: string): AppThunk<{ unsubscribe(): void }>;
}

/** Holds a subscription to `endpoint` for the id that `selectId` returns, with no component mounted. */
export function keepSubscribed(
  startListening: StartListening,
  endpoint: ListenerEndpoint,
  selectId: (state: RootState) => string | null,
): void {
  let subscription: { unsubscribe(): void } | undefined;
  startListening({
    predicate: (_action, state, previousState) => selectId(state) !== selectId(previousState),
    effect(_action, { dispatch, getState }) {
      subscription?.unsubscribe();
      const id = selectId(getState());
      subscription = id === null ? undefined : dispatch(endpoint.initiate(id));
    },
  });
}
