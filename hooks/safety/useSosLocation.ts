import { useEffect, useState } from 'react';

import type { LocationFault } from '@/domain/driver/availability';
import { correctCaptureTimes } from '@/domain/driver/positionSampling';
import { pickLatestPosition, type AlertPosition } from '@/domain/safety/sosAlert';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { findLocationFault, requestLocationAccess } from '@/store/driver/availability';
import { selectClockOffsetMs } from '@/store/slices/deviceSlice';

interface SosLocation {
  position: AlertPosition | null;
  hasLocationFault: boolean;
  enableLocation: () => Promise<void>;
}

/** Gets a position while the SOS screen is open, so that an alert never waits for one or for a prompt. */
export function useSosLocation(): SosLocation {
  const services = useServices();
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [position, setPosition] = useState<AlertPosition | null>(null);
  const [fault, setFault] = useState<LocationFault | null>();

  useEffect(() => {
    if (!isForeground) return;
    void services.location
      .getPermission()
      .then((permission) => findLocationFault(services, permission, 'sos'))
      .then(setFault);
  }, [isForeground, services]);

  useEffect(() => {
    if (fault !== null) return undefined;
    return services.location.watchPosition({
      next: (nextPosition) =>
        setPosition(pickLatestPosition(...correctCaptureTimes([nextPosition], Date.now(), clockOffsetMs))),
      error: () => setFault('locationOff'),
    });
  }, [clockOffsetMs, fault, services]);

  return {
    position,
    hasLocationFault: Boolean(fault),
    async enableLocation() {
      if (await dispatch(requestLocationAccess('sos'))) setFault(null);
      else await services.system.openSettings();
    },
  };
}
