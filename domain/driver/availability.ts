import type { DriverProfile } from '@/domain/driver/driverProfile';
import { DEFAULT_DURATIONS } from '@/domain/durations';

/** How long location updates can be absent before they count as stopped. */
export const TICK_TIMEOUT_MS = 20_000;

export type LocationFault =
  'permissionDenied' | 'permissionBlocked' | 'locationOff' | 'approximateOnly' | 'updatesStopped';

/** A driver can get an offer only while `waiting`. Every other value is the reason why not. */
export type Availability =
  | 'pending'
  | 'suspended'
  | 'deletionPending'
  | 'offline'
  | 'otherPhone'
  | 'noSignal'
  | 'locating'
  | 'staleLocation'
  | 'waiting';

export interface AvailabilityInput {
  profile: Pick<DriverProfile, 'status' | 'online' | 'activeDeviceId' | 'lastSeenAt'>;
  deviceId: string;
  isDeletionPending: boolean;
  isConnected: boolean;
  locationFault: LocationFault | null;
  trackingStartedAt: number | null;
  now: number;
}

export function getAvailability(input: AvailabilityInput): Availability {
  const { profile, trackingStartedAt, now } = input;
  if (input.isDeletionPending) return 'deletionPending';
  if (profile.status !== 'approved') return profile.status;
  if (!profile.online) return 'offline';
  if (profile.activeDeviceId !== input.deviceId) return 'otherPhone';
  if (!input.isConnected) return 'noSignal';
  if (input.locationFault) return 'staleLocation';
  if (now - (profile.lastSeenAt ?? 0) < DEFAULT_DURATIONS.maxPositionAgeMs) return 'waiting';
  return now - (trackingStartedAt ?? now) < TICK_TIMEOUT_MS ? 'locating' : 'staleLocation';
}

export function isAccountBlocked(availability: Availability): boolean {
  return availability === 'pending' || availability === 'suspended' || availability === 'deletionPending';
}
