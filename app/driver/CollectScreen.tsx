import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AfterTripSosButton } from '@/app/safety/liveViews';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import type { Ride } from '@/domain/ride/ride';
import { CollectionCard } from '@/features/driver/CollectionCard';
import { CashAnswerDialog } from '@/features/money/CashAnswerDialog';
import { FareBreakdown } from '@/features/money/FareBreakdown';
import { useCollection } from '@/hooks/driver/useCollection';
import { useDismissTrip } from '@/hooks/driver/useDismissTrip';
import { translatePlaceLabel } from '@/locales/translatePlaceLabel';

export function CollectScreen({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const { billedRide, state, isProvisional, isQueued, isDisputing, confirmCash, disputeCash } =
    useCollection(ride);
  const dismissTrip = useDismissTrip();
  useAndroidBack(dismissTrip, useIsFocused());
  const [isDisputeOpen, setIsDisputeOpen] = useState(false);

  if (!billedRide) {
    return (
      <Screen title={t('driverTrip.collect.title')} subtitle={t('driverTrip.collect.calculating')}>
        <SkeletonList />
      </Screen>
    );
  }

  const amountDue = billedRide.amountDue ?? 0;
  const footer =
    state === 'awaiting_cash' ? (
      <>
        <Button size="large" label={t('earnings.unconfirmed.collected.action')} onPress={confirmCash} />
        <Button
          variant="text"
          label={t('earnings.unconfirmed.notPaid.action')}
          onPress={() => setIsDisputeOpen(true)}
        />
      </>
    ) : (
      <Button size="large" label={t('common.done')} onPress={dismissTrip} />
    );

  return (
    <Screen
      testID="driver-collect"
      title={t('driverTrip.collect.title')}
      subtitle={translatePlaceLabel(t, ride.dropLabel)}
      onBack={dismissTrip}
      actions={<AfterTripSosButton ride={ride} />}
      footer={footer}
    >
      <CollectionCard
        state={state}
        amountDue={amountDue}
        riderName={ride.riderFirstName}
        isProvisional={isProvisional}
      />
      {isQueued && <Banner icon="cloud-upload" message={t('driverTrip.collect.queued')} />}
      <FareBreakdown ride={billedRide} hasNotes={false} />
      {isDisputeOpen && state === 'awaiting_cash' && (
        <CashAnswerDialog
          kind="notPaid"
          amount={amountDue}
          isSubmitting={isDisputing}
          onConfirm={disputeCash}
          onClose={() => setIsDisputeOpen(false)}
        />
      )}
    </Screen>
  );
}
