import type { Vehicle } from '@/domain/account/vehicle';

export const DRIVER_STATUSES = ['pending', 'approved', 'suspended'] as const;
export type DriverStatus = (typeof DRIVER_STATUSES)[number];

export interface DriverProfile extends Vehicle {
  id: string;
  userId: string;
  status: DriverStatus;
  statusReason: string | null;
  online: boolean;
  activeDeviceId: string | null;
  activeOfferId: string | null;
  /** After this time activeOfferId no longer holds the driver, even if no task has expired the offer. */
  activeOfferExpiresAt?: number | null;
  /** When the sweep next checks lastSeenAt, which changes too often to be indexed. Set while online. */
  staleCheckAt?: number | null;
  /** Mirrors `users.activeRideId`, so that matching reads one document for each candidate. */
  activeRideId: string | null;
  lastLat: number | null;
  lastLng: number | null;
  geoCell: string | null;
  lastSeenAt: number | null;
  ratingAvg: number | null;
  ratingSum: number;
  ratingCount: number;
  photoId: string | null;
  /** Absent until the driver enters one. */
  payoutUpiId?: string;
  createdAt: number;
}
