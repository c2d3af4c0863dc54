import { useEffect, useState } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { selectClockOffsetMs } from '@/store/slices/deviceSlice';

/** Returns the server's time in epoch milliseconds, and renders the caller again every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const [deviceTime, setDeviceTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return deviceTime + useAppSelector(selectClockOffsetMs);
}
