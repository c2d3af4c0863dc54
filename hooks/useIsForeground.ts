import { useAppSelector } from '@/hooks/useStore';
import { selectIsForeground } from '@/store/slices/sessionSlice';

export function useIsForeground(): boolean {
  return useAppSelector(selectIsForeground);
}
