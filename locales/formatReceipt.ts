import type { TFunction } from 'i18next';

import { explainFare } from '@/domain/money/explainFare';
import { shouldCollectCash, type BilledRide } from '@/domain/money/ridePayment';
import { formatRupees } from '@/domain/money/rupees';
import { formatDateTime } from '@/locales/formatDate';
import { translatePlaceLabel } from '@/locales/translatePlaceLabel';

export interface ReceiptLine {
  label: string;
  value: string;
}

function formatExactDuration(t: TFunction, durationS: number): string {
  const minutes = Math.floor(durationS / 60);
  const seconds = durationS % 60;
  if (seconds === 0) return t('units.minutes', { value: minutes });
  return minutes === 0
    ? t('units.seconds', { value: seconds })
    : t('receipt.minutesAndSeconds', { minutes, seconds });
}

/** Gives distance and time unrounded, so that each amount can be checked by multiplication. */
export function formatFareLines(t: TFunction, ride: BilledRide): ReceiptLine[] {
  const params = {
    ...ride.fareRule,
    km: ride.actualDistanceM / 1000,
    time: formatExactDuration(t, ride.actualDurationS),
  };
  return ride.fareLineItems.map(({ kind, amount }) => ({
    label: t(`receipt.lines.${kind}`, params),
    value: formatRupees(amount),
  }));
}

export function formatRefundLines(t: TFunction, { refundedAmount }: BilledRide): ReceiptLine[] {
  return refundedAmount > 0 ? [{ label: t('receipt.refunded'), value: formatRupees(refundedAmount) }] : [];
}

export function formatFareNotes(t: TFunction, ride: BilledRide): string[] {
  const explanation = t(`receipt.explanations.${explainFare(ride)}`, {
    estFare: ride.estFare,
    distanceM: Math.abs(ride.actualDistanceM - ride.estDistanceM),
    durationS: Math.abs(ride.actualDurationS - ride.estDurationS),
  });
  const notes: string[] = [explanation];
  if (ride.gapDistanceM > 0) notes.push(t('receipt.gapNote', { distanceM: ride.gapDistanceM }));
  return notes;
}

export function formatPaymentStatus(t: TFunction, ride: BilledRide): string {
  if (ride.paymentStatus === 'paid') return t(`payment.paidWith.${ride.paymentMethod}`);
  return t(shouldCollectCash(ride) ? 'receipt.cashPending' : 'receipt.notPaid');
}

export function formatRideDetails(t: TFunction, { driver, vehicleType: type }: BilledRide): ReceiptLine[] {
  const vehicleType = t(`common.vehicleTypes.${type}`);
  if (!driver) return [{ label: t('receipt.vehicle'), value: vehicleType }];
  return [
    { label: t('receipt.driver'), value: driver.name },
    {
      label: t('receipt.vehicle'),
      value: t('receipt.vehicleValue', { vehicleType, regNumber: driver.regNumber }),
    },
  ];
}

/** Returns the receipt as plain text, for sharing. */
export function formatReceiptText(t: TFunction, ride: BilledRide): string {
  const formatLines = (lines: ReceiptLine[]): string[] =>
    lines.map((line) => t('receipt.shareLine', { ...line }));
  const paragraphs = [
    [t('receipt.shareTitle'), formatDateTime(t, ride.completedAt)],
    formatLines([
      { label: t('common.pickup'), value: translatePlaceLabel(t, ride.pickupLabel) },
      { label: t('common.drop'), value: translatePlaceLabel(t, ride.dropLabel) },
      ...formatRideDetails(t, ride),
      { label: t('receipt.rideId'), value: ride.id },
    ]),
    formatLines([
      ...formatFareLines(t, ride),
      { label: t('receipt.total'), value: formatRupees(ride.amountDue) },
      ...formatRefundLines(t, ride),
    ]),
    [formatPaymentStatus(t, ride), ...formatFareNotes(t, ride)],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
