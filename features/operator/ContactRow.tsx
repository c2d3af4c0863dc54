import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { formatPhoneNumber } from '@/domain/account/phone';
import type { Role } from '@/domain/account/user';
import type { UserContact } from '@/domain/operator/records';

interface ContactRowProps {
  contact: UserContact | null;
  userRole: Role;
  onCall: (phone: string) => void;
  onOpen?: (userId: string) => void;
}

export function formatContactName(t: TFunction, contact: UserContact | null): string {
  return contact?.name ?? t('operator.deletedAccount');
}

export function ContactRow({ contact, userRole, onCall, onOpen }: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const role = t(`operator.roles.${userRole}`);
  if (!contact) return <ListRow title={formatContactName(t, contact)} subtitle={role} />;

  return (
    <ListRow
      title={contact.name}
      subtitle={t('operator.contactDetail', { role, phone: formatPhoneNumber(contact.phone) })}
      onPress={onOpen && (() => onOpen(contact.id))}
      hasChevron={Boolean(onOpen)}
      action={
        <IconButton
          icon="call-outline"
          variant="soft"
          accessibilityLabel={t('operator.call', { name: contact.name })}
          onPress={() => onCall(contact.phone)}
        />
      }
    />
  );
}
