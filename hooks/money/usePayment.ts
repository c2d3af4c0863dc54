import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { isBilledRide, type BilledRide } from '@/domain/money/ridePayment';
import type { PaymentMethod } from '@/domain/money/types';
import { suggestTopUpAmount } from '@/domain/money/wallet';
import { useIsPaymentAvailable } from '@/hooks/money/useIsPaymentAvailable';
import { useOpenCheckout } from '@/hooks/money/useOpenCheckout';
import { useWalletBalance } from '@/hooks/money/useWalletBalance';
import { useCommand } from '@/hooks/useCommand';
import { useServices } from '@/hooks/useServices';
import { useIsConnected } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectCurrentRide } from '@/store/selectors/session';
import { rideDismissed } from '@/store/slices/rideFlowSlice';

interface PaymentModel {
  ride: BilledRide;
  method: PaymentMethod;
  balance: number | undefined;
  /** How much the wallet lacks, when it is the selected method. */
  shortfall: number;
  rating: number | null;
  /** What the screen's one filled button does. */
  action: 'pay' | 'addMoney' | 'finish';
  isActionPending: boolean;
  isConnected: boolean;
  isUpiAvailable: boolean;
  selectMethod: (method: PaymentMethod) => void;
  selectRating: (rating: number) => void;
  runAction: () => void;
  closePayment: () => void;
}

interface Selection {
  rideId: string;
  method?: PaymentMethod;
  rating?: number;
}

/** Returns null unless the current ride is completed. */
export function usePayment(): PaymentModel | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { system } = useServices();
  const ride = useAppSelector(selectCurrentRide);
  const balance = useWalletBalance();
  const isConnected = useIsConnected();
  const isUpiAvailable = useIsPaymentAvailable();
  const openCheckout = useOpenCheckout();
  const payRide = useCommand('payRide');
  const rateRide = useCommand('rateRide');
  const [selection, setSelection] = useState<Selection>();
  if (!ride || !isBilledRide(ride)) return null;

  const rideId = ride.id;
  // A notification can open another ride while the screen stays mounted.
  const selected: Selection = selection?.rideId === rideId ? selection : { rideId };
  const unsentRating = ride.rating === null ? selected.rating : undefined;
  const isCashReported = ride.paymentMethod === 'cash' && ride.paymentStatus === 'pending';
  const method = selected.method ?? ride.paymentMethod;
  const isFinished = ride.paymentStatus === 'paid' || (isCashReported && method === 'cash');
  const shortfall =
    !isFinished && method === 'wallet' && balance !== undefined ? Math.max(0, ride.amountDue - balance) : 0;
  const unpaidAction = shortfall > 0 ? 'addMoney' : 'pay';
  const action = isFinished ? 'finish' : unpaidAction;

  const actions = {
    async pay() {
      const { result } = await payRide.run({ rideId, paymentMethod: method });
      system.playHaptic(result ? 'success' : 'error');
      if (result?.gatewayCheckoutUrl) openCheckout(result.gatewayCheckoutUrl);
    },
    addMoney: () =>
      navigation.navigate('AddMoney', { suggestedAmount: suggestTopUpAmount(balance ?? 0, ride.amountDue) }),
    async finish() {
      if (unsentRating && (await rateRide.run({ rideId, rating: unsentRating })).error) return;
      navigation.navigate('Receipt', { rideId });
      dispatch(rideDismissed());
    },
  };

  return {
    ride,
    method,
    balance,
    shortfall,
    rating: ride.rating ?? selected.rating ?? null,
    action,
    isActionPending: payRide.isPending || rateRide.isPending,
    isConnected,
    isUpiAvailable,
    selectMethod: (value) => setSelection({ ...selected, method: value }),
    selectRating: (value) => setSelection({ ...selected, rating: value }),
    runAction: () => void actions[action](),
    closePayment() {
      if (unsentRating) void rateRide.run({ rideId, rating: unsentRating });
      dispatch(rideDismissed());
    },
  };
}
