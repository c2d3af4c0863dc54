import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';

interface BatteryAdviceDialogProps {
  isVisible: boolean;
  onOpenSettings: () => void;
  onClose: () => void;
}

export function BatteryAdviceDialog({
  onOpenSettings,
  ...dialogProps
}: BatteryAdviceDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog
      {...dialogProps}
      icon="battery-half"
      title={t('driver.battery.title')}
      message={t('driver.battery.message')}
      confirmAction={{ label: t('driver.battery.open'), onPress: onOpenSettings }}
      cancelLabel={t('driver.battery.dismiss')}
    />
  );
}
