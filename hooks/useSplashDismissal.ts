import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { selectIsRestored } from '@/store/slices/sessionSlice';

/** Hides the splash screen once the first screen has rendered from the restored state. */
export function useSplashDismissal(): void {
  const isRestored = useAppSelector(selectIsRestored);
  useEffect(() => {
    if (isRestored) SplashScreen.hide();
  }, [isRestored]);
}
