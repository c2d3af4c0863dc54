import type { EmergencyContact } from '@/domain/safety/emergencyContact';
import type { ShareLink } from '@/domain/safety/shareLink';
import type { SosAlert } from '@/domain/safety/sosAlert';
import {
  queryEmergencyContacts,
  queryLatestActiveAlert,
  queryLatestShareLink,
  queryOpenAlerts,
} from '@/services/backend/queries/safetyQueries';
import { baseApi } from '@/store/api/baseApi';
import { defineListener } from '@/store/api/defineListener';

export const safetyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    watchEmergencyContacts: build.query(
      defineListener<EmergencyContact[]>(
        (backend, uid, observer) => backend.watchQuery(queryEmergencyContacts(uid), observer),
        'emergencyContacts',
      ),
    ),
    watchShareLinks: build.query(
      defineListener<ShareLink[]>((backend, uid, observer) =>
        backend.watchQuery(queryLatestShareLink(uid), observer),
      ),
    ),
    watchActiveAlert: build.query(
      defineListener<SosAlert | null>(
        (backend, uid, { next, error }) =>
          backend.watchQuery(queryLatestActiveAlert(uid), { next: ([alert]) => next(alert ?? null), error }),
        'activeAlert',
      ),
    ),
    watchOpenAlerts: build.query(
      defineListener<SosAlert[]>((backend, _uid, observer) =>
        backend.watchQuery(queryOpenAlerts(), observer),
      ),
    ),
    setEmergencyContact: build.mutation<null, Omit<EmergencyContact, 'id'>>({
      query: (contact) => (backend) => backend.setEmergencyContact(contact),
    }),
    deleteEmergencyContact: build.mutation<null, string>({
      query: (contactId) => (backend) => backend.deleteEmergencyContact(contactId),
    }),
  }),
});
