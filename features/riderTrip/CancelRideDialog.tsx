import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Dialog } from '@/components/ui/Dialog';
import { RIDER_CANCEL_REASONS, type RiderCancelReason } from '@/domain/ride/cancelReasons';

interface CancelRideDialogProps {
  fee: number;
  hasFeeChanged: boolean;
  isCancelling: boolean;
  onConfirm: (reason: RiderCancelReason | null) => void;
  onClose: () => void;
}

export function CancelRideDialog({
  fee,
  hasFeeChanged,
  isCancelling,
  onConfirm,
  onClose,
}: CancelRideDialogProps): ReactElement {
  const { t } = useTranslation();
  const [reason, setReason] = useState<RiderCancelReason | null>(null);
  const isFree = fee === 0;

  return (
    <Dialog
      isVisible
      tone="danger"
      title={t('riderTrip.cancel.title')}
      footer={
        <Banner
          tone={isFree ? 'success' : 'warning'}
          title={hasFeeChanged ? t('riderTrip.cancel.feeStarted') : undefined}
          message={isFree ? t('riderTrip.cancel.free') : t('riderTrip.cancel.fee', { amount: fee })}
        />
      }
      confirmAction={{
        label: isFree ? t('riderTrip.cancel.confirm') : t('riderTrip.cancel.confirmWithFee', { amount: fee }),
        isLoading: isCancelling,
        onPress: () => onConfirm(reason),
      }}
      cancelLabel={t('riderTrip.cancel.keep')}
      onClose={onClose}
    >
      <ChoiceGroup
        layout="chips"
        label={t('riderTrip.cancel.reasonLabel')}
        options={RIDER_CANCEL_REASONS.map((value) => ({
          value,
          label: t(`riderTrip.cancel.reasons.${value}`),
        }))}
        value={reason}
        onChange={setReason}
      />
    </Dialog>
  );
}
