import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { App } from '@/app/App';
import { CrashScreen } from '@/app/CrashScreen';
import { MapProvider } from '@/components/ui/map';
import { i18n } from '@/locales';
import { ServicesContext, type AppServices } from '@/services/appServices';
import { createAppStore } from '@/store/createAppStore';
import { defineLocationTask } from '@/store/driver/defineLocationTask';

/** Creates the store outside React, so that it works while nothing is rendered. Returns the root component. */
export function registerApp(services: AppServices): () => ReactElement {
  void SplashScreen.preventAutoHideAsync();
  const store = createAppStore(services);
  defineLocationTask(store, services.tracking);

  function Root(): ReactElement {
    return (
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <MapProvider components={services.map}>
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={(error) => services.crashReporter.reportError(error)}
                >
                  <App />
                </ErrorBoundary>
              </MapProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </StoreProvider>
      </ServicesContext>
    );
  }

  registerRootComponent(Root);
  return Root;
}
