import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LivePositionAge } from '@/app/safety/liveViews';
import { Banner } from '@/components/ui/Banner';
import { TextPromptDialog } from '@/components/ui/TextPromptDialog';
import { TopStripHost } from '@/components/ui/TopStripHost';
import { reasonSchema } from '@/domain/operator/inputSchemas';
import type { SosAlert } from '@/domain/safety/sosAlert';
import { AlertCard } from '@/features/safety/AlertCard';
import { useAlertActions } from '@/hooks/safety/useAlertActions';
import { useOpenAlerts } from '@/hooks/safety/useOpenAlerts';

interface OpenAlertsProps {
  onOpenRide: (rideId: string) => void;
}

interface OpenAlertsStripHostProps {
  isHidden: boolean;
  onPress: () => void;
  children: ReactNode;
}

function OpenAlert({ alert, onOpenRide }: OpenAlertsProps & { alert: SosAlert }): ReactElement {
  const { t } = useTranslation();
  const actions = useAlertActions(alert.id);

  return (
    <>
      <AlertCard
        alert={alert}
        positionAge={<LivePositionAge position={alert.position} emptyText={t('operatorAlerts.noPosition')} />}
        onOpenUrl={actions.openUrl}
        onOpenRide={() => onOpenRide(alert.rideId)}
        onClose={() => actions.setIsDialogOpen(true)}
      />
      <TextPromptDialog
        isVisible={actions.isDialogOpen}
        title={t('operatorAlerts.closeTitle')}
        label={t('operatorAlerts.noteLabel')}
        placeholder={t('operatorAlerts.notePlaceholder')}
        submitLabel={t('operatorAlerts.close')}
        value=""
        schema={reasonSchema}
        isSubmitting={actions.isClosing}
        onSubmit={actions.closeAlert}
        onClose={() => actions.setIsDialogOpen(false)}
      />
    </>
  );
}

export function OpenAlerts({ onOpenRide }: OpenAlertsProps): ReactElement {
  const { t } = useTranslation();
  const { alerts, hasError } = useOpenAlerts();

  return (
    <>
      {hasError && <Banner tone="danger" message={t('operatorAlerts.loadError')} />}
      {alerts.map((alert) => (
        <OpenAlert key={alert.id} alert={alert} onOpenRide={onOpenRide} />
      ))}
    </>
  );
}

/** Keeps the number of open alerts above the console screens that do not list them. */
export function OpenAlertsStripHost({ isHidden, onPress, children }: OpenAlertsStripHostProps): ReactElement {
  const { t } = useTranslation();
  const alertCount = useOpenAlerts().alerts.length;
  const message = isHidden || alertCount === 0 ? undefined : t('operatorAlerts.strip', { alertCount });

  return (
    <TopStripHost message={message} icon="warning" tone="danger" onPress={onPress}>
      {children}
    </TopStripHost>
  );
}
