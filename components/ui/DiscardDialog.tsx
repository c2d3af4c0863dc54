import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import type { DiscardModel } from '@/types/form';

export function DiscardDialog({ onConfirm, ...dialogProps }: DiscardModel): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog
      {...dialogProps}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      icon="create-outline"
      tone="danger"
      confirmAction={{ label: t('common.discard.confirm'), onPress: onConfirm }}
      cancelLabel={t('common.discard.cancel')}
    />
  );
}
