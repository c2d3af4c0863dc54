import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TicketItem } from '@/app/operator/TicketItem';
import { Screen } from '@/components/ui/Screen';
import { getRefundableAmount, getRideAction, type RideAction } from '@/domain/operator/rideActions';
import type { Ride } from '@/domain/ride/ride';
import { QueryResult } from '@/features/operator/QueryResult';
import { RefreshButton } from '@/features/operator/RefreshButton';
import { RideActionButton } from '@/features/operator/RideActionButton';
import { RideRecordView } from '@/features/operator/RideRecordView';
import { useDialer } from '@/hooks/operator/useDialer';
import { useOperatorQuery } from '@/hooks/operator/useOperatorQuery';
import { useRideAction } from '@/hooks/operator/useRideAction';
import type { OperatorScreenProps } from '@/types/routes';

function ActionFooter({ ride, action }: { ride: Ride; action: RideAction }): ReactElement {
  return (
    <RideActionButton
      action={action}
      refundableAmount={getRefundableAmount(ride)}
      dialog={useRideAction(ride, action)}
    />
  );
}

export function RideRecordScreen({ route, navigation }: OperatorScreenProps<'RideRecord'>): ReactElement {
  const { t } = useTranslation();
  const query = useOperatorQuery('getRideRecord', route.params, { isPolled: true });
  const dialNumber = useDialer();
  const ride = query.data?.ride;
  const action = ride && getRideAction(ride);

  return (
    <Screen
      title={t('operatorRides.title')}
      onBack={navigation.goBack}
      actions={<RefreshButton isRefreshing={query.isFetching} onRefresh={query.onRetry} />}
      // The key closes an open dialog when the ride changes, so that it cannot confirm a different action.
      footer={action && <ActionFooter key={action} ride={ride} action={action} />}
      testID="operator-ride"
    >
      <QueryResult {...query}>
        {(record) => (
          <RideRecordView
            record={record}
            onCall={dialNumber}
            onOpenChat={() => navigation.navigate('RideChat', route.params)}
            onOpenDriver={(driverId) => navigation.push('DriverRecord', { driverId })}
            onOpenRide={(rideId) => navigation.push('RideRecord', { rideId })}
          >
            {record.tickets.map((ticket) => (
              <TicketItem key={ticket.id} ticket={ticket} />
            ))}
          </RideRecordView>
        )}
      </QueryResult>
    </Screen>
  );
}
