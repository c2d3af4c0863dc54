import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@/domain/account/user';
import type { DriverProfile } from '@/domain/driver/driverProfile';
import type { DriverBalance, LedgerEntry } from '@/domain/money/ledger';
import type { Wallet, WalletTxn } from '@/domain/money/types';
import type { AppNotification } from '@/domain/notification/notification';
import type { RecentPlace, SavedPlace } from '@/domain/places/userPlaces';
import type { Offer } from '@/domain/ride/offer';
import type { Ride, RideOtp } from '@/domain/ride/ride';
import type { EmergencyContact } from '@/domain/safety/emergencyContact';
import type { SosAlert } from '@/domain/safety/sosAlert';

/** Server state that is stored on the device, so that the app opens on it while offline. */
export interface Snapshots {
  activeAlert: SosAlert | null;
  driverBalance: DriverBalance | null;
  driverLedger: LedgerEntry[];
  driverProfile: DriverProfile | null;
  emergencyContacts: EmergencyContact[];
  notifications: AppNotification[];
  pendingOffer: Offer | null;
  recentPlaces: RecentPlace[];
  ride: Ride | null;
  rideOtp: RideOtp | null;
  savedPlaces: SavedPlace[];
  user: User | null;
  wallet: Wallet | null;
  walletTxns: WalletTxn[];
}

export type SnapshotName = keyof Snapshots;

/** `id` is the uid or ride id that the value belongs to. */
export type SnapshotState = { [Name in SnapshotName]?: { id: string; value: Snapshots[Name] } };

const initialState: SnapshotState = {};

export const snapshotsSlice = createSlice({
  name: 'snapshots',
  initialState,
  reducers: {
    snapshotReceived: (state, { payload }: PayloadAction<SnapshotState>) => ({ ...state, ...payload }),
  },
});

export const { snapshotReceived } = snapshotsSlice.actions;

export function selectSnapshot<Name extends SnapshotName>(
  state: { snapshots: SnapshotState },
  name: Name,
  id: string | null,
): Snapshots[Name] | undefined {
  const snapshot: SnapshotState[Name] = state.snapshots[name];
  return snapshot && snapshot.id === id ? snapshot.value : undefined;
}
