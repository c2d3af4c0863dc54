import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import type { SosAlert } from '@/domain/safety/sosAlert';
import { SosRecipients } from '@/features/safety/SosRecipients';

interface ActiveAlertViewProps {
  alert: SosAlert;
  hasFailedSms: boolean;
  isResending: boolean;
  isEndDialogOpen: boolean;
  isEnding: boolean;
  onResend: () => void;
  onEndDialogChange: (isOpen: boolean) => void;
  onEnd: () => void;
}

export function ActiveAlertView({
  alert,
  hasFailedSms,
  isResending,
  isEndDialogOpen,
  isEnding,
  onResend,
  onEndDialogChange,
  onEnd,
}: ActiveAlertViewProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SosRecipients contacts={alert.contacts} operatorSmsStatus={alert.operatorSmsStatus} />
      {hasFailedSms && (
        <Button
          variant="outline"
          icon="refresh"
          label={t('safety.sos.resend')}
          isLoading={isResending}
          onPress={onResend}
        />
      )}
      <Text variant="small" tone="muted">
        {t('safety.sos.sentNote')}
      </Text>
      <Button variant="outline" label={t('safety.sos.end')} onPress={() => onEndDialogChange(true)} />
      <Dialog
        isVisible={isEndDialogOpen}
        title={t('safety.sos.endTitle')}
        message={t('safety.sos.endMessage')}
        confirmAction={{
          label: t('safety.sos.confirmEnd'),
          isLoading: isEnding,
          onPress: onEnd,
        }}
        cancelLabel={t('safety.sos.keep')}
        onClose={() => onEndDialogChange(false)}
      />
    </>
  );
}
