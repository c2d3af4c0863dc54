import { millisecondsInDay } from 'date-fns/constants';

import type { PaymentMethod } from '@/domain/money/types';
import type { Ride } from '@/domain/ride/ride';

export const OFFER_RETENTION_MS = 7 * millisecondsInDay;

export interface Offer {
  id: string;
  rideId: string;
  driverId: string;
  response: 'pending' | 'accepted' | 'declined' | 'expired';
  pickupDistanceM: number;
  pickupLocality: string;
  dropLocality: string;
  estDistanceM: number;
  estDurationS: number;
  estFare: number;
  paymentMethod: PaymentMethod;
  sentAt: number;
  expiresAt: number;
  purgeAt: number;
}

/** The id holds rideId, so that a command can fetch the offer and its ride in one round trip. */
export function getOfferId(rideId: string, sequenceNumber: number): string {
  return `${rideId}_${sequenceNumber}`;
}

export function getOfferRideId(offerId: string): string {
  return offerId.replace(/_\d+$/, '');
}

export function getPendingOfferId(ride: Ride): string | null {
  return ride.offerExpiresAt ? getOfferId(ride.id, ride.offeredDriverIds.length) : null;
}
