import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ChatItem } from '@/domain/chat/conversation';
import { useStyles } from '@/features/chat/chat.styles';
import { formatTime } from '@/locales/formatDate';
import { translateChatMessage } from '@/locales/translateChatMessage';

interface MessageBubbleProps extends ChatItem {
  peerName: string;
  isOffline: boolean;
  onRetry: (id: string) => void;
}

/** Takes the item's fields as props, so a new snapshot, whose objects are all new, renders only changed rows. */
export const MessageBubble = memo(function MessageBubble({
  peerName,
  isOffline,
  onRetry,
  ...item
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, isOwn, status, sentAt } = item;
  const text = translateChatMessage(t, item);
  const isOnAccent = isOwn && status === 'sent';
  const statusTone = isOnAccent ? 'onAccent' : 'muted';
  const statusKey = status === 'sending' && isOffline ? 'waiting' : status;
  const statusText = sentAt === null ? t(`chat.${statusKey}`) : formatTime(t, sentAt);

  return (
    <View style={isOwn ? styles.ownRow : styles.peerRow}>
      <View
        accessible
        role="group"
        aria-label={
          isOwn
            ? t('chat.ownMessageLabel', { text, status: statusText })
            : t('chat.peerMessageLabel', { name: peerName, text, status: statusText })
        }
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.peerBubble,
          status !== 'sent' && styles.unsentBubble,
        ]}
      >
        <Text selectable tone={isOnAccent ? 'onAccent' : 'neutral'} testID="message-text">
          {text}
        </Text>
        {status !== 'failed' && (
          <View style={styles.status}>
            <Text variant="caption" tone={statusTone}>
              {statusText}
            </Text>
            {isOwn && (
              <Icon name={status === 'sent' ? 'checkmark' : 'time-outline'} size={14} tone={statusTone} />
            )}
          </View>
        )}
      </View>
      {status === 'failed' && (
        <Button
          variant="dangerText"
          size="small"
          icon="refresh"
          label={statusText}
          onPress={() => onRetry(id)}
        />
      )}
    </View>
  );
});
