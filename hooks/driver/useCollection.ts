import { getCollectionStatus } from '@/domain/money/ridePayment';
import type { Ride } from '@/domain/ride/ride';
import { useHasQueuedRideCommand } from '@/hooks/driver/useDriverState';
import { useCommand } from '@/hooks/useCommand';
import { useServerTime } from '@/hooks/useServerTime';
import { useServices } from '@/hooks/useServices';
import { useIsConnected } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectProvisionalBill } from '@/store/selectors/driver';
import { outboxEntryQueued } from '@/store/slices/outboxSlice';
import type { CollectState } from '@/types/driver';

/** How long a phone that reports a connection waits for the final fare before it shows the provisional one. */
const FINAL_FARE_TIMEOUT_MS = 6_000;

interface Collection {
  /** The ride with its final or provisional bill, or null while the final fare is awaited. */
  billedRide: Ride | null;
  state: CollectState;
  isProvisional: boolean;
  isQueued: boolean;
  isDisputing: boolean;
  confirmCash: () => void;
  disputeCash: () => void;
}

export function useCollection(ride: Ride): Collection {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const dispute = useCommand('disputeCashPayment');
  const isConnected = useIsConnected();
  const hasQueuedCommand = useHasQueuedRideCommand();
  const provisionalBill = useAppSelector(selectProvisionalBill);
  const isCashCollected = useAppSelector((state) => state.driverTrip.isCashCollected);
  const now = useServerTime(1_000);

  const status = getCollectionStatus(ride);
  const isProvisional = provisionalBill !== null;
  const isAwaitingFare =
    isProvisional &&
    isConnected &&
    !isCashCollected &&
    now - provisionalBill.completedAt < FINAL_FARE_TIMEOUT_MS;
  const isPaidInCash = status === 'settled' ? ride.paymentMethod === 'cash' : isCashCollected;

  return {
    billedRide: isAwaitingFare ? null : { ...ride, ...provisionalBill, status: 'completed' },
    state: isPaidInCash ? 'cash_collected' : status,
    isProvisional,
    isQueued: hasQueuedCommand && (isProvisional || !isConnected),
    isDisputing: dispute.isPending,
    confirmCash() {
      system.playHaptic('success');
      dispatch(outboxEntryQueued({ kind: 'confirmCashPayment', payload: { rideId: ride.id } }));
    },
    disputeCash: () => void dispute.run({ rideId: ride.id }),
  };
}
