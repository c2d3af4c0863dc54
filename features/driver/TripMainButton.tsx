import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { HoldButton } from '@/components/ui/HoldButton';
import type { DriverStep, OtpEntry } from '@/types/driver';

interface TripMainButtonProps {
  step: DriverStep;
  otpStatus: OtpEntry['status'];
  isPending: boolean;
  onArrive: () => void;
  onStart: () => void;
  onCancel: () => void;
  onEnd: () => void;
}

export function TripMainButton({
  step,
  otpStatus,
  isPending,
  onArrive,
  onStart,
  onCancel,
  onEnd,
}: TripMainButtonProps): ReactElement {
  const { t } = useTranslation();

  if (step === 'pickup') {
    return <Button size="large" label={t('driverTrip.arrived')} isLoading={isPending} onPress={onArrive} />;
  }
  if (step === 'drop') return <HoldButton icon="flag" label={t('driverTrip.endRide')} onConfirm={onEnd} />;
  if (otpStatus === 'locked') {
    return (
      <Button
        size="large"
        variant="danger"
        label={t('driverTrip.cancel.action')}
        isLoading={isPending}
        onPress={onCancel}
      />
    );
  }
  return (
    <Button
      size="large"
      label={t('driverTrip.startRide')}
      isDisabled={otpStatus !== 'verified'}
      isLoading={otpStatus === 'checking'}
      onPress={onStart}
    />
  );
}
