import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DeleteDataScreen } from '@/app/account/DeleteDataScreen';
import { EditPayoutScreen } from '@/app/account/EditPayoutScreen';
import { EditProfileScreen } from '@/app/account/EditProfileScreen';
import { EditVehicleScreen } from '@/app/account/EditVehicleScreen';
import { ChatScreen } from '@/app/chat/ChatScreen';
import { LocationDisclosureScreen } from '@/app/driver/LocationDisclosureScreen';
import { RideDetailScreen } from '@/app/history/RideDetailScreen';
import { RidesScreen } from '@/app/history/RidesScreen';
import { AddMoneyScreen } from '@/app/money/AddMoneyScreen';
import { ReceiptScreen } from '@/app/money/ReceiptScreen';
import { WalletScreen } from '@/app/money/WalletScreen';
import { MainScreen } from '@/app/navigation/MainScreen';
import { NotificationsScreen } from '@/app/notifications/NotificationsScreen';
import { OperatorNavigator } from '@/app/operator/OperatorNavigator';
import { FareSelectScreen } from '@/app/rider/FareSelectScreen';
import { PlacePinScreen } from '@/app/rider/PlacePinScreen';
import { PlaceSearchScreen } from '@/app/rider/PlaceSearchScreen';
import { SavedPlacesScreen } from '@/app/rider/SavedPlacesScreen';
import { EditContactScreen } from '@/app/safety/EditContactScreen';
import { EmergencyContactsScreen } from '@/app/safety/EmergencyContactsScreen';
import { SosScreen } from '@/app/safety/SosScreen';
import { ReportProblemScreen } from '@/app/support/ReportProblemScreen';
import { ReportsScreen } from '@/app/support/ReportsScreen';
import { useActiveScreen, useHasProfile, useIsOperator } from '@/hooks/useSession';
import type { RootStackParamList } from '@/types/routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const activeScreen = useActiveScreen();
  const hasProfile = useHasProfile();
  const isOperator = useIsOperator();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Main" component={MainScreen} />
      {hasProfile && (
        <>
          {/* These routes close when the active screen changes. */}
          <Stack.Group navigationKey={activeScreen}>
            <Stack.Screen name="AddMoney" component={AddMoneyScreen} />
            <Stack.Screen name="Chat" component={ChatScreen} />
            <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
            <Stack.Screen name="DriverRides" component={RidesScreen} />
            <Stack.Screen name="DriverWallet" component={WalletScreen} />
            <Stack.Screen name="EditPayout" component={EditPayoutScreen} />
            <Stack.Screen name="EditContact" component={EditContactScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="EditVehicle" component={EditVehicleScreen} />
            <Stack.Screen name="EmergencyContacts" component={EmergencyContactsScreen} />
            <Stack.Screen name="LocationDisclosure" component={LocationDisclosureScreen} />
            <Stack.Screen name="FareSelect" component={FareSelectScreen} />
            <Stack.Screen name="Notifications" component={NotificationsScreen} />
            <Stack.Screen name="PlacePin" component={PlacePinScreen} />
            <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
            <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
            <Stack.Screen name="RideDetail" component={RideDetailScreen} />
            <Stack.Screen name="Reports" component={ReportsScreen} />
            <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
            {isOperator && <Stack.Screen name="Operator" component={OperatorNavigator} />}
          </Stack.Group>
          {/* These routes stay open until the user leaves them. */}
          <Stack.Group>
            <Stack.Screen name="Receipt" component={ReceiptScreen} />
            <Stack.Screen name="Sos" component={SosScreen} />
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
}
