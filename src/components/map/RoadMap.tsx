import type { ReactElement } from 'react';

import type { GeoPoint } from '@/domain/geometry/point';
import type { MapPosition } from '@/hooks/map/useMapPosition';
import { useNetworkLines } from '@/hooks/map/useNetworkLines';
import type { MapCircle, MapMarker, MapViewProps } from '@/services/map';
import { useServices } from '@/services/ServicesContext';
import type { Palette } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

import { getMapLines, type StyledLine } from './mapLines';
import { PinMarker } from './PinMarker';
import { PositionMarker } from './PositionMarker';

interface RoadMapProps extends Omit<
  MapViewProps,
  'lines' | 'circles' | 'markers' | 'onBoundsChange'
> {
  lines?: StyledLine[];
  position?: MapPosition | null;
  /** A target or saved point. */
  pin?: GeoPoint | null;
}

function getPositionMarker(
  { point, headingDegrees, isMeasured }: MapPosition,
  palette: Palette,
): MapMarker {
  const color = isMeasured ? 'primary' : 'textSecondary';
  const hasHeading = headingDegrees !== null;
  return {
    key: `position/${palette[color]}/${hasHeading}`,
    point,
    anchor: 'center',
    rotationDegrees: headingDegrees ?? 0,
    content: <PositionMarker color={color} hasHeading={hasHeading} />,
  };
}

/**
 * The map with the stored roads drawn on top of its tiles, so that it stays useful without them.
 * It fills its parent.
 */
export function RoadMap({ lines = [], position, pin, ...viewProps }: RoadMapProps): ReactElement {
  const { MapView } = useServices();
  const palette = usePalette();
  const { networkLines, handleBoundsChange } = useNetworkLines();

  const markers: MapMarker[] = [];
  if (pin)
    markers.push({
      key: `pin/${palette.scheme}`,
      point: pin,
      anchor: 'bottom',
      content: <PinMarker />,
    });
  if (position) markers.push(getPositionMarker(position, palette));

  const circles: MapCircle[] = position?.accuracyMeters
    ? [
        {
          key: 'accuracy',
          center: position.point,
          radiusMeters: position.accuracyMeters,
          color: palette.mapAccuracy,
        },
      ]
    : [];

  return (
    <MapView
      lines={getMapLines([...networkLines, ...lines], palette)}
      circles={circles}
      markers={markers}
      onBoundsChange={handleBoundsChange}
      {...viewProps}
    />
  );
}
