import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

/** Returns the safe-area insets, with `bottom` at 0 inside a tab, where the tab bar covers that inset. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;

  return isInsideTab ? { ...insets, bottom: 0 } : insets;
}
