import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { formatDate } from '@/locales/formatDate';

interface DeletionDialogProps {
  dueTime: number;
  isVisible: boolean;
  isRequesting: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function DeletionDialog({
  dueTime,
  isRequesting,
  onConfirm,
  ...dialogProps
}: DeletionDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog
      {...dialogProps}
      tone="danger"
      icon="trash-outline"
      title={t('deletion.confirmTitle')}
      message={t('deletion.confirmMessage', { date: formatDate(t, dueTime) })}
      confirmAction={{ label: t('deletion.confirm'), onPress: onConfirm, isLoading: isRequesting }}
      cancelLabel={t('common.cancel')}
    />
  );
}
