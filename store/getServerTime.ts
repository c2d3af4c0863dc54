import { selectClockOffsetMs } from '@/store/slices/deviceSlice';
import type { RootState } from '@/store/types';

export function getServerTime(state: RootState): number {
  return Date.now() + selectClockOffsetMs(state);
}
