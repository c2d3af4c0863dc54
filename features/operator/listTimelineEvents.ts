import type { TFunction } from 'i18next';

import type { RideRecord } from '@/domain/operator/records';
import type { Ride } from '@/domain/ride/ride';
import { formatAuditEntry } from '@/features/operator/formatAuditEntry';

interface TimelineEvent<Time = number> {
  at: Time;
  title: string;
  detail?: string | null;
  operatorName?: string;
}

function describeRideEnd(
  t: TFunction,
  { status, cancelledBy, cancelReason, endedAt }: Ride,
): TimelineEvent<number | null> {
  return {
    at: endedAt,
    title: cancelledBy
      ? t(`operatorRides.cancelledBy.${cancelledBy}`)
      : t(`operatorRides.statuses.${status}`),
    detail: cancelReason && t(`operatorRides.cancelReasons.${cancelReason}`),
  };
}

/** Returns the ride's own events and the operators' actions on it, oldest first. */
export function listTimelineEvents(t: TFunction, { ride, auditEntries }: RideRecord): TimelineEvent[] {
  const events: TimelineEvent<number | null>[] = [
    {
      at: ride.requestedAt,
      title: t('operatorRides.events.booked'),
      detail: t('operatorRides.events.estimate', {
        fare: ride.estFare,
        distanceM: ride.estDistanceM,
        method: t(`payment.methods.${ride.bookedPaymentMethod}`),
      }),
    },
    { at: ride.acceptedAt, title: t('operatorRides.events.accepted') },
    {
      at: ride.arrivedAt,
      title: t('operatorRides.events.arrived'),
      detail:
        ride.otpFailureCount > 0
          ? t('operatorRides.events.wrongOtps', { count: ride.otpFailureCount })
          : null,
    },
    { at: ride.startedAt, title: t('operatorRides.events.started') },
    describeRideEnd(t, ride),
    { at: ride.disputedAt, title: t('operatorRides.events.disputed') },
    ...auditEntries.map((entry) => ({ at: entry.createdAt, ...formatAuditEntry(t, entry) })),
    {
      at: ride.paidAt,
      title: t('operatorRides.events.paid', { amount: ride.amountDue ?? 0 }),
      detail: t(`payment.methods.${ride.paymentMethod}`),
    },
  ];
  return events
    .filter((event): event is TimelineEvent => event.at !== null)
    .sort((first, second) => first.at - second.at);
}
