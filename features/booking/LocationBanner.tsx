import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { LocationProblem } from '@/types/booking';

interface LocationBannerProps {
  problem: LocationProblem;
  onRequestAccess: () => void;
}

export function LocationBanner({ problem, onRequestAccess }: LocationBannerProps): ReactElement {
  const { t } = useTranslation();
  const isPermissionMissing = problem === 'denied' || problem === 'blocked';

  return (
    <Banner
      tone="warning"
      icon="location"
      message={t(`booking.location.${isPermissionMissing ? 'permissionNeeded' : problem}`)}
      action={
        isPermissionMissing || problem === 'approximate'
          ? {
              label: t(problem === 'denied' ? 'booking.location.allow' : 'booking.location.openSettings'),
              onPress: onRequestAccess,
            }
          : undefined
      }
      testID="location-banner"
    />
  );
}
