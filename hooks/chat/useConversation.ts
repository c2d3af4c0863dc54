import type { Conversation } from '@/domain/chat/conversation';
import { useAppSelector } from '@/hooks/useStore';
import { selectConversation, selectConversations, selectUnreadMessageCount } from '@/store/slices/chatSlice';

/** Returns undefined before a driver accepts the ride, and once its chat has closed. */
export function useConversation(rideId: string): Conversation | undefined {
  return useAppSelector((state) => selectConversation(state, rideId));
}

export function useConversations(): Conversation[] {
  return useAppSelector(selectConversations);
}

export function useUnreadMessageCount(rideId: string): number {
  return useAppSelector((state) => selectUnreadMessageCount(state, rideId));
}
