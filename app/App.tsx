import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { RootNavigator } from '@/app/navigation/RootNavigator';
import { BookingCoordinator } from '@/components/coordinators/BookingCoordinator';
import { DriverCoordinator } from '@/components/coordinators/DriverCoordinator';
import { DialogHost } from '@/components/ui/DialogHost';
import { useNavigationTheme } from '@/components/ui/theme';
import { ToastHost } from '@/components/ui/ToastHost';

export function App(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <StatusBar style="auto" />
      <DialogHost>
        <RootNavigator />
      </DialogHost>
      <BookingCoordinator />
      <DriverCoordinator />
      <ToastHost />
    </NavigationContainer>
  );
}
