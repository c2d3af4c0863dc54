import { useTranslation } from 'react-i18next';

import { useIsConnected } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasNetwork } from '@/store/slices/sessionSlice';

/** Returns undefined while the app is connected. */
export function useOfflineMessage(): string | undefined {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const hasNetwork = useAppSelector(selectHasNetwork);
  if (isConnected) return undefined;
  return t(hasNetwork ? 'connection.serverUnreachable' : 'connection.noNetwork');
}
