import type { ComponentType, ReactElement } from 'react';

import { DriverTripScreen } from '@/app/driver/DriverTripScreen';
import { LoadingScreen } from '@/app/LoadingScreen';
import { PaymentScreen } from '@/app/money/PaymentScreen';
import { TabNavigator } from '@/app/navigation/TabNavigator';
import { ProfileSetupScreen } from '@/app/signIn/ProfileSetupScreen';
import { SignInScreen } from '@/app/signIn/SignInScreen';
import { useActiveScreen } from '@/hooks/useSession';
import type { ActiveScreen } from '@/types/routes';

const SCREEN_COMPONENTS: Partial<Record<ActiveScreen, ComponentType>> = {
  DriverTrip: DriverTripScreen,
  Loading: LoadingScreen,
  Payment: PaymentScreen,
  ProfileSetup: ProfileSetupScreen,
  SignIn: SignInScreen,
  Tabs: TabNavigator,
};

export function MainScreen(): ReactElement {
  const ScreenComponent = SCREEN_COMPONENTS[useActiveScreen()] ?? LoadingScreen;
  return <ScreenComponent />;
}
