import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '@/theme/usePalette';

export function PinMarker(): ReactElement {
  const palette = usePalette();
  return (
    <Svg width={30} height={42} viewBox='0 0 30 42'>
      <Path
        d='M15 40.5C9 30 2 23.5 2 15a13 13 0 0 1 26 0c0 8.5-7 15-13 25.5Z'
        fill={palette.danger}
        stroke={palette.mapMarkerOutline}
        strokeWidth={2}
        strokeLinejoin='round'
      />
      <Circle cx={15} cy={15} r={5} fill={palette.onFill} />
    </Svg>
  );
}
