import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LivePositionAge } from '@/app/safety/liveViews';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { HoldButton } from '@/components/ui/HoldButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { listSmsStatuses } from '@/domain/safety/sosAlert';
import { SosRecipients } from '@/features/safety/SosRecipients';
import { SosStatus } from '@/features/safety/SosStatus';
import { useEmergencyContacts } from '@/hooks/safety/useEmergencyContacts';
import { useSos } from '@/hooks/safety/useSos';
import { useSosLocation } from '@/hooks/safety/useSosLocation';
import type { RootScreenProps } from '@/types/routes';

export function SosScreen({ navigation, route }: RootScreenProps<'Sos'>): ReactElement {
  const { t } = useTranslation();
  const { position, hasLocationFault, enableLocation } = useSosLocation();
  const { phase, alert, ...sos } = useSos(route.params, position);
  const { contacts } = useEmergencyContacts();
  const isUnconfirmed = phase === 'sending' || phase === 'retrying' || phase === 'refused';
  const hasFailedSms = alert !== null && listSmsStatuses(alert).includes('failed');

  return (
    <Screen
      title={t('safety.sos.title')}
      onBack={navigation.goBack}
      testID="sos"
      footer={
        <>
          {phase === 'ready' && (
            <HoldButton tone="danger" icon="shield" label={t('safety.sos.send')} onConfirm={sos.sendAlert} />
          )}
          {(isUnconfirmed || hasFailedSms) && (
            <Button
              variant="outline"
              icon="chatbubble-outline"
              label={t('safety.sos.compose')}
              onPress={sos.openComposer}
            />
          )}
          <Button
            variant={phase === 'ready' ? 'dangerOutline' : 'danger'}
            size="large"
            icon="call"
            label={t('safety.sos.call')}
            onPress={sos.callEmergencyNumber}
          />
        </>
      }
    >
      <SosStatus phase={phase} hasFailedSms={hasFailedSms} />
      {hasLocationFault && phase !== 'ended' && (
        <Banner
          tone="warning"
          icon="location"
          message={t('safety.sos.locationFault')}
          action={{ label: t('safety.sos.enableLocation'), onPress: () => void enableLocation() }}
        />
      )}
      {phase === 'ready' && (
        <>
          <SosRecipients
            contacts={contacts ?? []}
            onAddContact={
              contacts?.length === 0 ? () => navigation.navigate('EditContact', { slot: 1 }) : undefined
            }
          />
          <Text variant="small" tone="muted">
            {t('safety.sos.privacyNote')}
          </Text>
        </>
      )}
      {isUnconfirmed && (
        <SosRecipients
          contacts={(contacts ?? []).map((contact) => ({ ...contact, smsStatus: 'unconfirmed' }))}
          operatorSmsStatus="unconfirmed"
        />
      )}
      {isUnconfirmed && (
        <Text variant="small" tone="muted">
          {t('safety.sos.composeNote')}
        </Text>
      )}
      {isUnconfirmed && phase !== 'sending' && (
        <Button variant="text" label={t('safety.sos.cancel')} onPress={sos.cancelRequest} />
      )}
      {alert && (
        <>
          <LivePositionAge position={alert.position} emptyText={t('safety.sos.positionMissing')} />
          <SosRecipients contacts={alert.contacts} operatorSmsStatus={alert.operatorSmsStatus} />
          {hasFailedSms && (
            <Button
              variant="outline"
              icon="refresh"
              label={t('safety.sos.resend')}
              isLoading={sos.isResending}
              onPress={() => sos.resendMessages(alert)}
            />
          )}
          <Text variant="small" tone="muted">
            {t('safety.sos.sentNote')}
          </Text>
          <Button
            variant="outline"
            label={t('safety.sos.end')}
            onPress={() => sos.setIsEndDialogOpen(true)}
          />
          <Dialog
            isVisible={sos.isEndDialogOpen}
            title={t('safety.sos.endTitle')}
            message={t('safety.sos.endMessage')}
            confirmAction={{
              label: t('safety.sos.confirmEnd'),
              isLoading: sos.isEnding,
              onPress: () => void sos.endAlert(alert),
            }}
            cancelLabel={t('safety.sos.keep')}
            onClose={() => sos.setIsEndDialogOpen(false)}
          />
        </>
      )}
    </Screen>
  );
}
