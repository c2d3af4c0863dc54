import { act, render } from '@testing-library/react-native';
import { memo } from 'react';

import { useMarkerTransition } from '@/services/device/map/useMarkerTransition';

const DURATION_MS = 4000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('starts each transition of a memoised marker from its current pose', () => {
  const recordLat = jest.fn();
  const Marker = memo(function Marker({ lat }: { lat: number }) {
    recordLat(useMarkerTransition({ lat, lng: 77, heading: 0 }, DURATION_MS).lat);
    return null;
  });
  const { rerender } = render(<Marker lat={10} />);
  rerender(<Marker lat={12} />);
  act(() => jest.advanceTimersByTime(DURATION_MS));
  rerender(<Marker lat={14} />);
  act(() => jest.advanceTimersByTime(DURATION_MS / 2));
  expect(recordLat).toHaveBeenLastCalledWith(13);
});
