import { deleteDoc, doc, setDoc } from 'firebase/firestore/lite';

import type { EmergencyContact } from '@/domain/safety/emergencyContact';
import type { FirebaseConnection } from '@/services/backend/connection';

export interface ContactWrites {
  setEmergencyContact(contact: Omit<EmergencyContact, 'id'>): Promise<void>;
  deleteEmergencyContact(contactId: string): Promise<void>;
}

export function createContactWrites({ liteFirestore }: FirebaseConnection): ContactWrites {
  return {
    setEmergencyContact: ({ userId, slot, name, phone }) =>
      setDoc(doc(liteFirestore, 'emergencyContacts', `${userId}_${slot}`), { userId, slot, name, phone }),
    deleteEmergencyContact: (contactId) => deleteDoc(doc(liteFirestore, 'emergencyContacts', contactId)),
  };
}
