import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationLink } from '@/app/chat/liveViews';
import { ReportProblemLink } from '@/app/support/ReportProblemLink';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { PastDriverCard } from '@/features/history/PastDriverCard';
import { PastRideButtons } from '@/features/history/PastRideButtons';
import { RideFacts } from '@/features/history/RideFacts';
import { RideMap } from '@/features/history/RideMap';
import { FareBreakdown } from '@/features/money/FareBreakdown';
import { useDriverPhoto } from '@/hooks/account/useDriverPhoto';
import { usePastRide } from '@/hooks/history/usePastRide';
import { usePastRideActions } from '@/hooks/history/usePastRideActions';
import type { RootScreenProps } from '@/types/routes';

export function RideDetailScreen({ route, navigation }: RootScreenProps<'RideDetail'>): ReactElement {
  const { t } = useTranslation();
  const { ride, isError, reloadRide } = usePastRide(route.params.rideId);
  const photoUri = useDriverPhoto(ride?.driver?.photoId);
  const actions = usePastRideActions();
  const screenProps = { testID: 'ride-detail', title: t('history.detailsTitle'), onBack: navigation.goBack };
  if (!ride)
    return (
      <Screen {...screenProps}>{isError ? <ErrorState onRetry={reloadRide} /> : <SkeletonList />}</Screen>
    );

  return (
    <Screen
      {...screenProps}
      actions={
        ride.status === 'completed' && (
          <Button
            variant="text"
            size="small"
            label={t('receipt.title')}
            onPress={() => navigation.navigate('Receipt', route.params)}
          />
        )
      }
      footer={<PastRideButtons {...actions} ride={ride} />}
    >
      <RideMap ride={ride} />
      <RideFacts ride={ride} />
      <PastDriverCard ride={ride} photoUri={photoUri} onRate={actions.onOpenPayment} />
      <ConversationLink rideId={ride.id} />
      <FareBreakdown ride={ride} />
      <ReportProblemLink rideId={ride.id} />
    </Screen>
  );
}
