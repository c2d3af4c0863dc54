import { yupResolver } from '@hookform/resolvers/yup';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ticketContentSchema, type TicketContent } from '@/domain/support/ticket';
import { useCommand } from '@/hooks/useCommand';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { showToast } from '@/services/toast';
import type { EditorModel } from '@/types/form';

const resolver = yupResolver(ticketContentSchema);

export function useTicketForm(rideId: string): EditorModel<TicketContent> {
  const { t } = useTranslation();
  const createTicket = useCommand('createSupportTicket');
  const [ticketId] = useState(randomUUID);
  const form = useForm({ resolver, defaultValues: { message: '' } });
  const { discard, closeAfterSave } = useDiscardGuard(Boolean(form.formState.dirtyFields.message));

  const model = useFormSubmit(form, async (content) => {
    const { error } = await createTicket.run({ ...content, ticketId, rideId }, { handledCodes: 'all' });
    if (error) return error;
    showToast('success', t('support.sent'));
    closeAfterSave();
    return undefined;
  });
  return { ...model, discard };
}
