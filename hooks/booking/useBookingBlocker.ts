import { useIsConnected, useUser } from '@/hooks/useSession';
import type { BookingBlocker } from '@/types/booking';

export function useBookingBlocker(): BookingBlocker | null {
  const isConnected = useIsConnected();
  if (useUser()?.deletionRequestedAt) return 'deletionPending';
  return isConnected ? null : 'offline';
}
