import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { formatPhoneNumber } from '@/domain/account/phone';
import type { ContactDetails } from '@/domain/safety/emergencyContact';
import type { SmsStatus } from '@/domain/safety/sosAlert';

const STATUS_TONES = {
  sending: 'neutral',
  sent: 'success',
  failed: 'danger',
  unconfirmed: 'warning',
} as const;

type RecipientStatus = SmsStatus | 'unconfirmed';

interface SosRecipientsProps {
  contacts: (ContactDetails & { smsStatus?: RecipientStatus })[];
  /** Undefined until the user sends the alert. */
  operatorSmsStatus?: RecipientStatus;
  /** Shows a row that offers to add the first contact. */
  onAddContact?: () => void;
}

export function SosRecipients({
  contacts,
  operatorSmsStatus,
  onAddContact,
}: SosRecipientsProps): ReactElement {
  const { t } = useTranslation();
  const renderStatus = (status?: RecipientStatus): ReactElement | undefined =>
    status && <StatusBadge label={t(`safety.sos.smsStatuses.${status}`)} tone={STATUS_TONES[status]} />;

  return (
    <Section title={t(operatorSmsStatus ? 'safety.sos.textsTitle' : 'safety.sos.recipientsTitle')}>
      <Card variant="list" testID="sos-recipients">
        {contacts.map(({ name, phone, smsStatus }) => (
          <Fragment key={phone}>
            <ListRow
              title={name}
              subtitle={formatPhoneNumber(phone)}
              icon={smsStatus ? undefined : 'person-outline'}
              trailing={renderStatus(smsStatus)}
            />
            <Divider />
          </Fragment>
        ))}
        <ListRow
          icon={operatorSmsStatus ? undefined : 'shield-checkmark-outline'}
          title={t('safety.sos.team')}
          subtitle={operatorSmsStatus === 'unconfirmed' ? undefined : t('safety.sos.teamHint')}
          trailing={renderStatus(operatorSmsStatus)}
        />
        {onAddContact && (
          <>
            <Divider />
            <ListRow
              icon="person-add-outline"
              tone="accent"
              title={t('safety.contacts.add')}
              subtitle={t('safety.sos.noContacts')}
              onPress={onAddContact}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
