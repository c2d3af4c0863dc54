import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  listUnreadMessages,
  mergeLatestMessages,
  type Conversation,
  type ConversationSummary,
  type DeliveryStatus,
} from '@/domain/chat/conversation';
import type { Message } from '@/domain/chat/message';
import {
  outboxEntryQueued,
  outboxEntryRefused,
  outboxEntrySent,
  type OutboxItem,
} from '@/store/slices/outboxSlice';

/** Keyed by ride id. */
type ChatState = Record<string, Conversation>;

const initialState: ChatState = {};

function setDeliveryStatus(state: ChatState, { kind, payload }: OutboxItem, status: DeliveryStatus): void {
  if (kind !== 'message') return;
  const outgoing = state[payload.rideId]?.outgoing.find(({ message }) => message.id === payload.id);
  if (outgoing) outgoing.status = status;
}

function setMessages(conversation: Conversation, messages: Message[]): void {
  const storedIds = new Set(messages.map(({ id }) => id));
  conversation.messages = messages;
  conversation.outgoing = conversation.outgoing.filter(({ message }) => !storedIds.has(message.id));
}

/** The open conversations: that of the current ride, and those of rides that ended in the last hour. */
export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    conversationUpdated(state, { payload }: PayloadAction<ConversationSummary>) {
      state[payload.rideId] = {
        messages: null,
        outgoing: [],
        readAt: 0,
        draft: '',
        ...state[payload.rideId],
        ...payload,
      };
    },
    conversationClosed(state, { payload: rideId }: PayloadAction<string>) {
      delete state[rideId];
    },
    conversationRead(state, { payload: rideId }: PayloadAction<string>) {
      const conversation = state[rideId];
      if (conversation?.messages?.[0]) conversation.readAt = conversation.messages[0].sentAt;
    },
    draftChanged(state, { payload }: PayloadAction<{ rideId: string; draft: string }>) {
      const conversation = state[payload.rideId];
      if (conversation) conversation.draft = payload.draft;
    },
    messagesReceived(state, { payload }: PayloadAction<{ rideId: string; messages: Message[] }>) {
      const conversation = state[payload.rideId];
      if (conversation)
        setMessages(conversation, mergeLatestMessages(conversation.messages ?? [], payload.messages));
    },
    olderMessagesReceived(state, { payload }: PayloadAction<{ startAfter: Message; messages: Message[] }>) {
      const conversation = state[payload.startAfter.rideId];
      if (conversation?.messages?.at(-1)?.id !== payload.startAfter.id) return;
      setMessages(conversation, [...conversation.messages, ...payload.messages]);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(outboxEntryQueued, (state, { payload: { kind, payload } }) => {
        if (kind !== 'message') return;
        const conversation = state[payload.rideId];
        if (!conversation) return;
        const others = conversation.outgoing.filter(({ message }) => message.id !== payload.id);
        conversation.outgoing = [{ message: payload, status: 'sending' }, ...others];
      })
      .addCase(outboxEntrySent, (state, { payload }) => setDeliveryStatus(state, payload, 'sent'))
      .addCase(outboxEntryRefused, (state, { payload }) => setDeliveryStatus(state, payload, 'failed')),
  selectors: {
    selectConversation: (state, rideId: string): Conversation | undefined => state[rideId],
    /** Oldest first. */
    selectConversations: createSelector([(state: ChatState) => state], (state) => Object.values(state)),
    /** Counts across every conversation if `rideId` is omitted. */
    selectUnreadMessageCount: (state, rideId?: string) =>
      Object.values(state)
        .filter((conversation) => rideId === undefined || conversation.rideId === rideId)
        .flatMap(listUnreadMessages).length,
  },
});

export const {
  conversationUpdated,
  conversationClosed,
  conversationRead,
  draftChanged,
  messagesReceived,
  olderMessagesReceived,
} = chatSlice.actions;
export const { selectConversation, selectConversations, selectUnreadMessageCount } = chatSlice.selectors;
