import type { Role } from '@/domain/account/user';

/** In UTF-16 code units. firestore.rules holds the same limit. */
export const MAX_MESSAGE_LENGTH = 500;
export const MESSAGE_PAGE_SIZE = 50;

/** Keyed by the sender's role. `chat.quickReplies` in locales/ holds the text. */
export const QUICK_REPLY_KEYS = {
  rider: ['atPickup', 'whereAreYou', 'comingSoon', 'pleaseCall', 'ok', 'thanks'],
  driver: ['onMyWay', 'haveArrived', 'inTraffic', 'whereAreYou', 'pleaseCall', 'ok'],
} as const satisfies Record<Role, string[]>;

export type QuickReplyKey = (typeof QUICK_REPLY_KEYS)[Role][number];

export interface Message {
  id: string;
  rideId: string;
  senderId: string;
  text: string;
  /** Lets the reader's app replace `text` with its translation. */
  quickReplyKey?: string;
  /** When the server stored the message. */
  sentAt: number;
}

export type NewMessage = Omit<Message, 'sentAt'>;

export function isQuickReplyKey(key: string | undefined): key is QuickReplyKey {
  return Object.values(QUICK_REPLY_KEYS).some((keys) => keys.some((knownKey) => knownKey === key));
}
