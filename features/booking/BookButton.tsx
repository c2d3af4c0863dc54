import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { FareOption } from '@/domain/api/rideOperations';
import { translateError } from '@/locales/translateError';
import type { BookingBlocker, BookingRefusal } from '@/types/booking';

interface BookButtonProps {
  option: FareOption | undefined;
  carriedCancelFee: number;
  blocker: BookingBlocker | null;
  refusal: BookingRefusal | null;
  isDisabled: boolean;
  isLoading: boolean;
  onPress: () => void;
}

/** The Book button, under whatever the rider must know before pressing it. */
export function BookButton({
  option,
  carriedCancelFee,
  blocker,
  refusal,
  ...buttonProps
}: BookButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = option
    ? t('booking.fares.bookVehicle', {
        vehicle: t(`common.vehicleTypes.${option.vehicleType}`),
        fare: option.fare,
      })
    : t('booking.fares.book');

  return (
    <>
      {blocker && <Banner tone="neutral" message={t(`booking.blockers.${blocker}`)} />}
      {refusal && !blocker && (
        <Banner
          tone="warning"
          message={translateError(t, refusal.error)}
          action={
            refusal.openUnpaidRide && { label: t('booking.viewPayment'), onPress: refusal.openUnpaidRide }
          }
        />
      )}
      {carriedCancelFee > 0 && (
        <Text variant="label" tone="warning" align="center">
          {t('booking.fares.carriedFee', { amount: carriedCancelFee })}
        </Text>
      )}
      <Button {...buttonProps} label={label} testID="book-ride" />
    </>
  );
}
