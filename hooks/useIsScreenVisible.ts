import { useIsFocused } from '@react-navigation/native';

import { useIsForeground } from '@/hooks/useIsForeground';

export function useIsScreenVisible(): boolean {
  const isForeground = useIsForeground();
  return useIsFocused() && isForeground;
}
