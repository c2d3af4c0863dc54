import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatPhoneNumber } from '@/domain/account/phone';
import { CONTACT_SLOTS, type ContactSlot, type EmergencyContact } from '@/domain/safety/emergencyContact';

interface ContactListProps {
  contacts: EmergencyContact[];
  onEdit: (slot: ContactSlot) => void;
  onRemove: (contact: EmergencyContact) => void;
}

export function ContactList({ contacts, onEdit, onRemove }: ContactListProps): ReactElement {
  const { t } = useTranslation();
  const maxCount = CONTACT_SLOTS.length;
  if (contacts.length === 0) {
    return (
      <EmptyState
        illustration="safety"
        title={t('safety.contacts.emptyTitle')}
        message={t('safety.contacts.emptyMessage', { maxCount })}
      />
    );
  }

  return (
    <>
      <Text tone="muted">{t('safety.contacts.intro')}</Text>
      <Card variant="list">
        {contacts.map((contact, index) => (
          <Fragment key={contact.id}>
            {index > 0 && <Divider />}
            <ListRow
              title={contact.name}
              subtitle={formatPhoneNumber(contact.phone)}
              leading={<Avatar name={contact.name} size={40} />}
              onPress={() => onEdit(contact.slot)}
              action={
                <IconButton
                  icon="trash-outline"
                  tone="muted"
                  accessibilityLabel={t('safety.contacts.removeLabel', { name: contact.name })}
                  onPress={() => onRemove(contact)}
                />
              }
            />
          </Fragment>
        ))}
      </Card>
      {contacts.length === maxCount && (
        <Text variant="small" tone="muted">
          {t('safety.contacts.full', { maxCount })}
        </Text>
      )}
    </>
  );
}
