import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { CallFailureDialog } from '@/features/chat/CallFailureDialog';
import { ChatBar } from '@/features/chat/ChatBar';
import { ConversationCard } from '@/features/chat/ConversationCard';
import { useConversation, useUnreadMessageCount } from '@/hooks/chat/useConversation';
import { useMaskedCall } from '@/hooks/chat/useMaskedCall';

// These views subscribe to the store themselves, so a new message does not render the screen around them.

interface ContactProps {
  rideId: string;
}

function useOpenChat(rideId: string): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Chat', { rideId });
}

export function CallButton({ rideId }: ContactProps): ReactElement {
  const { t } = useTranslation();
  const { isPending, failureMessage, startCall, dismissFailure } = useMaskedCall(rideId);
  const openChat = useOpenChat(rideId);

  return (
    <>
      <IconButton
        icon="call"
        variant="soft"
        accessibilityLabel={t('chat.call.action')}
        isLoading={isPending}
        onPress={startCall}
      />
      <CallFailureDialog
        message={failureMessage}
        onOpenChat={() => {
          dismissFailure();
          openChat();
        }}
        onClose={dismissFailure}
      />
    </>
  );
}

export function ContactButtons({ rideId }: ContactProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <IconButton
        icon="chatbubble"
        variant="soft"
        accessibilityLabel={t('chat.action')}
        badgeCount={useUnreadMessageCount(rideId)}
        onPress={useOpenChat(rideId)}
      />
      <CallButton rideId={rideId} />
    </>
  );
}

export function ContactBar({ rideId }: ContactProps): ReactElement {
  return (
    <ChatBar
      conversation={useConversation(rideId)}
      onPress={useOpenChat(rideId)}
      action={<CallButton rideId={rideId} />}
    />
  );
}

/** Renders nothing once the ride's chat has closed. */
export function ConversationLink({ rideId }: ContactProps): ReactElement | null {
  const conversation = useConversation(rideId);
  const openChat = useOpenChat(rideId);
  return conversation ? <ConversationCard conversation={conversation} onPress={openChat} /> : null;
}
