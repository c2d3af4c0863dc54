import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { LocationDisclosureScreen } from '@/app/driver/LocationDisclosureScreen';
import { MainScreen } from '@/app/navigation/MainScreen';
import { useActiveScreen, useHasProfile } from '@/hooks/useSession';
import type { RootStackParamList } from '@/types/routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const activeScreen = useActiveScreen();
  const hasProfile = useHasProfile();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Main" component={MainScreen} />
      {hasProfile && (
        <>
          {/* These routes close when the active screen changes. */}
          <Stack.Group navigationKey={activeScreen}>
            <Stack.Screen name="LocationDisclosure" component={LocationDisclosureScreen} />
          </Stack.Group>
          {/* These routes stay open until the user leaves them. */}
          <Stack.Group>{null}</Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
}
