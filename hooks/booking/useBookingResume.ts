import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import { useActiveScreen } from '@/hooks/useSession';
import { useAppStore } from '@/hooks/useStore';
import { bookingRoutesChanged, draftExpired, selectBookingDraft } from '@/store/slices/bookingSlice';
import { BOOKING_ROUTE_NAMES } from '@/types/routes';

/** After this time the rider may be far from the draft's pickup. */
const DRAFT_TIMEOUT_MS = 30 * millisecondsInMinute;

/** Reopens the draft's booking screens when the tabs appear, and then records them as the rider navigates. */
export function useBookingResume(): void {
  const navigation = useNavigation();
  const store = useAppStore();
  const areTabsShown = useActiveScreen() === 'Tabs';

  useEffect(() => {
    if (!areTabsShown) return undefined;
    const getDraft = () => selectBookingDraft(store.getState());
    if (Date.now() - getDraft().navigatedAt > DRAFT_TIMEOUT_MS) store.dispatch(draftExpired());

    const storedRoutes = getDraft().routes;
    if (storedRoutes.length > 0)
      navigation.dispatch(CommonActions.navigate('Main', { screen: 'Home' }, { pop: true }));
    for (const { name, params } of storedRoutes) navigation.dispatch(StackActions.push(name, params));

    return navigation.addListener('state', () => {
      const routes = (navigation.getState()?.routes ?? []).flatMap((route) =>
        BOOKING_ROUTE_NAMES.filter((name) => name === route.name).map((name) => ({
          name,
          params: route.params,
        })),
      );
      if (routes.length > 0 || getDraft().routes.length > 0) {
        store.dispatch(bookingRoutesChanged({ routes, navigatedAt: Date.now() }));
      }
    });
  }, [areTabsShown, navigation, store]);
}
