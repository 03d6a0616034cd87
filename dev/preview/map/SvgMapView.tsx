import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import type { MapViewProps } from '@/services/map';
import { usePalette } from '@/theme/usePalette';

import { MapGestures } from './MapGestures';
import { MapOverlays } from './MapOverlays';
import {
  getCameraViewport,
  getVisibleBounds,
  type Size,
  unprojectPixel,
  type Viewport,
  zoomViewport,
} from './viewport';

function MapContent({ size, ...props }: MapViewProps & { size: Size }): ReactElement {
  const cameraViewport = getCameraViewport(props.camera, size, props.padding);
  const [viewport, setViewport] = useState(cameraViewport);

  const cameraKey = props.isCameraReleased ? null : JSON.stringify(cameraViewport);
  const [appliedCameraKey, setAppliedCameraKey] = useState(cameraKey);
  if (cameraKey !== appliedCameraKey) {
    setAppliedCameraKey(cameraKey);
    if (cameraKey !== null) setViewport(cameraViewport);
  }

  const reportBounds = useEffectEvent(props.onBoundsChange);
  useEffect(() => {
    reportBounds(getVisibleBounds(viewport, size));
  }, [viewport, size]);

  function moveViewport(getNextViewport: (current: Viewport) => Viewport): void {
    setViewport(getNextViewport);
    props.onDrag?.();
  }

  return (
    <>
      <MapOverlays
        lines={props.lines}
        circles={props.circles}
        markers={props.markers}
        viewport={viewport}
      />
      {props.isInteractive && (
        <MapGestures
          onPan={({ x, y }) =>
            moveViewport((current) => ({
              ...current,
              left: current.left - x,
              top: current.top - y,
            }))
          }
          onZoom={(factor, anchor) =>
            moveViewport((current) => zoomViewport(current, factor, anchor))
          }
          onLongPress={(pixel) => props.onLongPress?.(unprojectPixel(viewport, pixel))}
        />
      )}
    </>
  );
}

/** Draws what the phone's map shows when its tiles are unavailable: the overlays on plain ground. */
export function SvgMapView(props: MapViewProps): ReactElement {
  const palette = usePalette();
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers has no size.
    if (layout.width > 0) setSize(layout);
  }

  return (
    <View
      testID='map'
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.mapLand, overflow: 'hidden' }]}
    >
      {size && <MapContent size={size} {...props} />}
    </View>
  );
}
