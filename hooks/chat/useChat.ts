import { useFocusEffect } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useCallback, useMemo } from 'react';

import { listChatItems, type ChatItem, type Conversation } from '@/domain/chat/conversation';
import type { NewMessage } from '@/domain/chat/message';
import { useOlderMessages, type OlderMessages } from '@/hooks/chat/useOlderMessages';
import { useIsConnected } from '@/hooks/useSession';
import { useAppDispatch } from '@/hooks/useStore';
import { messagingApi } from '@/store/api/messagingApi';
import { resyncListeners } from '@/store/api/resyncListeners';
import { draftChanged, selectConversation } from '@/store/slices/chatSlice';
import { outboxEntryQueued } from '@/store/slices/outboxSlice';
import { visibleChatChanged } from '@/store/slices/sessionSlice';
import type { AppThunk } from '@/store/types';

interface ChatModel {
  list: {
    items: ChatItem[];
    isLoading: boolean;
    isError: boolean;
    isOffline: boolean;
    olderMessages: OlderMessages;
    onReload: () => void;
    onRetry: (id: string) => void;
  };
  saveDraft: (draft: string) => void;
  sendMessage: (content: Pick<NewMessage, 'text' | 'quickReplyKey'>) => void;
}

function resendMessage(rideId: string, id: string): AppThunk {
  return (dispatch, getState) => {
    const outgoing = selectConversation(getState(), rideId)?.outgoing.find(
      ({ message }) => message.id === id,
    );
    if (outgoing?.status === 'failed')
      dispatch(outboxEntryQueued({ kind: 'message', payload: outgoing.message }));
  };
}

export function useChat({ rideId, ownId, messages, outgoing }: Conversation): ChatModel {
  const dispatch = useAppDispatch();
  const isConnected = useIsConnected();
  const { isError } = messagingApi.endpoints.watchMessages.useQueryState(rideId, {
    selectFromResult: ({ data }) => ({ isError: Boolean(data?.error) }),
  });

  useFocusEffect(
    useCallback(() => {
      dispatch(visibleChatChanged(rideId));
      return () => void dispatch(visibleChatChanged(null));
    }, [dispatch, rideId]),
  );

  return {
    list: {
      items: useMemo(() => listChatItems({ messages, outgoing, ownId }), [messages, outgoing, ownId]),
      isLoading: messages === null && isConnected,
      isError,
      isOffline: !isConnected,
      olderMessages: useOlderMessages(messages),
      onReload: () => void dispatch(resyncListeners()),
      onRetry: useCallback((id) => dispatch(resendMessage(rideId, id)), [dispatch, rideId]),
    },
    saveDraft: (draft) => dispatch(draftChanged({ rideId, draft })),
    sendMessage: (content) =>
      dispatch(
        outboxEntryQueued({
          kind: 'message',
          payload: { ...content, id: randomUUID(), rideId, senderId: ownId },
        }),
      ),
  };
}
