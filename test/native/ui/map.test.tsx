import { act, fireEvent, screen } from '@testing-library/react-native';
import NativeMapView, { Marker } from 'react-native-maps';

import { MapView, VehicleMarker } from '@/components/ui/map';
import { MapScreen } from '@/components/ui/MapScreen';
import { Sheet } from '@/components/ui/Sheet';
import { renderUi } from '@/test/support/native/renderUi';

jest.useFakeTimers();

const PICKUP = { lat: 12.97, lng: 77.6 };
const DROP = { lat: 12.93, lng: 77.62 };

const fitToCoordinates = jest.spyOn(NativeMapView.prototype, 'fitToCoordinates').mockImplementation();
const setCamera = jest.spyOn(NativeMapView.prototype, 'setCamera').mockImplementation();
const animateCamera = jest.spyOn(NativeMapView.prototype, 'animateCamera').mockImplementation();
beforeEach(() => jest.clearAllMocks());

function emitMapEvent(name: string, nativeEvent = {}) {
  fireEvent(screen.getByLabelText('Map'), name, { nativeEvent });
}

function loadMap() {
  emitMapEvent('layout', { layout: { width: 390, height: 844 } });
  emitMapEvent('mapReady');
}

function moveMap(isGesture: boolean) {
  const region = { latitude: 13, longitude: 77.5 };
  emitMapEvent('regionChangeStart', { region, isGesture });
  emitMapEvent('regionChangeComplete', { region, isGesture });
}

describe('MapView on react-native-maps', () => {
  it('fits the points once the map is ready, and again when the sheet changes height', () => {
    renderUi(<MapScreen map={<MapView camera={{ fitPoints: [PICKUP, DROP] }} />} />);
    expect(fitToCoordinates).not.toHaveBeenCalled();

    loadMap();
    const expectedCorners = [
      { latitude: 12.93, longitude: 77.6 },
      { latitude: 12.97, longitude: 77.62 },
    ];
    expect(fitToCoordinates.mock.calls).toEqual([
      [expectedCorners, expect.objectContaining({ animated: false })],
    ]);

    fireEvent(screen.UNSAFE_getByType(Sheet), 'layout', { nativeEvent: { layout: { height: 300 } } });
    expect(screen.UNSAFE_getByType(NativeMapView).props.mapPadding.bottom).toBe(300);
    expect(fitToCoordinates).toHaveBeenCalledTimes(2);
  });

  it('does not move for a camera with an equal value', () => {
    renderUi(<MapView camera={{ center: PICKUP }} />);
    loadMap();
    screen.rerender(<MapView camera={{ center: { ...PICKUP } }} />);

    expect(setCamera).toHaveBeenCalledTimes(1);
    expect(animateCamera).not.toHaveBeenCalled();
  });

  it('defers a camera change until 10 s after a gesture', () => {
    renderUi(<MapView camera={{ center: PICKUP }} />);
    loadMap();
    moveMap(true);
    screen.rerender(<MapView camera={{ fitPoints: [PICKUP, DROP] }} />);

    act(() => jest.advanceTimersByTime(9000));
    expect(fitToCoordinates).not.toHaveBeenCalled();
    act(() => jest.advanceTimersByTime(1000));
    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it('reports the centre after a gesture and after recentring, but not after its own moves', () => {
    const onCenterChange = jest.fn();
    renderUi(<MapView camera={{ center: PICKUP }} centerPin="pickup" onCenterChange={onCenterChange} />);
    loadMap();
    moveMap(false);
    moveMap(true);
    fireEvent.press(screen.getByRole('button', { name: 'Recentre map' }));

    expect(onCenterChange.mock.calls).toEqual([[{ lat: 13, lng: 77.5 }], [PICKUP]]);
  });

  it('interpolates a vehicle to its new position and turns it through the shorter arc', () => {
    const createMap = (point: typeof PICKUP, heading: number) => (
      <MapView camera={{ center: PICKUP }}>
        <VehicleMarker vehicleType="auto" point={point} heading={heading} />
      </MapView>
    );
    const getMarkerProps = () => screen.UNSAFE_getByType(Marker).props;
    renderUi(createMap(PICKUP, 350));
    loadMap();
    screen.rerender(createMap(DROP, 10));

    act(() => jest.advanceTimersByTime(360));
    expect(getMarkerProps().coordinate.latitude).toBeCloseTo(12.966, 3);
    expect(Math.abs(getMarkerProps().rotation)).toBeLessThan(1);

    act(() => jest.advanceTimersByTime(4000));
    expect(getMarkerProps()).toMatchObject({
      coordinate: { latitude: 12.93, longitude: 77.62 },
      rotation: 10,
      tracksViewChanges: false,
    });
  });
});
