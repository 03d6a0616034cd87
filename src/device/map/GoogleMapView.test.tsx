import { fireEvent, render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '@/theme/ThemeProvider';

import { GoogleMapView } from './GoogleMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
}));

function createMap({ lat = 60, ...props }) {
  return (
    <ThemeProvider scheme='light'>
      <GoogleMapView
        camera={{ kind: 'center', center: { lat, lon: 11 }, zoom: 16 }}
        lines={[]}
        circles={[]}
        markers={[]}
        isInteractive
        {...props}
      />
    </ThemeProvider>
  );
}

function emitMapEvent(name, ...eventArguments) {
  fireEvent(screen.UNSAFE_getByType('MapView'), name, ...eventArguments);
}

function renderReadyMap(props = {}) {
  const animateCamera = jest.fn();
  render(createMap(props), { createNodeMock: () => ({ animateCamera }) });
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 300 } },
  });
  emitMapEvent('mapReady');
  animateCamera.mockClear();
  return { animateCamera };
}

test('follows a camera that moves', () => {
  const { animateCamera } = renderReadyMap();
  screen.rerender(createMap({ lat: 60.5 }));
  expect(animateCamera.mock.calls).toEqual([
    [{ center: { latitude: 60.5, longitude: 11 }, zoom: 16 }, { duration: 500 }],
  ]);
});

test('sends no command for a new camera with the same values', () => {
  const { animateCamera } = renderReadyMap();
  screen.rerender(createMap({ lat: 60 }));
  expect(animateCamera).not.toHaveBeenCalled();
});

test('ignores the camera while it is released', () => {
  const { animateCamera } = renderReadyMap();
  screen.rerender(createMap({ lat: 60.5, isCameraReleased: true }));
  expect(animateCamera).not.toHaveBeenCalled();
});

test('returns to an unchanged camera when the release ends', () => {
  const { animateCamera } = renderReadyMap({ isCameraReleased: true });
  screen.rerender(createMap({ isCameraReleased: false }));
  expect(animateCamera).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 1],
  [false, 0],
])('a movement with isGesture %s reports %d drags', (isGesture, expectedCount) => {
  const onDrag = jest.fn();
  renderReadyMap({ onDrag });
  emitMapEvent('regionChangeStart', {}, { isGesture });
  expect(onDrag).toHaveBeenCalledTimes(expectedCount);
});

test('reports the visible region as bounds', () => {
  const onBoundsChange = jest.fn();
  renderReadyMap({ onBoundsChange });
  emitMapEvent('regionChangeComplete', {
    latitude: 60,
    longitude: 11,
    latitudeDelta: 1,
    longitudeDelta: 2,
  });
  expect(onBoundsChange).toHaveBeenCalledWith({ south: 59.5, west: 10, north: 60.5, east: 12 });
});
