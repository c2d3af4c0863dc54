import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';

interface FarArrivalDialogProps {
  riderName: string;
  isVisible: boolean;
  isPending: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function FarArrivalDialog({
  riderName,
  isPending,
  onConfirm,
  ...dialogProps
}: FarArrivalDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog
      {...dialogProps}
      icon="location"
      tone="warning"
      title={t('driverTrip.farArrival.title')}
      message={t('driverTrip.farArrival.message', { name: riderName })}
      confirmAction={{ label: t('driverTrip.farArrival.confirm'), isLoading: isPending, onPress: onConfirm }}
      cancelLabel={t('driverTrip.farArrival.cancel')}
    />
  );
}
