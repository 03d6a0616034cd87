import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

interface PositionMarkerProps {
  color: ColorName;
  /** Draws an arrow that points up; the map rotates it. */
  hasHeading: boolean;
}

export function PositionMarker({ color, hasHeading }: PositionMarkerProps): ReactElement {
  const palette = usePalette();
  return (
    <Svg width={34} height={34} viewBox='0 0 34 34'>
      <Circle
        cx={17}
        cy={17}
        r={hasHeading ? 15 : 10}
        fill={palette[color]}
        stroke={palette.mapMarkerOutline}
        strokeWidth={3}
      />
      {hasHeading && <Path d='M17 8.5 23 23.5 17 20.5 11 23.5Z' fill={palette.onFill} />}
    </Svg>
  );
}
