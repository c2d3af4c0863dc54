import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ChatMessageCard } from '@/features/operator/ChatMessageCard';
import { RefreshButton } from '@/features/operator/RefreshButton';
import { useOperatorPages } from '@/hooks/operator/useOperatorQuery';
import type { OperatorScreenProps } from '@/types/routes';

export function RideChatScreen({ route, navigation }: OperatorScreenProps<'RideChat'>): ReactElement {
  const { t } = useTranslation();
  const [requestId] = useState(randomUUID);
  const messages = useOperatorPages('openRideChat', { ...route.params, requestId });

  return (
    <Screen
      title={t('operatorRides.chatTitle')}
      subtitle={t('operatorRides.chatOrder')}
      onBack={navigation.goBack}
      actions={<RefreshButton {...messages} />}
      isScrollable={false}
    >
      <PagedList
        {...messages}
        separator="gap"
        renderItem={({ item }) => <ChatMessageCard message={item} />}
        emptyState={{
          illustration: 'chat',
          title: t('operatorRides.emptyChatTitle'),
          message: t('operatorRides.emptyChatMessage'),
        }}
      />
    </Screen>
  );
}
