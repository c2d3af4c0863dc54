import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportProblemLink } from '@/app/support/ReportProblemLink';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { ReceiptDetails } from '@/features/money/ReceiptDetails';
import { useReceipt } from '@/hooks/money/useReceipt';
import type { RootScreenProps } from '@/types/routes';

export function ReceiptScreen({ route, navigation }: RootScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const { ride, isError, reloadRide, shareReceipt } = useReceipt(route.params.rideId);
  const placeholder = isError ? <ErrorState onRetry={reloadRide} /> : <SkeletonList />;

  return (
    <Screen
      title={t('receipt.title')}
      onBack={navigation.goBack}
      actions={
        ride && (
          <IconButton
            icon="share-social-outline"
            variant="soft"
            accessibilityLabel={t('receipt.share')}
            onPress={shareReceipt}
          />
        )
      }
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      testID="receipt-screen"
    >
      {ride ? <ReceiptDetails ride={ride} /> : placeholder}
      {ride && <ReportProblemLink rideId={ride.id} />}
    </Screen>
  );
}
