import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { FormField } from '@/components/ui/FormField';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { TicketRecord } from '@/domain/operator/records';
import { ActionDialog } from '@/features/operator/ActionDialog';
import { ContactRow, formatContactName } from '@/features/operator/ContactRow';
import { useStyles } from '@/features/operator/operator.styles';
import { TicketCard } from '@/features/support/TicketCard';
import type { ActionDialogModel } from '@/types/operator';

interface TicketReviewProps {
  ticket: TicketRecord;
  dialog: ActionDialogModel<{ answer: string }>;
  onCall: (phone: string) => void;
  onOpenRide?: () => void;
}

export function TicketReview({ ticket, dialog, onCall, onOpenRide }: TicketReviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <TicketCard ticket={ticket}>
      <View>
        <Divider />
        <ContactRow contact={ticket.user} userRole={ticket.role} onCall={onCall} />
        <View style={layoutStyles.wrapRow}>
          {onOpenRide && (
            <Button
              variant="text"
              size="small"
              label={t('operator.openRide')}
              onPress={onOpenRide}
              style={styles.button}
            />
          )}
          {ticket.status === 'open' && (
            <Button
              variant="outline"
              size="small"
              label={t('operatorSupport.answer')}
              onPress={dialog.onOpen}
              style={styles.button}
            />
          )}
        </View>
      </View>
      <ActionDialog
        model={dialog}
        title={t('operatorSupport.answerTitle', { name: formatContactName(t, ticket.user) })}
        message={ticket.message}
        confirmLabel={t('operatorSupport.send')}
      >
        <FormField
          control={dialog.form.control}
          name="answer"
          label={t('operatorSupport.answerLabel')}
          hint={t('operatorSupport.answerHint')}
          multiline
          isTall
        />
      </ActionDialog>
    </TicketCard>
  );
}
