import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';

interface SignOutDialogProps {
  isVisible: boolean;
  isConfirmed: boolean;
  hasQueuedRideCommand: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function SignOutDialog({
  isVisible,
  isConfirmed,
  hasQueuedRideCommand,
  onConfirm,
  onClose,
}: SignOutDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog
      isVisible={isVisible}
      onClose={onClose}
      icon="log-out-outline"
      title={t('account.signOutTitle')}
      message={t('account.signOutMessage')}
      confirmAction={{ label: t('account.signOut'), onPress: onConfirm, isLoading: isConfirmed }}
      cancelLabel={t('common.cancel')}
    >
      {hasQueuedRideCommand && <Banner tone="warning" message={t('account.signOutWaiting')} />}
    </Dialog>
  );
}
