import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { PickupDetectionFault } from '@/types/booking';

interface LocationBannerProps {
  fault: PickupDetectionFault;
  onRequestAccess: () => void;
}

export function LocationBanner({ fault, onRequestAccess }: LocationBannerProps): ReactElement {
  const { t } = useTranslation();
  const isPermissionMissing = fault === 'denied' || fault === 'blocked';

  return (
    <Banner
      tone="warning"
      icon="location"
      message={t(`booking.location.${isPermissionMissing ? 'permissionNeeded' : fault}`)}
      action={
        isPermissionMissing || fault === 'approximate'
          ? {
              label: t(fault === 'denied' ? 'booking.location.allow' : 'booking.location.openSettings'),
              onPress: onRequestAccess,
            }
          : undefined
      }
      testID="location-banner"
    />
  );
}
