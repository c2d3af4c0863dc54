import { useEffect } from 'react';

import { getNextSearchCheckAt } from '@/domain/ride/booking';
import type { Ride } from '@/domain/ride/ride';
import { useCommand } from '@/hooks/useCommand';
import { useIsConnected } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { selectClockOffsetMs } from '@/store/slices/deviceSlice';

/** Triggers an overdue matching step, so that a late or lost task does not stall the search. */
export function useSearchWatchdog({ id: rideId, status, offerExpiresAt, deadlineAt }: Ride): void {
  const { run: advanceSearch } = useCommand('advanceSearch');
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const isActive = useIsConnected() && status === 'requested';

  useEffect(() => {
    if (!isActive) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    function scheduleCheck(): void {
      const now = Date.now() + clockOffsetMs;
      const delayMs = getNextSearchCheckAt({ offerExpiresAt, deadlineAt }, now) - now;
      timer = setTimeout(() => {
        void advanceSearch({ rideId }, { handledCodes: 'all' });
        scheduleCheck();
      }, delayMs);
    }
    scheduleCheck();
    return () => clearTimeout(timer);
  }, [advanceSearch, clockOffsetMs, deadlineAt, isActive, offerExpiresAt, rideId]);
}
