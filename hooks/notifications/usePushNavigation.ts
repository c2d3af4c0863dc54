import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';
import { useServices } from '@/hooks/useServices';
import { useActiveScreen, useHasProfile } from '@/hooks/useSession';
import { useAppDispatch } from '@/hooks/useStore';
import { messagingApi } from '@/store/api/messagingApi';

/** Follows taps on system notifications. A tap that launched the app waits until its route exists. */
export function usePushNavigation(): void {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openNotification = useOpenNotification();
  const hasProfile = useHasProfile();
  const isReady = useActiveScreen() !== 'Loading' && hasProfile;

  useEffect(() => {
    if (!isReady) return undefined;
    return push.onMessageOpened((payload) => {
      if (payload.type === 'chat')
        return navigation.navigate('Chat', { rideId: payload.rideId }, { pop: true });
      void dispatch(messagingApi.endpoints.markNotificationRead.initiate(payload.id, { track: false }));
      openNotification(payload);
    });
  }, [dispatch, isReady, navigation, openNotification, push]);
}
