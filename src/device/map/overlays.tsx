import { type ReactElement, useEffect, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Circle, type LatLng, Marker, Polyline } from 'react-native-maps';

import type { GeoPoint } from '@/domain/geometry/point';
import { getLengthMeters } from '@/domain/geometry/polyline';
import type { MapCircle, MapLine, MapMarker } from '@/services/map';

const ABOVE_LINES_Z_INDEX = 100;
const MARKER_ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
const MARKER_TRACKING_DURATION_MS = 1000;
const MIN_DASH_METERS = 4;
const MAX_DASH_COUNT = 100;

function toLatLng({ lat, lon }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lon };
}

/** Android measures the pattern in physical pixels, and iOS in metres on the ground. */
function getDashPattern(polyline: MapLine['polyline'], width: number): number[] {
  if (Platform.OS === 'android') {
    const widthPixels = PixelRatio.getPixelSizeForLayoutSize(width);
    return [widthPixels, widthPixels];
  }
  const dashMeters = Math.max(MIN_DASH_METERS, getLengthMeters(polyline) / (2 * MAX_DASH_COUNT));
  return [dashMeters, dashMeters];
}

/** A line whose `polyline` is the same array as before causes no native update. */
export function LineOverlay({ line }: { line: MapLine }): ReactElement {
  const { polyline, color, width, zIndex, isDashed } = line;
  return (
    <Polyline
      coordinates={polyline.map(([latitude, longitude]) => ({ latitude, longitude }))}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
      lineDashPattern={isDashed ? getDashPattern(polyline, width) : undefined}
    />
  );
}

export function CircleOverlay({ circle }: { circle: MapCircle }): ReactElement {
  return (
    <Circle
      center={toLatLng(circle.center)}
      radius={circle.radiusMeters}
      fillColor={circle.color}
      strokeColor={circle.color}
      zIndex={ABOVE_LINES_Z_INDEX}
    />
  );
}

export function MarkerOverlay({ marker }: { marker: MapMarker }): ReactElement {
  // The map copies a tracked view to a bitmap on every frame, so tracking ends once it is drawn.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTracking(false), MARKER_TRACKING_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(marker.point)}
      anchor={MARKER_ANCHORS[marker.anchor]}
      rotation={marker.rotationDegrees}
      tracksViewChanges={isTracking}
      tappable={false}
    >
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}
