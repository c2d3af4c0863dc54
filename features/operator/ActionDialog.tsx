import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import type { SubmitModel } from '@/types/form';

interface ActionDialogProps {
  model: SubmitModel & { isVisible: boolean; onClose: () => void };
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  children: ReactNode;
}

export function ActionDialog({
  model,
  confirmLabel,
  isDestructive = false,
  ...dialogProps
}: ActionDialogProps): ReactElement {
  return (
    <Dialog
      {...dialogProps}
      isVisible={model.isVisible}
      onClose={model.onClose}
      tone={isDestructive ? 'danger' : 'accent'}
      footer={model.submitError ? <Banner tone="danger" message={model.submitError} /> : null}
      confirmAction={{ label: confirmLabel, onPress: model.onSubmit, isLoading: model.isSubmitting }}
    />
  );
}
