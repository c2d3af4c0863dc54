import type { Offer } from '@/domain/ride/offer';
import { queryPendingOffers } from '@/services/backend/queries/offerQueries';
import { baseApi } from '@/store/api/baseApi';
import { defineListener } from '@/store/api/defineListener';

/** An expired offer stays pending until its task runs, so a driver can have more than one. */
function findLatestOffer(offers: Offer[]): Offer | null {
  return offers.sort((first, second) => second.sentAt - first.sentAt)[0] ?? null;
}

export const offerApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    watchPendingOffer: build.query(
      defineListener<Offer | null>(
        (backend, uid, { next, error }) =>
          backend.watchQuery(queryPendingOffers(uid), {
            next: (offers) => next(findLatestOffer(offers)),
            error,
          }),
        'pendingOffer',
      ),
    ),
  }),
});
