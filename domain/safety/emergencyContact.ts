import { object, type InferType } from 'yup';

import { phoneSchema } from '@/domain/account/phone';
import { nameSchema } from '@/domain/account/profileSchemas';

/** A contact's id is `${userId}_${slot}`, which lets firestore.rules bound their number. */
export const CONTACT_SLOTS = [1, 2, 3] as const;
export type ContactSlot = (typeof CONTACT_SLOTS)[number];

export interface ContactValidationContext {
  ownPhone: string;
  otherPhones: string[];
}

export const contactSchema = object({
  name: nameSchema,
  phone: phoneSchema.test('distinct', (phone, { createError, options }) => {
    const { ownPhone, otherPhones } = options.context as ContactValidationContext;
    if (phone === ownPhone) return createError({ message: 'safety.contacts.ownPhone' });
    return !otherPhones.includes(phone) || createError({ message: 'safety.contacts.duplicatePhone' });
  }),
});
export type ContactDetails = InferType<typeof contactSchema>;

export interface EmergencyContact extends ContactDetails {
  id: string;
  userId: string;
  slot: ContactSlot;
}

export function findFreeContactSlot(contacts: EmergencyContact[]): ContactSlot | undefined {
  return CONTACT_SLOTS.find((slot) => contacts.every((contact) => contact.slot !== slot));
}
