import { useState } from 'react';

import type { EmergencyContact } from '@/domain/safety/emergencyContact';
import { reportWriteResult } from '@/hooks/reportWriteResult';
import { safetyApi } from '@/store/api/safetyApi';

interface ContactRemoval {
  contact: EmergencyContact | null;
  isRemoving: boolean;
  selectContact: (contact: EmergencyContact | null) => void;
  removeContact: (contactId: string) => Promise<void>;
}

export function useContactRemoval(): ContactRemoval {
  const [contact, selectContact] = useState<EmergencyContact | null>(null);
  const [deleteContact, { isLoading }] = safetyApi.useDeleteEmergencyContactMutation();
  return {
    contact,
    isRemoving: isLoading,
    selectContact,
    async removeContact(contactId) {
      if (reportWriteResult(await deleteContact(contactId))) selectContact(null);
    },
  };
}
