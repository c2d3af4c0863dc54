import type { TFunction } from 'i18next';

import { isQuickReplyKey, type Message } from '@/domain/chat/message';

/** Returns a quick reply in the language of `t`, and any other message as it was typed. */
export function translateChatMessage(
  t: TFunction,
  { text, quickReplyKey }: Pick<Message, 'text' | 'quickReplyKey'>,
): string {
  return isQuickReplyKey(quickReplyKey) ? t(`chat.quickReplies.${quickReplyKey}`) : text;
}
