import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { getNotificationTarget } from '@/domain/notification/notificationTarget';
import type { NotificationReference } from '@/domain/notification/pushMessage';
import { useAppStore } from '@/hooks/useStore';
import { selectActiveScreen } from '@/store/selectors/activeScreen';
import { selectCurrentRideId, selectUser } from '@/store/selectors/session';
import { rideOpened } from '@/store/slices/rideFlowSlice';

const TAB_NAMES = { drive: 'Drive', earnings: 'Earnings' } as const;

/** Returns a function that navigates to the screen that a notification is about. */
export function useOpenNotification(): (notification: NotificationReference) => void {
  const navigation = useNavigation();
  const store = useAppStore();

  return useCallback(
    (notification) => {
      const state = store.getState();
      const user = selectUser(state);
      if (!user) return;
      const target = getNotificationTarget(notification, user, selectCurrentRideId(state));
      switch (target.screen) {
        case 'rideDetail':
          return navigation.navigate('RideDetail', { rideId: target.rideId });
        case 'wallet':
          return navigation.navigate('DriverWallet');
        case 'reports':
          return navigation.navigate('Reports');
        case 'rideOutcome':
          store.dispatch(rideOpened(target.rideId));
          break;
        case 'drive':
        case 'earnings':
          if (selectActiveScreen(state) !== 'Tabs') break;
          return navigation.navigate('Main', { screen: TAB_NAMES[target.screen] }, { pop: true });
      }
      navigation.navigate('Main', undefined, { pop: true });
    },
    [navigation, store],
  );
}
