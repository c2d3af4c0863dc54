import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommand } from '@/hooks/useCommand';
import { useOpenUrl } from '@/hooks/useOpenUrl';

interface AlertActions {
  isDialogOpen: boolean;
  isClosing: boolean;
  setIsDialogOpen: (isOpen: boolean) => void;
  closeAlert: (note: string) => void;
  openUrl: (url: string) => void;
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
