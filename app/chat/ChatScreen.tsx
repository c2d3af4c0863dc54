import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/app/chat/liveViews';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { getChatCloseTime, type Conversation } from '@/domain/chat/conversation';
import { Composer } from '@/features/chat/Composer';
import { MessageList } from '@/features/chat/MessageList';
import { useChat } from '@/hooks/chat/useChat';
import { useConversation } from '@/hooks/chat/useConversation';
import { formatTime } from '@/locales/formatDate';
import type { RootScreenProps } from '@/types/routes';

export function ChatScreen({ route, navigation }: RootScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation();
  const conversation = useConversation(route.params.rideId);
  const onBack = (): void => navigation.goBack();
  if (conversation) return <OpenChat key={conversation.rideId} conversation={conversation} onBack={onBack} />;

  return (
    <Screen title={t('chat.action')} onBack={onBack}>
      <EmptyState illustration="chat" title={t('chat.closedTitle')} message={t('chat.closedMessage')} />
    </Screen>
  );
}

function OpenChat({
  conversation,
  onBack,
}: {
  conversation: Conversation;
  onBack: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { list, saveDraft, sendMessage } = useChat(conversation);
  const { rideId, ownRole, peerName, regNumber, endedAt, draft } = conversation;
  const peerDescription =
    ownRole === 'rider' ? t('chat.driverSubtitle', { regNumber }) : t('chat.riderSubtitle');

  return (
    <Screen
      testID="chat-screen"
      title={peerName}
      subtitle={
        endedAt === null
          ? peerDescription
          : t('chat.openUntil', { time: formatTime(t, getChatCloseTime(conversation)) })
      }
      onBack={onBack}
      actions={endedAt === null && <CallButton rideId={rideId} />}
      isScrollable={false}
      footer={<Composer role={ownRole} initialDraft={draft} onDraftChange={saveDraft} onSend={sendMessage} />}
    >
      <MessageList {...list} peerName={peerName} />
    </Screen>
  );
}
