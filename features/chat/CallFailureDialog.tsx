import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';

interface CallFailureDialogProps {
  /** The dialog is hidden while this is undefined. */
  message: string | undefined;
  onOpenChat: () => void;
  onClose: () => void;
}

export function CallFailureDialog({ message, onOpenChat, onClose }: CallFailureDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog
      isVisible={message !== undefined}
      icon="call"
      title={t('chat.call.failedTitle')}
      message={message}
      confirmAction={{ label: t('chat.call.openChat'), icon: 'chatbubble', onPress: onOpenChat }}
      cancelLabel={t('common.close')}
      onClose={onClose}
    />
  );
}
