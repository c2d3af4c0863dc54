import { useEffect, useState } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';
import { useServices } from '@/hooks/useServices';
import type { PushPermission } from '@/services/device/push';

export function usePushPermission(): { isGranted: boolean; requestPermission: () => void } {
  const { push, system } = useServices();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<PushPermission>('granted');

  useEffect(() => {
    if (isForeground) void push.getPermission().then(setPermission);
  }, [isForeground, push]);

  return {
    isGranted: permission === 'granted',
    requestPermission: () =>
      void (permission === 'blocked' ? system.openSettings() : push.register().then(setPermission)),
  };
}
