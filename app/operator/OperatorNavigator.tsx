import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { AllRidesScreen } from '@/app/operator/AllRidesScreen';
import { AuditLogScreen } from '@/app/operator/AuditLogScreen';
import { DriverRecordScreen } from '@/app/operator/DriverRecordScreen';
import { DriversScreen } from '@/app/operator/DriversScreen';
import { EditFareScreen } from '@/app/operator/EditFareScreen';
import { FaresScreen } from '@/app/operator/FaresScreen';
import { OverviewScreen } from '@/app/operator/OverviewScreen';
import { RideChatScreen } from '@/app/operator/RideChatScreen';
import { RideRecordScreen } from '@/app/operator/RideRecordScreen';
import { SettlementScreen } from '@/app/operator/SettlementScreen';
import { SupportScreen } from '@/app/operator/SupportScreen';
import { TodayScreen } from '@/app/operator/TodayScreen';
import { OpenAlertsStripHost } from '@/app/safety/OpenAlerts';
import { ConsoleLayout } from '@/features/operator/ConsoleLayout';
import { i18n } from '@/locales';
import type { OperatorStackParamList } from '@/types/routes';

const Stack = createNativeStackNavigator<OperatorStackParamList>();

/** The console's own text is English only, so the text that it shares with other screens is English too. */
const englishI18n = i18n.cloneInstance({ lng: 'en' });

/** The stack holds Overview, then a section, then that section's detail screens. */
export function OperatorNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, navigation, children }) => (
        <I18nextProvider i18n={englishI18n}>
          <OpenAlertsStripHost
            isHidden={state.routes[state.index]?.name === 'Overview'}
            onPress={() => navigation.navigate('Overview', undefined, { pop: true })}
          >
            <ConsoleLayout
              selectedSection={state.routes[1]?.name ?? 'Overview'}
              onSelect={(name) => {
                const routes = [
                  { name: 'Overview', key: state.routes[0]?.key },
                  ...(name === 'Overview' ? [] : [{ name }]),
                ];
                navigation.reset({ index: routes.length - 1, routes });
              }}
            >
              {children}
            </ConsoleLayout>
          </OpenAlertsStripHost>
        </I18nextProvider>
      )}
    >
      <Stack.Screen name="Overview" component={OverviewScreen} />
      <Stack.Screen name="AllRides" component={AllRidesScreen} />
      <Stack.Screen name="AuditLog" component={AuditLogScreen} />
      <Stack.Screen name="DriverRecord" component={DriverRecordScreen} />
      <Stack.Screen name="Drivers" component={DriversScreen} />
      <Stack.Screen name="EditFare" component={EditFareScreen} />
      <Stack.Screen name="Fares" component={FaresScreen} />
      <Stack.Screen name="RideChat" component={RideChatScreen} />
      <Stack.Screen name="RideRecord" component={RideRecordScreen} />
      <Stack.Screen name="Settlement" component={SettlementScreen} />
      <Stack.Screen name="Support" component={SupportScreen} />
      <Stack.Screen name="Today" component={TodayScreen} />
    </Stack.Navigator>
  );
}
