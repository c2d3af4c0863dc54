import { getChatCloseTime, listUnreadMessages, summarizeConversation } from '@/domain/chat/conversation';
import { MAX_PUSH_AGE_MS } from '@/domain/notification/pushMessage';
import { i18n } from '@/locales';
import { translateChatMessage } from '@/locales/translateChatMessage';
import { messagingApi } from '@/store/api/messagingApi';
import { keepSubscribed } from '@/store/effects/keepSubscribed';
import { getServerTime } from '@/store/getServerTime';
import { selectCurrentRide, selectCurrentRideId, selectUser } from '@/store/selectors/session';
import {
  conversationClosed,
  conversationRead,
  conversationUpdated,
  messagesReceived,
  selectConversation,
  selectConversations,
  selectUnreadMessageCount,
} from '@/store/slices/chatSlice';
import { selectClockOffsetMs } from '@/store/slices/deviceSlice';
import { selectIsForeground, selectUid, selectVisibleChatRideId } from '@/store/slices/sessionSlice';
import type { AppThunk, RootState, StartListening } from '@/store/types';

/** Timers pause in the background, so a return to the foreground also checks for closed conversations. */
const CONVERSATION_INPUTS = [
  selectUser,
  selectCurrentRideId,
  selectCurrentRide,
  selectClockOffsetMs,
  selectIsForeground,
];

function getPushId(rideId: string): string {
  return `chat-${rideId}`;
}

function updateConversations(now: number): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const user = selectUser(state);
    if (!user) return;
    const ride = selectCurrentRide(state);
    const summary = ride && summarizeConversation(ride, user.id);
    if (summary) {
      dispatch(
        now < getChatCloseTime(summary) ? conversationUpdated(summary) : conversationClosed(summary.rideId),
      );
    }

    for (const conversation of selectConversations(getState())) {
      if (now >= getChatCloseTime(conversation)) {
        dispatch(conversationClosed(conversation.rideId));
      } else if (conversation.endedAt === null && conversation.rideId !== selectCurrentRideId(state)) {
        // The ride ended while the app was closed, at `now` at the latest.
        dispatch(conversationUpdated({ ...conversation, endedAt: now }));
      }
    }
  };
}

function selectUnreadVisibleRideId(state: RootState): string | null {
  const rideId = selectVisibleChatRideId(state);
  return rideId && selectUnreadMessageCount(state, rideId) > 0 ? rideId : null;
}

export function startChatEffects(startListening: StartListening): void {
  keepSubscribed(startListening, messagingApi.endpoints.watchMessages, (state) =>
    selectUid(state) ? Object.keys(state.chat) : null,
  );

  startListening({
    predicate: (_action, state, previousState) =>
      CONVERSATION_INPUTS.some((selectInput) => selectInput(state) !== selectInput(previousState)),
    async effect(_action, listener) {
      listener.cancelActiveListeners();
      while (selectUser(listener.getState())) {
        const now = getServerTime(listener.getState());
        listener.dispatch(updateConversations(now));
        const nextCloseTime = Math.min(...selectConversations(listener.getState()).map(getChatCloseTime));
        if (nextCloseTime === Infinity) return;
        await listener.delay(nextCloseTime - now);
      }
    },
  });

  startListening({
    predicate: (_action, state) => selectUnreadVisibleRideId(state) !== null,
    async effect(_action, listener) {
      const rideId = selectUnreadVisibleRideId(listener.getState());
      if (!rideId) return;
      listener.dispatch(conversationRead(rideId));
      await listener.extra.push.dismissMessage(getPushId(rideId));
    },
  });

  startListening({
    actionCreator: messagesReceived,
    async effect({ payload: { rideId } }, listener) {
      const state = listener.getState();
      const conversation = selectConversation(state, rideId);
      if (!conversation || rideId === selectVisibleChatRideId(state)) return;
      const [message] = listUnreadMessages(conversation);
      if (!message || getServerTime(state) - message.sentAt > MAX_PUSH_AGE_MS) return;
      if (
        selectConversation(listener.getOriginalState(), rideId)?.messages?.some(({ id }) => id === message.id)
      )
        return;
      await listener.extra.push.displayMessage({
        id: getPushId(rideId),
        title: conversation.peerName,
        body: translateChatMessage(i18n.t, message),
        payload: { type: 'chat', rideId },
      });
    },
  });
}
