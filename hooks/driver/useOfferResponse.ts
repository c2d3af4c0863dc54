import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { isOutcomeUnknown } from '@/domain/api/errors';
import type { Offer } from '@/domain/ride/offer';
import { useCommand } from '@/hooks/useCommand';
import { useServerTime } from '@/hooks/useServerTime';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { offerClosed } from '@/store/slices/driverPromptsSlice';
import { rideOpened } from '@/store/slices/rideFlowSlice';

const COUNTDOWN_REFRESH_MS = 250;

interface OfferResponse {
  remainingMs: number;
  isAccepting: boolean;
  isDeclining: boolean;
  onAccept: () => void;
  onDecline: () => void;
}

export function useOfferResponse({ id: offerId, rideId, sentAt, expiresAt }: Offer): OfferResponse {
  const dispatch = useAppDispatch();
  const { offerAlert, system } = useServices();
  const accept = useCommand('acceptOffer');
  const decline = useCommand('declineOffer');
  const now = useServerTime(COUNTDOWN_REFRESH_MS);

  // The keyboard would cover Accept and Decline.
  useEffect(() => Keyboard.dismiss(), []);

  async function sendResponse(isAccepted: boolean): Promise<void> {
    void offerAlert.stopAlert();
    const { error } = await (isAccepted ? accept : decline).run({ offerId });
    if (isAccepted && !error) {
      system.playHaptic('success');
      dispatch(rideOpened(rideId));
    }
    // Without a definite result the driver can answer again until the offer expires.
    if (!error || !isOutcomeUnknown(error)) dispatch(offerClosed(offerId));
  }

  return {
    remainingMs: Math.max(0, expiresAt - Math.max(now, sentAt)),
    isAccepting: accept.isPending,
    isDeclining: decline.isPending,
    onAccept: () => void sendResponse(true),
    onDecline: () => void sendResponse(false),
  };
}
