import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountScreen } from '@/app/account/AccountScreen';
import { DriveScreen } from '@/app/driver/DriveScreen';
import { RidesScreen } from '@/app/history/RidesScreen';
import { EarningsScreen } from '@/app/money/EarningsScreen';
import { WalletScreen } from '@/app/money/WalletScreen';
import { HomeScreen } from '@/app/rider/HomeScreen';
import { createTabIcon, useTabScreenOptions } from '@/components/ui/tabBar';
import { useUser } from '@/hooks/useSession';
import type { TabParamList } from '@/types/routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const isDriver = useUser()?.role === 'driver';

  return (
    <Tab.Navigator screenOptions={useTabScreenOptions()}>
      {isDriver && (
        <Tab.Screen
          name="Drive"
          component={DriveScreen}
          options={{ title: t('driver.tab'), tabBarIcon: createTabIcon('speedometer-outline') }}
        />
      )}
      {isDriver && (
        <Tab.Screen
          name="Earnings"
          component={EarningsScreen}
          options={{ title: t('earnings.title'), tabBarIcon: createTabIcon('stats-chart-outline') }}
        />
      )}
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={{
          title: t(isDriver ? 'booking.bookTab' : 'booking.homeTab'),
          tabBarIcon: createTabIcon(isDriver ? 'search-outline' : 'home-outline'),
        }}
      />
      {!isDriver && (
        <Tab.Screen
          name="Rides"
          component={RidesScreen}
          options={{ title: t('history.tab'), tabBarIcon: createTabIcon('receipt-outline') }}
        />
      )}
      {!isDriver && (
        <Tab.Screen
          name="Wallet"
          component={WalletScreen}
          options={{ title: t('wallet.title'), tabBarIcon: createTabIcon('wallet-outline') }}
        />
      )}
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={{ title: t('account.title'), tabBarIcon: createTabIcon('person-outline') }}
      />
    </Tab.Navigator>
  );
}
