import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { ticketTextSchema } from '@/domain/support/ticket';
import { useActionDialog } from '@/hooks/operator/useActionDialog';
import { useCommand } from '@/hooks/useCommand';
import type { ActionDialogModel } from '@/types/operator';

const resolver = yupResolver(object({ answer: ticketTextSchema }));

export function useAnswerDialog(ticketId: string): ActionDialogModel<{ answer: string }> {
  const { t } = useTranslation();
  const answerTicket = useCommand('answerSupportTicket');
  const form = useForm({ resolver, defaultValues: { answer: '' } });

  return useActionDialog(form, t('operatorSupport.answered'), ({ answer }) =>
    answerTicket.run({ ticketId, answer }, { handledCodes: 'all' }),
  );
}
