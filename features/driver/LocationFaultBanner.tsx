import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { LocationFault } from '@/domain/driver/availability';

interface LocationFaultBannerProps {
  fault: LocationFault | null;
  onResolve: () => void;
}

export function LocationFaultBanner({ fault, onResolve }: LocationFaultBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!fault) return null;

  return (
    <Banner
      tone="warning"
      icon="location"
      message={t(`driver.locationFaults.${fault}.message`)}
      action={
        fault === 'updatesStopped'
          ? undefined
          : { label: t(`driver.locationFaults.${fault}.action`), onPress: onResolve }
      }
      testID="location-fault"
    />
  );
}
