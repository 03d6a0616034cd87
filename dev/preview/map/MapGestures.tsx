import type { ReactElement, WheelEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { MapPoint } from '@/device/map/mercator';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

interface MapGesturesProps {
  onPan(change: MapPoint): void;
  onZoom(factor: number, anchor: MapPoint): void;
  onLongPress(pixel: MapPoint): void;
}

export function MapGestures({ onPan, onZoom, onLongPress }: MapGesturesProps): ReactElement {
  const gesture = Gesture.Race(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange((event) => onZoom(event.scaleChange, { x: event.focalX, y: event.focalY })),
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onChange((event) => onPan({ x: event.changeX, y: event.changeY })),
    Gesture.LongPress().runOnJS(true).onStart(onLongPress),
  );

  function handleWheel({ nativeEvent: { deltaY, offsetX, offsetY } }: WheelEvent): void {
    onZoom(2 ** (-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL), { x: offsetX, y: offsetY });
  }

  return (
    <div onWheel={handleWheel}>
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </div>
  );
}
