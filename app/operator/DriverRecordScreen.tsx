import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import type { DriverRecord } from '@/domain/operator/records';
import { DriverActions } from '@/features/operator/DriverActions';
import { DriverRecordView } from '@/features/operator/DriverRecordView';
import { QueryResult } from '@/features/operator/QueryResult';
import { useDriverPhoto } from '@/hooks/account/useDriverPhoto';
import { useDialer } from '@/hooks/operator/useDialer';
import { useDriverReview } from '@/hooks/operator/useDriverReview';
import { useOperatorQuery } from '@/hooks/operator/useOperatorQuery';
import type { OperatorScreenProps } from '@/types/routes';

function ReviewFooter({ driver }: { driver: DriverRecord }): ReactElement {
  return <DriverActions {...useDriverReview(driver)} status={driver.status} />;
}

export function DriverRecordScreen({ route, navigation }: OperatorScreenProps<'DriverRecord'>): ReactElement {
  const { t } = useTranslation();
  const query = useOperatorQuery('getDriverRecord', route.params);
  const photoUri = useDriverPhoto(query.data?.photoId);
  const dialNumber = useDialer();

  return (
    <Screen
      title={query.data?.user?.name ?? t('operator.roles.driver')}
      onBack={navigation.goBack}
      footer={query.data && <ReviewFooter driver={query.data} />}
      testID="operator-driver"
    >
      <QueryResult {...query}>
        {(driver) => (
          <DriverRecordView
            driver={driver}
            photoUri={photoUri}
            onCall={dialNumber}
            onOpenRide={(rideId) => navigation.push('RideRecord', { rideId })}
          />
        )}
      </QueryResult>
    </Screen>
  );
}
