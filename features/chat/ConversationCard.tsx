import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CountBadge } from '@/components/ui/CountBadge';
import { ListRow } from '@/components/ui/ListRow';
import { getChatCloseTime, listUnreadMessages, type Conversation } from '@/domain/chat/conversation';
import { formatTime } from '@/locales/formatDate';
import { translateChatMessage } from '@/locales/translateChatMessage';

interface ConversationCardProps {
  conversation: Conversation;
  onPress: () => void;
}

export function ConversationCard({ conversation, onPress }: ConversationCardProps): ReactElement {
  const { t } = useTranslation();
  const unreadMessages = listUnreadMessages(conversation);
  const [newestUnread] = unreadMessages;
  const title = t('chat.chatWith', { name: conversation.peerName });
  const closingNote =
    conversation.endedAt === null
      ? undefined
      : t('chat.openUntil', { time: formatTime(t, getChatCloseTime(conversation)) });

  return (
    <Card variant="list">
      <ListRow
        icon="chatbubble"
        tone="accent"
        title={title}
        subtitle={newestUnread ? translateChatMessage(t, newestUnread) : closingNote}
        trailing={newestUnread && <CountBadge count={unreadMessages.length} />}
        accessibilityLabel={
          newestUnread && t('common.badgeLabel', { label: title, badgeCount: unreadMessages.length })
        }
        onPress={onPress}
      />
    </Card>
  );
}
