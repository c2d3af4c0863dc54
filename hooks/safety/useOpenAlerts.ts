import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SosAlert } from '@/domain/safety/sosAlert';
import { useCommand } from '@/hooks/useCommand';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useAppSelector } from '@/hooks/useStore';
import { safetyApi } from '@/store/api/safetyApi';
import { selectUid } from '@/store/slices/sessionSlice';

interface AlertActions {
  isDialogOpen: boolean;
  isClosing: boolean;
  setIsDialogOpen: (isOpen: boolean) => void;
  closeAlert: (note: string) => void;
  openUrl: (url: string) => void;
}

export function useOpenAlerts(): { alerts: SosAlert[]; hasError: boolean } {
  const { data } = safetyApi.useWatchOpenAlertsQuery(useAppSelector(selectUid) ?? skipToken);
  return { alerts: data?.value ?? [], hasError: Boolean(data?.error) };
}

export function useAlertActions(alertId: string): AlertActions {
  const { t } = useTranslation();
  const { run, isPending } = useCommand('closeAlert');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return {
    isDialogOpen,
    isClosing: isPending,
    setIsDialogOpen,
    closeAlert: (note) => void run({ alertId, note }),
    openUrl: useOpenUrl(t('operatorAlerts.openFailed')),
  };
}
