import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { interactionStyles } from '@/components/ui/interactionStyles';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { listUnreadMessages, type Conversation } from '@/domain/chat/conversation';
import { useStyles } from '@/features/chat/chat.styles';
import { translateChatMessage } from '@/locales/translateChatMessage';

interface ChatBarProps {
  conversation: Conversation | undefined;
  /** A button at the right of the bar. */
  action: ReactNode;
  onPress: () => void;
}

/** Opens the chat, and previews its newest unread message. */
export function ChatBar({ conversation, action, onPress }: ChatBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadMessages = conversation ? listUnreadMessages(conversation) : [];
  const [newestUnread] = unreadMessages;
  const label = t('chat.chatWithDriver');

  return (
    <View style={layoutStyles.compactRow}>
      <Pressable
        role="button"
        aria-label={
          newestUnread ? t('common.badgeLabel', { label, badgeCount: unreadMessages.length }) : label
        }
        onPress={() => onPress()}
        style={({ pressed }) => [
          styles.chatBar,
          newestUnread && styles.unreadChatBar,
          pressed && interactionStyles.pressed,
        ]}
      >
        <Icon name="chatbubble" size={20} tone={newestUnread ? 'accent' : 'neutral'} />
        <Text variant="label" numberOfLines={1} style={layoutStyles.fill}>
          {newestUnread ? translateChatMessage(t, newestUnread) : label}
        </Text>
        {newestUnread && <CountBadge count={unreadMessages.length} />}
      </Pressable>
      {action}
    </View>
  );
}
