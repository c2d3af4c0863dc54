import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { INDIA_CALLING_CODE } from '@/domain/account/phone';
import type { User } from '@/domain/account/user';
import {
  contactSchema,
  type ContactDetails,
  type ContactSlot,
  type ContactValidationContext,
} from '@/domain/safety/emergencyContact';
import { useEmergencyContacts } from '@/hooks/safety/useEmergencyContacts';
import { useEditor } from '@/hooks/useEditor';
import { showToast } from '@/services/toast';
import { getApiError } from '@/store/api/baseApi';
import { safetyApi } from '@/store/api/safetyApi';
import type { EditorModel } from '@/types/form';

export function useContactEditor(user: User, slot: ContactSlot): EditorModel<ContactDetails> {
  const { t } = useTranslation();
  const { contacts = [] } = useEmergencyContacts();
  const [setContact] = safetyApi.useSetEmergencyContactMutation();
  const savedContact = contacts.find((contact) => contact.slot === slot);
  const otherPhones = contacts.filter((contact) => contact !== savedContact).map(({ phone }) => phone);
  const form = useForm<ContactDetails, ContactValidationContext>({
    resolver: yupResolver(contactSchema),
    context: { ownPhone: user.phone, otherPhones },
    defaultValues: {
      name: savedContact?.name ?? '',
      phone: savedContact?.phone.slice(INDIA_CALLING_CODE.length) ?? '',
    },
  });

  return useEditor(form, async (details) => {
    const { error } = await setContact({ ...details, userId: user.id, slot });
    if (!error) showToast('success', t('safety.contacts.saved'));
    return error && getApiError(error);
  });
}
