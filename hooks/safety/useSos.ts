import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EMERGENCY_CALL_URL } from '@/domain/safety/safetyUrls';
import type { AlertPosition, SosAlert } from '@/domain/safety/sosAlert';
import { useCommand } from '@/hooks/useCommand';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { hideToast, showToast } from '@/services/toast';
import { openSosComposer } from '@/store/safety/sosThunks';
import { selectActiveAlert } from '@/store/selectors/safety';
import { selectSosRequest, sosRequestCleared, sosRequested } from '@/store/slices/sosSlice';
import type { SosPhase, SosTarget } from '@/types/safety';

interface SosModel {
  phase: SosPhase;
  /** Set in the `active` phase. */
  alert: SosAlert | null;
  isEndDialogOpen: boolean;
  isEnding: boolean;
  isResending: boolean;
  callEmergencyNumber: () => void;
  sendAlert: () => void;
  cancelRequest: () => void;
  openComposer: () => void;
  resendMessages: (alert: SosAlert) => void;
  setIsEndDialogOpen: (isOpen: boolean) => void;
  endAlert: (alert: SosAlert) => Promise<void>;
}

export function useSos(target: SosTarget | undefined, position: AlertPosition | null): SosModel {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const openDialer = useOpenUrl(t('safety.sos.callFailed'));
  const resending = useCommand('raiseAlert');
  const ending = useCommand('endAlert');
  const [isEndDialogOpen, setIsEndDialogOpen] = useState(false);
  // An alert from an earlier ride must not prevent a new one.
  const filterByTarget = <Value extends { rideId: string }>(value: Value | null): Value | null =>
    !target || value?.rideId === target.rideId ? value : null;
  const request = filterByTarget(useAppSelector(selectSosRequest));
  const activeAlert = filterByTarget(useAppSelector(selectActiveAlert));
  const idlePhase = target ? 'ready' : 'ended';

  return {
    phase: request?.status ?? (activeAlert ? 'active' : idlePhase),
    alert: request ? null : activeAlert,
    isEndDialogOpen,
    isEnding: ending.isPending,
    isResending: resending.isPending,
    callEmergencyNumber: () => openDialer(EMERGENCY_CALL_URL),
    sendAlert() {
      if (!target) return;
      setIsEndDialogOpen(false);
      // The toast can still say that the previous alert has ended.
      hideToast();
      dispatch(sosRequested({ ...target, alertId: randomUUID(), position }));
      system.playHaptic('selection');
    },
    cancelRequest: () => void dispatch(sosRequestCleared()),
    openComposer: () => void dispatch(openSosComposer()),
    resendMessages: ({ id, rideId }) => void resending.run({ alertId: id, rideId }),
    setIsEndDialogOpen,
    async endAlert({ id }) {
      if ((await ending.run({ alertId: id })).error) return;
      setIsEndDialogOpen(false);
      if (target) showToast('success', t('safety.sos.endedTitle'));
    },
  };
}
