import { useNavigation } from '@react-navigation/native';
import { useTransition } from 'react';

import { useCommand } from '@/hooks/useCommand';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { convertToApiError } from '@/services/backend/errors';
import { showErrorToast } from '@/services/toast';
import { requestLocationAccess } from '@/store/driver/availability';
import { selectIsOnlineHere } from '@/store/selectors/driver';
import { selectDeviceId } from '@/store/slices/deviceSlice';
import { locationDisclosureAnswered } from '@/store/slices/driverPromptsSlice';

interface OnlineToggle {
  isOnline: boolean;
  isPending: boolean;
  /** Going online first asks for location access, and opens the disclosure screen once. */
  setOnline: (online: boolean) => void;
  /** Goes online with either answer, since the foreground permission is enough. */
  answerDisclosure: (isAccepted: boolean) => void;
}

export function useOnlineToggle(): OnlineToggle {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { system, tracking } = useServices();
  const { run } = useCommand('setDriverOnline');
  const deviceId = useAppSelector(selectDeviceId);
  const hasSeenDisclosure = useAppSelector((state) => state.driverPrompts.hasSeenLocationDisclosure);
  const [isPending, startTransition] = useTransition();

  async function sendStatus(online: boolean): Promise<void> {
    const { error } = await run({ online, deviceId });
    system.playHaptic(error ? 'error' : 'success');
  }

  async function goOnline(): Promise<void> {
    if (!(await dispatch(requestLocationAccess('driving')))) return system.playHaptic('error');
    if (hasSeenDisclosure || (await tracking.getBackgroundPermission()) === 'granted') await sendStatus(true);
    else navigation.navigate('LocationDisclosure');
  }

  async function answerDisclosure(isAccepted: boolean): Promise<void> {
    dispatch(locationDisclosureAnswered());
    if (isAccepted) await Promise.allSettled([tracking.requestBackgroundPermission()]);
    await sendStatus(true);
    if (navigation.isFocused()) navigation.goBack();
  }

  /** React throws the rejection of a transition to the error boundary, so it is caught here. */
  function startAction(action: () => Promise<void>): void {
    startTransition(() => action().catch((error) => showErrorToast(convertToApiError(error))));
  }

  return {
    isOnline: useAppSelector(selectIsOnlineHere),
    isPending,
    setOnline: (online) => startAction(() => (online ? goOnline() : sendStatus(false))),
    answerDisclosure: (isAccepted) => startAction(() => answerDisclosure(isAccepted)),
  };
}
