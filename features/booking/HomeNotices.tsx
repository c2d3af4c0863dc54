import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { BookingBlocker } from '@/types/booking';

interface HomeNoticesProps {
  blocker: BookingBlocker | null;
  onOpenUnpaidRide: (() => void) | undefined;
}

export function HomeNotices({ blocker, onOpenUnpaidRide }: HomeNoticesProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {blocker && <Banner tone="neutral" message={t(`booking.blockers.${blocker}`)} />}
      {onOpenUnpaidRide && (
        <Banner
          tone="warning"
          icon="receipt"
          message={t('booking.unpaidRide')}
          action={{
            label: t('booking.viewPayment'),
            onPress: onOpenUnpaidRide,
            isDisabled: blocker === 'offline',
          }}
        />
      )}
    </>
  );
}
