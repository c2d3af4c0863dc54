import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateCancelFee } from '@/domain/money/cancelFee';
import type { RiderCancelReason } from '@/domain/ride/cancelReasons';
import type { Ride } from '@/domain/ride/ride';
import { canTransition } from '@/domain/ride/stateMachine';
import { useCommand } from '@/hooks/useCommand';
import { useAppStore } from '@/hooks/useStore';
import { showToast } from '@/services/toast';
import { getServerTime } from '@/store/getServerTime';

interface CancelQuote {
  fee: number;
  /** True if the server refused the lower fee that the dialog showed first. */
  hasFeeChanged: boolean;
}

export interface RiderCancellation {
  /** Set while the dialog is open. The fee never changes between being read and being confirmed. */
  quote: CancelQuote | null;
  isCancelling: boolean;
  openDialog: () => void;
  closeDialog: () => void;
  cancelRide: (reason: RiderCancelReason | null) => void;
}

export function useRiderCancellation(ride: Ride): RiderCancellation {
  const { t } = useTranslation();
  const command = useCommand('cancelRide');
  const store = useAppStore();
  const [quote, setQuote] = useState<CancelQuote | null>(null);

  async function cancelRide(reason: RiderCancelReason | null): Promise<void> {
    const acceptedCancelFee = quote?.fee ?? 0;
    const { error } = await command.run(
      { rideId: ride.id, reason, acceptedCancelFee },
      { handledCodes: quote ? ['cancel_fee_not_accepted'] : [] },
    );
    if (error?.code === 'cancel_fee_not_accepted') {
      setQuote({ fee: Number(error.params.cancelFee), hasFeeChanged: true });
    } else if (!error && acceptedCancelFee === 0) {
      showToast('info', t('riderTrip.cancel.cancelledFree'));
    }
  }

  return {
    quote: canTransition(ride.status, 'cancelled') ? quote : null,
    isCancelling: command.isPending,
    openDialog: () =>
      setQuote({ fee: calculateCancelFee(ride, getServerTime(store.getState())), hasFeeChanged: false }),
    closeDialog: () => setQuote(null),
    cancelRide: (reason) => void cancelRide(reason),
  };
}
