import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { DriverStatus } from '@/domain/driver/driverProfile';
import { ActionDialog } from '@/features/operator/ActionDialog';
import { useStyles } from '@/features/operator/operator.styles';
import type { ActionDialogModel } from '@/types/operator';

interface DriverActionsProps {
  status: DriverStatus;
  isApproving: boolean;
  onApprove: () => void;
  suspension: ActionDialogModel<{ reason: string }>;
}

export function DriverActions({
  status,
  isApproving,
  onApprove,
  suspension,
}: DriverActionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={layoutStyles.wrapRow}>
      {status !== 'suspended' && (
        <Button
          variant="dangerOutline"
          label={t('operatorDrivers.suspend')}
          onPress={suspension.onOpen}
          style={styles.button}
        />
      )}
      {status !== 'approved' && (
        <Button
          label={t('operatorDrivers.approve')}
          onPress={onApprove}
          isLoading={isApproving}
          style={styles.button}
        />
      )}
      <ActionDialog
        model={suspension}
        isDestructive
        title={t('operatorDrivers.suspendTitle')}
        message={t('operatorDrivers.suspendMessage')}
        confirmLabel={t('operatorDrivers.suspendConfirm')}
      >
        <FormField
          control={suspension.form.control}
          name="reason"
          label={t('operator.reason')}
          hint={t('operatorDrivers.reasonHint')}
        />
      </ActionDialog>
    </View>
  );
}
