import { yupResolver } from '@hookform/resolvers/yup';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/domain/api/errors';
import { ticketContentSchema, type TicketContent } from '@/domain/support/ticket';
import { useCommand } from '@/hooks/useCommand';
import { useEditor } from '@/hooks/useEditor';
import { showToast } from '@/services/toast';
import type { EditorModel } from '@/types/form';

const resolver = yupResolver(ticketContentSchema);

export function useTicketForm(rideId: string | null): EditorModel<TicketContent> {
  const { t } = useTranslation();
  const createTicket = useCommand('createSupportTicket');
  const [ticketId] = useState(randomUUID);
  const form = useForm({ resolver, defaultValues: { message: '' } });

  async function sendTicket(content: TicketContent): Promise<ApiError | undefined> {
    const { error } = await createTicket.run({ ...content, ticketId, rideId }, { handledCodes: 'all' });
    if (!error) showToast('success', t('support.sent'));
    return error;
  }

  return useEditor(form, sendTicket, { hasChanges: Boolean(form.formState.dirtyFields.message) });
}
