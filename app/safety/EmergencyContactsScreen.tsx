import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { findFreeContactSlot, type ContactSlot } from '@/domain/safety/emergencyContact';
import { ContactList } from '@/features/safety/ContactList';
import { useContactRemoval } from '@/hooks/safety/useContactRemoval';
import { useEmergencyContacts } from '@/hooks/safety/useEmergencyContacts';

export function EmergencyContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contacts, canLoad, retryLoading } = useEmergencyContacts();
  const { contact, isRemoving, selectContact, removeContact } = useContactRemoval();
  const freeSlot = contacts && findFreeContactSlot(contacts);
  const editContact = (slot: ContactSlot): void => navigation.navigate('EditContact', { slot });

  return (
    <Screen
      title={t('safety.contacts.title')}
      onBack={navigation.goBack}
      footer={
        freeSlot && (
          <Button icon="add" label={t('safety.contacts.add')} onPress={() => editContact(freeSlot)} />
        )
      }
    >
      {contacts && <ContactList contacts={contacts} onEdit={editContact} onRemove={selectContact} />}
      {!contacts && (canLoad ? <SkeletonList /> : <ErrorState onRetry={retryLoading} />)}
      {contact && (
        <Dialog
          isVisible
          tone="danger"
          title={t('safety.contacts.removeTitle', { name: contact.name })}
          message={t('safety.contacts.removeMessage')}
          confirmAction={{
            label: t('safety.contacts.confirmRemove'),
            isLoading: isRemoving,
            onPress: () => void removeContact(contact.id),
          }}
          cancelLabel={t('common.cancel')}
          onClose={() => selectContact(null)}
        />
      )}
    </Screen>
  );
}
