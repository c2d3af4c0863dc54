import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { createDirectionsUrl } from '@/domain/driver/directionsUrl';
import { calculateDistanceM, type Point } from '@/domain/geo/point';
import type { DriverCancelReason } from '@/domain/ride/cancelReasons';
import { getPickup, isOtpLocked, PICKUP_RADIUS_M, type Ride } from '@/domain/ride/ride';
import { useCommand } from '@/hooks/useCommand';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { queueEndRide } from '@/store/driver/queueEndRide';
import { otpPanelClosed } from '@/store/slices/driverTripSlice';
import { selectDriverPosition } from '@/store/slices/trackingSlice';

type TripDialog = 'cancel' | 'farArrival';

interface TripActions {
  openDialog: TripDialog | null;
  isPending: boolean;
  closeDialog: () => void;
  openDirections: (destination: Point) => void;
  /** Asks for confirmation unless the driver is known to be within PICKUP_RADIUS_M. */
  requestArrival: () => void;
  markArrived: () => void;
  closeOtpPanel: () => void;
  /** Asks for a reason unless the ride is locked. */
  requestCancellation: () => void;
  cancelRide: (reason: DriverCancelReason) => void;
  endRide: () => void;
}

export function useTripActions(ride: Ride): TripActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const openMapsApp = useOpenUrl(t('driverTrip.navigateError'));
  const arrival = useCommand('markArrived');
  const cancellation = useCommand('cancelRide');
  const [openDialog, setOpenDialog] = useState<TripDialog | null>(null);
  const isAtPickup = useAppSelector((state) => {
    const position = selectDriverPosition(state);
    return position !== null && calculateDistanceM(position, getPickup(ride)) <= PICKUP_RADIUS_M;
  });

  async function markArrived(): Promise<void> {
    const { error } = await arrival.run({ rideId: ride.id });
    system.playHaptic(error ? 'error' : 'success');
    if (!error) setOpenDialog(null);
  }

  async function cancelRide(reason: DriverCancelReason): Promise<void> {
    const { error } = await cancellation.run({ rideId: ride.id, reason });
    if (!error) setOpenDialog(null);
  }

  return {
    openDialog,
    isPending: arrival.isPending || cancellation.isPending,
    closeDialog: () => setOpenDialog(null),
    openDirections: (destination) =>
      openMapsApp(createDirectionsUrl(destination, ride.vehicleType, Platform.OS)),
    requestArrival: () => (isAtPickup ? void markArrived() : setOpenDialog('farArrival')),
    markArrived: () => void markArrived(),
    closeOtpPanel: () => dispatch(otpPanelClosed()),
    requestCancellation: () => (isOtpLocked(ride) ? void cancelRide('otp_locked') : setOpenDialog('cancel')),
    cancelRide: (reason) => void cancelRide(reason),
    endRide() {
      system.playHaptic('success');
      dispatch(queueEndRide(ride.id));
    },
  };
}
