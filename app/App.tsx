import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';

import { RootNavigator } from '@/app/navigation/RootNavigator';
import { BookingCoordinator } from '@/components/coordinators/BookingCoordinator';
import { DriverCoordinator } from '@/components/coordinators/DriverCoordinator';
import { NotificationCoordinator } from '@/components/coordinators/NotificationCoordinator';
import { DialogHost } from '@/components/ui/DialogHost';
import { TextLanguageContext } from '@/components/ui/Text';
import { useNavigationTheme } from '@/components/ui/theme';
import { ToastHost } from '@/components/ui/ToastHost';
import { TopStripHost } from '@/components/ui/TopStripHost';
import { useOfflineMessage } from '@/hooks/connection/useOfflineMessage';
import { useLanguage } from '@/hooks/useLanguage';
import { useSplashDismissal } from '@/hooks/useSplashDismissal';

export function App(): ReactElement {
  const { language } = useLanguage();
  useSplashDismissal();

  return (
    <TextLanguageContext value={language}>
      <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
        <StatusBar style="auto" />
        <ConnectionBanner>
          <DialogHost>
            <RootNavigator />
          </DialogHost>
          <BookingCoordinator />
          <DriverCoordinator />
          <NotificationCoordinator />
          <ToastHost />
        </ConnectionBanner>
      </NavigationContainer>
    </TextLanguageContext>
  );
}

function ConnectionBanner({ children }: { children: ReactNode }): ReactElement {
  return (
    <TopStripHost message={useOfflineMessage()} icon="cloud-offline" tone="warning" testID="offline-banner">
      {children}
    </TopStripHost>
  );
}
