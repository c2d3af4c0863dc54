export interface TripSharingModel {
  isShared: boolean;
  isDialogOpen: boolean;
  isCreating: boolean;
  isRevoking: boolean;
  onShare: () => void;
  onRevoke: () => void;
  onDialogChange: (isOpen: boolean) => void;
}

/** The ride from which the SOS screen was opened. It outlasts that ride's Trip screen. */
export interface SosTarget {
  rideId: string;
  regNumber: string;
}

export type SosPhase = 'ready' | 'sending' | 'retrying' | 'refused' | 'active' | 'ended';
