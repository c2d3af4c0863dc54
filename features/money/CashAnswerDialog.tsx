import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import type { CashAnswer } from '@/domain/money/ledger';

interface CashAnswerDialogProps {
  kind: CashAnswer['kind'];
  amount: number;
  isSubmitting: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function CashAnswerDialog({
  kind,
  amount,
  isSubmitting,
  onConfirm,
  onClose,
}: CashAnswerDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog
      isVisible
      icon="cash-outline"
      tone={kind === 'notPaid' ? 'danger' : 'success'}
      title={t(`earnings.unconfirmed.${kind}.title`, { amount })}
      message={t(`earnings.unconfirmed.${kind}.message`)}
      confirmAction={{
        label: t(`earnings.unconfirmed.${kind}.confirm`),
        isLoading: isSubmitting,
        onPress: onConfirm,
      }}
      cancelLabel={t('common.back')}
      onClose={onClose}
    />
  );
}
