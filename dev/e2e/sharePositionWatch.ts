import type { Position } from '@/domain/geo/point';
import type { LocationService } from '@/services/device/location';
import type { Observer, Unsubscribe } from '@/services/subscription';

/** Serves every observer from one watch, since Chromium gives a second watch nothing until the position changes. */
export function sharePositionWatch(location: LocationService): LocationService {
  const observers = new Set<Observer<Position>>();
  let lastPosition: Position | null = null;
  let stopWatch: Unsubscribe | null = null;

  return {
    ...location,
    watchPosition(observer) {
      observers.add(observer);
      if (lastPosition) observer.next(lastPosition);
      stopWatch ??= location.watchPosition({
        next(position) {
          lastPosition = position;
          observers.forEach(({ next }) => next(position));
        },
        error: (cause) => observers.forEach(({ error }) => error(cause)),
      });
      return () => {
        observers.delete(observer);
        if (observers.size > 0) return;
        stopWatch?.();
        stopWatch = null;
        lastPosition = null;
      };
    },
  };
}
