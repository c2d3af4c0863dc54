import type { EmergencyContact } from '@/domain/safety/emergencyContact';
import type { SosAlert } from '@/domain/safety/sosAlert';
import {
  queryEmergencyContacts,
  queryLatestActiveAlert,
  queryLatestShareLink,
  queryOpenAlerts,
} from '@/services/backend/queries/safetyQueries';
import { baseApi } from '@/store/api/baseApi';
import { defineListener, defineQueryListener } from '@/store/api/defineListener';

export const safetyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    watchEmergencyContacts: build.query(defineQueryListener(queryEmergencyContacts, 'emergencyContacts')),
    watchShareLinks: build.query(defineQueryListener(queryLatestShareLink)),
    watchActiveAlert: build.query(
      defineListener<SosAlert | null>(
        (backend, uid, { next, error }) =>
          backend.watchQuery(queryLatestActiveAlert(uid), { next: ([alert]) => next(alert ?? null), error }),
        'activeAlert',
      ),
    ),
    watchOpenAlerts: build.query(defineQueryListener(queryOpenAlerts)),
    setEmergencyContact: build.mutation<null, Omit<EmergencyContact, 'id'>>({
      query: (contact) => (backend) => backend.setEmergencyContact(contact),
    }),
    deleteEmergencyContact: build.mutation<null, string>({
      query: (contactId) => (backend) => backend.deleteEmergencyContact(contactId),
    }),
  }),
});
