import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LivePositionAge } from '@/app/safety/liveViews';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HoldButton } from '@/components/ui/HoldButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { listSmsStatuses } from '@/domain/safety/sosAlert';
import { ActiveAlertView } from '@/features/safety/ActiveAlertView';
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
      scrollKey={phase}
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
        <>
          <SosRecipients
            contacts={(contacts ?? []).map((contact) => ({ ...contact, smsStatus: 'unconfirmed' }))}
            operatorSmsStatus="unconfirmed"
          />
          <Text variant="small" tone="muted">
            {t('safety.sos.composeNote')}
          </Text>
          {phase !== 'sending' && (
            <Button variant="text" label={t('safety.sos.cancel')} onPress={sos.cancelRequest} />
          )}
        </>
      )}
      {alert && (
        <>
          <LivePositionAge position={alert.position} emptyText={t('safety.sos.positionMissing')} />
          <ActiveAlertView
            {...sos}
            alert={alert}
            hasFailedSms={hasFailedSms}
            onResend={() => sos.resendMessages(alert)}
            onEndDialogChange={sos.setIsEndDialogOpen}
            onEnd={() => void sos.endAlert(alert)}
          />
        </>
      )}
    </Screen>
  );
}
