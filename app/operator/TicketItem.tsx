import type { ReactElement } from 'react';

import type { TicketRecord } from '@/domain/operator/records';
import { TicketReview } from '@/features/operator/TicketReview';
import { useAnswerDialog } from '@/hooks/operator/useAnswerDialog';
import { useDialer } from '@/hooks/operator/useDialer';

export function TicketItem({
  ticket,
  onOpenRide,
}: {
  ticket: TicketRecord;
  onOpenRide?: () => void;
}): ReactElement {
  return (
    <TicketReview
      ticket={ticket}
      dialog={useAnswerDialog(ticket.id)}
      onCall={useDialer()}
      onOpenRide={onOpenRide}
    />
  );
}
