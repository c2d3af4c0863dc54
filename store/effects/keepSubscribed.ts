import { shallowEqual } from 'react-redux';

import type { AppThunk, RootState, StartListening } from '@/store/types';

interface ListenerEndpoint {
  initiate(id: string): AppThunk<{ unsubscribe(): void }>;
}

/** Holds a subscription to `endpoint` for the id or ids that `selectIds` returns, with no component mounted. */
export function keepSubscribed(
  startListening: StartListening,
  endpoint: ListenerEndpoint,
  selectIds: (state: RootState) => string | string[] | null,
): void {
  const subscriptions = new Map<string, { unsubscribe(): void }>();
  const listIds = (state: RootState): string[] => [selectIds(state) ?? []].flat();
  startListening({
    predicate: (_action, state, previousState) => !shallowEqual(listIds(state), listIds(previousState)),
    effect(_action, listener) {
      const ids = listIds(listener.getState());
      for (const [id, subscription] of subscriptions) {
        if (ids.includes(id)) continue;
        subscriptions.delete(id);
        subscription.unsubscribe();
      }
      for (const id of ids) {
        if (!subscriptions.has(id)) subscriptions.set(id, listener.dispatch(endpoint.initiate(id)));
      }
    },
  });
}
