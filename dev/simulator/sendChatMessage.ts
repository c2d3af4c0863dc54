import { randomUUID } from 'node:crypto';

import type { SignedInAccount } from '@/dev/seed/seedAccount';

export function sendChatMessage(
  { client, uid }: SignedInAccount,
  rideId: string,
  text: string,
): Promise<void> {
  return client.createMessage({ id: randomUUID(), rideId, senderId: uid, text });
}
