import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { goOfflineBeforeSignOut } from '@/store/driver/availability';
import { selectHasQueuedRideCommand } from '@/store/slices/outboxSlice';

interface SignOutModel {
  isVisible: boolean;
  isConfirmed: boolean;
  hasQueuedRideCommand: boolean;
  onOpen: () => void;
  onConfirm: () => void;
  onClose: () => void;
}

/** Signing out clears the outbox, so it waits while a queued command decides a fare or a payment. */
export function useSignOut(): SignOutModel {
  const dispatch = useAppDispatch();
  const { backend } = useServices();
  const hasQueuedRideCommand = useAppSelector(selectHasQueuedRideCommand);
  const [step, setStep] = useState<'closed' | 'open' | 'confirmed'>('closed');
  const canSignOut = step === 'confirmed' && !hasQueuedRideCommand;

  useEffect(() => {
    if (!canSignOut) return undefined;
    // The request can take 30 s to time out, and the dialog can be cancelled until then.
    let isCancelled = false;
    void dispatch(goOfflineBeforeSignOut()).then(() => (isCancelled ? undefined : backend.signOut()));
    return () => {
      isCancelled = true;
    };
  }, [canSignOut, dispatch, backend]);

  return {
    isVisible: step !== 'closed',
    isConfirmed: step === 'confirmed',
    hasQueuedRideCommand,
    onOpen: () => setStep('open'),
    onConfirm: () => setStep('confirmed'),
    onClose: () => setStep('closed'),
  };
}
