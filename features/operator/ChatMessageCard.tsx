import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Role } from '@/domain/account/user';
import type { Message } from '@/domain/chat/message';
import { useStyles } from '@/features/operator/operator.styles';
import { formatTime } from '@/locales/formatDate';
import { translateChatMessage } from '@/locales/translateChatMessage';

export function ChatMessageCard({ message }: { message: Message & { senderRole: Role } }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDriver = message.senderRole === 'driver';

  return (
    <Card tone={isDriver ? 'accent' : undefined} style={[styles.message, isDriver && styles.driverMessage]}>
      <Text variant="captionStrong" tone="muted">
        {t('operatorRides.messageByline', {
          role: t(`operator.roles.${message.senderRole}`),
          time: formatTime(t, message.sentAt),
        })}
      </Text>
      <Text selectable>{translateChatMessage(t, message)}</Text>
    </Card>
  );
}
