import { millisecondsInHour } from 'date-fns/constants';

import type { Role } from '@/domain/account/user';
import { MESSAGE_PAGE_SIZE, type Message, type NewMessage } from '@/domain/chat/message';
import type { Ride } from '@/domain/ride/ride';

/** How long chat stays open after the ride ends. firestore.rules holds the same limit. */
export const CHAT_CLOSE_DELAY_MS = millisecondsInHour;

export type DeliveryStatus = 'sending' | 'sent' | 'failed';

/** What a conversation needs from its ride, whose snapshot the next ride replaces. */
export interface ConversationSummary {
  rideId: string;
  ownId: string;
  ownRole: Role;
  peerName: string;
  regNumber: string;
  endedAt: number | null;
}

export interface Conversation extends ConversationSummary {
  /** Newest first. Null until the first snapshot arrives. */
  messages: Message[] | null;
  /** Own messages that no snapshot has contained yet, newest first. */
  outgoing: { message: NewMessage; status: DeliveryStatus }[];
  /** The sentAt of the newest message that has been on screen. */
  readAt: number;
  draft: string;
}

export interface ChatItem extends NewMessage {
  isOwn: boolean;
  status: DeliveryStatus;
  sentAt: number | null;
}

/** Returns null until a driver has accepted the ride. */
export function summarizeConversation(ride: Ride, ownId: string): ConversationSummary | null {
  if (!ride.driver) return null;
  const isRider = ride.riderId === ownId;
  return {
    rideId: ride.id,
    ownId,
    ownRole: isRider ? 'rider' : 'driver',
    peerName: isRider ? ride.driver.name : ride.riderFirstName,
    regNumber: ride.driver.regNumber,
    endedAt: ride.endedAt,
  };
}

export function getChatCloseTime({ endedAt }: ConversationSummary): number {
  return (endedAt ?? Infinity) + CHAT_CLOSE_DELAY_MS;
}

/** Keeps the known messages that are older than `latestPage`, unless a gap can lie between the two. */
export function mergeLatestMessages(knownMessages: Message[], latestPage: Message[]): Message[] {
  const overlapIndex = knownMessages.findIndex(({ id }) => id === latestPage.at(-1)?.id);
  const hasOlderMessages = latestPage.length === MESSAGE_PAGE_SIZE && overlapIndex >= 0;
  return hasOlderMessages ? [...latestPage, ...knownMessages.slice(overlapIndex + 1)] : latestPage;
}

export function listUnreadMessages({ messages, ownId, readAt }: Conversation): Message[] {
  return (messages ?? []).filter(({ senderId, sentAt }) => senderId !== ownId && sentAt > readAt);
}

/** Newest first. */
export function listChatItems({
  messages,
  outgoing,
  ownId,
}: Pick<Conversation, 'messages' | 'outgoing' | 'ownId'>): ChatItem[] {
  return [
    ...outgoing.map(({ message, status }) => ({ ...message, isOwn: true, status, sentAt: null })),
    ...(messages ?? []).map((message): ChatItem => ({
      ...message,
      isOwn: message.senderId === ownId,
      status: 'sent',
    })),
  ];
}
