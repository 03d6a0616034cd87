import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/usePalette';

import type { MapSize } from './mercator';

interface MapContainerProps {
  isInteractive?: boolean;
  renderMap(size: MapSize): ReactElement;
}

/** Fills its parent, and renders the map once the size is known, which the camera depends on. */
export function MapContainer({ isInteractive, renderMap }: MapContainerProps): ReactElement {
  const { mapLand: backgroundColor } = usePalette();
  const [size, setSize] = useState<MapSize | null>(null);
  const pointerEvents = isInteractive ? 'auto' : 'none';

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can have no size.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View
      testID='map'
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, { backgroundColor, pointerEvents, overflow: 'hidden' }]}
    >
      {size && renderMap(size)}
    </View>
  );
}
