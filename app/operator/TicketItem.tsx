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
  onOpenRide?: (rideId: string) => void;
}): ReactElement {
  const { rideId } = ticket;

  return (
    <TicketReview
      ticket={ticket}
      dialog={useAnswerDialog(ticket.id)}
      onCall={useDialer()}
      onOpenRide={rideId && onOpenRide ? () => onOpenRide(rideId) : undefined}
    />
  );
}
