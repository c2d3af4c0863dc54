import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactSupportButton } from '@/app/support/ContactSupportButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { TicketCard } from '@/features/support/TicketCard';
import { useOwnTickets } from '@/hooks/support/useOwnTickets';
import { useUser } from '@/hooks/useSession';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useUser()?.role ?? 'rider';

  return (
    <Screen
      title={t('support.title')}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={<ContactSupportButton />}
    >
      <PagedList
        {...useOwnTickets()}
        separator="gap"
        renderItem={({ item }) => <TicketCard ticket={item} />}
        emptyState={{
          illustration: 'chat',
          title: t('support.emptyTitle'),
          message: t(`support.emptyMessages.${role}`),
        }}
      />
    </Screen>
  );
}
