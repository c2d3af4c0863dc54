import { usePushNavigation } from '@/hooks/notifications/usePushNavigation';

/** It must follow the navigator and the BookingCoordinator, so that a tapped notification opens on top. */
export function NotificationCoordinator(): null {
  usePushNavigation();
  return null;
}
