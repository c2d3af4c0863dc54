import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Dialog } from '@/components/ui/Dialog';
import { DRIVER_CANCEL_REASONS, type DriverCancelReason } from '@/domain/ride/cancelReasons';

const SELECTABLE_REASONS = DRIVER_CANCEL_REASONS.filter((reason) => reason !== 'otp_locked');

interface CancelTripDialogProps {
  isVisible: boolean;
  isPending: boolean;
  onConfirm: (reason: DriverCancelReason) => void;
  onClose: () => void;
}

export function CancelTripDialog({
  isPending,
  onConfirm,
  ...dialogProps
}: CancelTripDialogProps): ReactElement {
  const { t } = useTranslation();
  const [reason, setReason] = useState<DriverCancelReason | null>(null);

  return (
    <Dialog
      {...dialogProps}
      tone="danger"
      title={t('driverTrip.cancel.title')}
      confirmAction={{
        label: t('driverTrip.cancel.action'),
        isDisabled: reason === null,
        isLoading: isPending,
        onPress: () => reason && onConfirm(reason),
      }}
      cancelLabel={t('driverTrip.cancel.keep')}
    >
      <ChoiceGroup<DriverCancelReason>
        label={t('driverTrip.cancel.title')}
        isLabelHidden
        options={SELECTABLE_REASONS.map((value) => ({
          value,
          label: t(`driverTrip.cancel.reasons.${value}`),
        }))}
        value={reason}
        onChange={setReason}
      />
    </Dialog>
  );
}
