import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Camera, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import type { Bounds } from '@/domain/geometry/bounds';
import type { MapViewProps } from '@/services/map';
import { usePalette } from '@/theme/usePalette';

import { MapContainer } from './MapContainer';
import { createMapStyle } from './mapStyle';
import { type MapSize, resolveCamera } from './mercator';
import { CircleOverlay, LineOverlay, MarkerOverlay } from './overlays';

/** Shorter than the time between fixes, since the map reports its bounds only when it is at rest. */
const CAMERA_ANIMATION_MS = 500;

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  };
}

function SizedGoogleMap({ size, ...props }: MapViewProps & { size: MapSize }): ReactElement {
  const { isCameraReleased, padding, lines, circles, markers } = props;
  const palette = usePalette();
  const mapRef = useRef<MapView>(null);
  // Android creates the map again, and reports it ready again, when its tab comes back into view.
  const [readyCount, setReadyCount] = useState(0);
  const { center, zoom } = resolveCamera(props, size);
  const { lat: latitude, lon: longitude } = center;
  const { top, bottom } = padding ?? { top: 0, bottom: 0 };
  // iOS would jump to every new value of `initialCamera`.
  const [initialCamera] = useState<Camera>({
    center: { latitude, longitude },
    zoom,
    heading: 0,
    pitch: 0,
  });

  useEffect(() => {
    if (readyCount === 0 || isCameraReleased) return;
    mapRef.current?.animateCamera(
      { center: { latitude, longitude }, zoom },
      { duration: CAMERA_ANIMATION_MS },
    );
  }, [readyCount, isCameraReleased, latitude, longitude, zoom, top, bottom]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={createMapStyle(palette)}
      userInterfaceStyle={palette.scheme}
      loadingBackgroundColor={palette.mapLand}
      initialCamera={initialCamera}
      mapPadding={{ top, bottom, left: 0, right: 0 }}
      paddingAdjustmentBehavior='never'
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsBuildings={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={() => setReadyCount((count) => count + 1)}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && props.onDrag?.()}
      onRegionChangeComplete={(region) => props.onBoundsChange(toBounds(region))}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        props.onLongPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {lines.map((line) => (
        <LineOverlay key={line.key} line={line} />
      ))}
      {circles.map((circle) => (
        <CircleOverlay key={circle.key} circle={circle} />
      ))}
      {markers.map((marker) => (
        <MarkerOverlay key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}

/** Nothing here waits for `onMapLoaded`, which needs tiles, so the overlays also draw offline. */
export function GoogleMapView(props: MapViewProps): ReactElement {
  return (
    <MapContainer
      isInteractive={props.isInteractive}
      renderMap={(size) => <SizedGoogleMap size={size} {...props} />}
    />
  );
}
