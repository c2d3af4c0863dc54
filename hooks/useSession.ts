import type { User } from '@/domain/account/user';
import type { Ride } from '@/domain/ride/ride';
import { useAppSelector } from '@/hooks/useStore';
import { selectActiveScreen } from '@/store/selectors/activeScreen';
import { selectCurrentRide, selectUser } from '@/store/selectors/session';
import { selectIsConnected } from '@/store/slices/sessionSlice';
import type { ActiveScreen } from '@/types/routes';

export function useActiveScreen(): ActiveScreen {
  return useAppSelector(selectActiveScreen);
}

export function useUser(): User | null | undefined {
  return useAppSelector(selectUser);
}

export function useIsConnected(): boolean {
  return useAppSelector(selectIsConnected);
}

export function useHasProfile(): boolean {
  return useAppSelector((state) => Boolean(selectUser(state)));
}

export function useIsOperator(): boolean {
  return useAppSelector((state) => Boolean(selectUser(state)?.isOperator));
}

export function useCurrentRide(): Ride | null | undefined {
  return useAppSelector(selectCurrentRide);
}
