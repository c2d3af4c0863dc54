import type { ComponentType, ReactElement } from 'react';

import { DriverTripScreen } from '@/app/driver/DriverTripScreen';
import { LoadingScreen } from '@/app/LoadingScreen';
import { PaymentScreen } from '@/app/money/PaymentScreen';
import { TabNavigator } from '@/app/navigation/TabNavigator';
import { RiderTripScreen } from '@/app/rider/RiderTripScreen';
import { SearchingScreen } from '@/app/rider/SearchingScreen';
import { SosStripHost } from '@/app/safety/liveViews';
import { ProfileSetupScreen } from '@/app/signIn/ProfileSetupScreen';
import { SignInScreen } from '@/app/signIn/SignInScreen';
import { useActiveScreen } from '@/hooks/useSession';
import type { ActiveScreen } from '@/types/routes';

const SCREEN_COMPONENTS: Record<ActiveScreen, ComponentType> = {
  DriverTrip: DriverTripScreen,
  Loading: LoadingScreen,
  Payment: PaymentScreen,
  ProfileSetup: ProfileSetupScreen,
  RiderTrip: RiderTripScreen,
  Searching: SearchingScreen,
  SignIn: SignInScreen,
  Tabs: TabNavigator,
};

export function MainScreen(): ReactElement {
  const ScreenComponent = SCREEN_COMPONENTS[useActiveScreen()];
  return (
    <SosStripHost>
      <ScreenComponent />
    </SosStripHost>
  );
}
