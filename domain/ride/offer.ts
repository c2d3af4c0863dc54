import type { PaymentMethod } from '@/domain/money/types';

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
}
