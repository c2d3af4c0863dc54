import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { VehicleType } from '@/domain/account/vehicle';
import type { FareOption } from '@/domain/api/rideOperations';
import { sumAmounts } from '@/domain/money/rupees';
import type { PaymentMethod } from '@/domain/money/types';
import { suggestTopUpAmount } from '@/domain/money/wallet';
import { resolvePaymentChoice, type PaymentChoice } from '@/domain/ride/booking';
import { useBookingBlocker } from '@/hooks/booking/useBookingBlocker';
import type { DraftStops } from '@/hooks/booking/useDraftStops';
import { useFareEstimate } from '@/hooks/booking/useFareEstimate';
import { useIsPaymentAvailable } from '@/hooks/money/useIsPaymentAvailable';
import { useWalletBalance } from '@/hooks/money/useWalletBalance';
import { usePointDescription } from '@/hooks/places/usePointDescription';
import { useCommand } from '@/hooks/useCommand';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  bookingAttempted,
  paymentMethodChosen,
  pickupNoteChanged,
  vehicleTypeChosen,
} from '@/store/slices/bookingSlice';
import { rideOpened } from '@/store/slices/rideFlowSlice';
import type { BookingBlocker, BookingRefusal, FareEstimateState } from '@/types/booking';

interface FareSelect {
  /** Undefined while the detected pickup is being reverse geocoded. */
  pickupLabel: string | undefined;
  pickupNote: string;
  fares: FareEstimateState;
  selectedOption: FareOption | undefined;
  payment: PaymentChoice;
  walletBalance: number | undefined;
  carriedCancelFee: number;
  blocker: BookingBlocker | null;
  refusal: BookingRefusal | null;
  canBook: boolean;
  isBooking: boolean;
  submitBooking: () => void;
  chooseVehicleType: (vehicleType: VehicleType) => void;
  choosePaymentMethod: (paymentMethod: PaymentMethod) => void;
  changePickupNote: (note: string) => void;
  editStop: (stop: 'pickup' | 'drop') => void;
  /** Set if a top-up is both needed and possible. */
  openTopUp: (() => void) | undefined;
  goBack: () => void;
}

export function useFareSelect({ pickupPoint, drop }: DraftStops): FareSelect {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { system } = useServices();
  const { draft, vehicleType, paymentMethod } = useAppSelector((state) => state.booking);
  const detectedPickup = usePointDescription(draft.pickup ? null : draft.detectedPickup).place;
  const pickup = draft.pickup ?? detectedPickup;
  const fares = useFareEstimate(pickupPoint, drop);
  const walletBalance = useWalletBalance();
  const isGatewayAvailable = useIsPaymentAvailable();
  const carriedCancelFee = sumAmounts(useUser()?.cancelFeesDue ?? []);
  const blocker = useBookingBlocker();
  const bookRide = useCommand('bookRide');
  const [failedAttempt, setFailedAttempt] = useState<{ rideId: string; refusal: BookingRefusal } | null>(
    null,
  );

  const options = fares.estimate?.options ?? [];
  const selectedOption = options.find((option) => option.vehicleType === vehicleType) ?? options[0];
  const fare = selectedOption?.fare;
  const payment = resolvePaymentChoice({
    preferredMethod: paymentMethod,
    isGatewayAvailable,
    walletBalance,
    fare,
  });
  // An edit resets draft.rideId, which hides the refusal of the earlier attempt.
  const refusal = failedAttempt?.rideId === draft.rideId ? failedAttempt.refusal : null;
  const isQuoteStale = refusal?.error.code === 'fare_changed' && fares.isFetching;
  const needsTopUp = walletBalance !== undefined && fare !== undefined && !payment.isEnabled.wallet;

  async function submitBooking(): Promise<void> {
    if (!pickup || !selectedOption) return;
    const rideId = draft.rideId ?? randomUUID();
    dispatch(paymentMethodChosen(payment.method));
    dispatch(bookingAttempted(rideId));
    setFailedAttempt(null);
    const { error } = await bookRide.run(
      {
        rideId,
        previousRideId: draft.previousRideId,
        pickup: { lat: pickup.lat, lng: pickup.lng, label: pickup.label },
        drop,
        vehicleType: selectedOption.vehicleType,
        paymentMethod: payment.method,
        quotedFare: selectedOption.fare,
        pickupNote: draft.pickupNote || null,
      },
      { handledCodes: 'all' },
    );
    system.playHaptic(error ? 'error' : 'success');
    if (!error) {
      dispatch(rideOpened(rideId));
      return;
    }
    const openUnpaidRide =
      error.code === 'unpaid_ride' ? () => dispatch(rideOpened(String(error.params.rideId))) : undefined;
    setFailedAttempt({ rideId, refusal: { error, openUnpaidRide } });
    if (error.code === 'fare_changed' && navigation.isFocused()) fares.refetch();
  }

  return {
    pickupLabel: pickup?.label,
    pickupNote: draft.pickupNote,
    fares,
    selectedOption,
    payment,
    walletBalance,
    carriedCancelFee,
    blocker,
    refusal,
    canBook: Boolean(pickup && selectedOption) && !blocker && !isQuoteStale,
    isBooking: bookRide.isPending,
    submitBooking: () => void submitBooking(),
    chooseVehicleType(chosenType) {
      system.playHaptic('selection');
      dispatch(vehicleTypeChosen(chosenType));
    },
    choosePaymentMethod: (chosenMethod) => dispatch(paymentMethodChosen(chosenMethod)),
    changePickupNote: (note) => dispatch(pickupNoteChanged(note)),
    editStop: (target) => navigation.dispatch(StackActions.push('PlaceSearch', { target })),
    openTopUp:
      needsTopUp && isGatewayAvailable
        ? () =>
            navigation.navigate('AddMoney', {
              suggestedAmount: suggestTopUpAmount(walletBalance, fare + carriedCancelFee),
            })
        : undefined,
    goBack: () => navigation.goBack(),
  };
}
