import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import type { HeadlineSymbol } from '@/hooks/navigate/useGuidanceHeadline';
import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

const SIZE = 44;

/** On a 24-unit grid, drawn for the right side. `otherWay` is the road that is not taken. */
const ARROWS = {
  continue: { route: 'M12 21V4M6 10l6-6 6 6', otherWay: null },
  bearing: { route: 'M12 3l6.5 17-6.5-4-6.5 4z', otherWay: null },
  turn: { route: 'M6 21v-8a4 4 0 0 1 4-4h10M15 4l5 5-5 5', otherWay: null },
  fork: { route: 'M12 21v-5q0-4 3-7l4.5-4.5M13.5 4h6.5v6.5', otherWay: 'M12 16q0-4-3-7L4.5 4.5' },
  ramp: { route: 'M7 21v-2q0-4 3-7l7.5-6.5M11.5 5H18v6.5', otherWay: 'M7 19V3' },
  turnAround: { route: 'M18 21V9a5 5 0 0 0-10 0v9M3.5 13.5 8 18l4.5-4.5', otherWay: null },
  roundabout: {
    route: 'M12 23v-4.5a6.5 6.5 0 1 0-6.2-8.5M3.8 6.5l1.9 4 4-1.9',
    otherWay: 'M5.8 10a6.5 6.5 0 0 0 6.2 8.5',
  },
  roundaboutExit: {
    route: 'M9.5 19a5 5 0 0 0 3.5-8.5L20 4M14.5 3.5h6v6',
    otherWay: 'M13 10.5A5 5 0 1 0 9.5 19',
  },
};

const ICONS = { ferry: 'boat-outline', arrived: 'checkmark-circle', noPosition: 'locate' } as const;

function getTransform(symbol: HeadlineSymbol): string | undefined {
  if (symbol.kind === 'bearing') return `rotate(${Math.round(symbol.bearingDegrees)} 12 12)`;
  return 'side' in symbol && symbol.side === 'left' ? 'translate(24 0) scale(-1 1)' : undefined;
}

export function GuidanceSymbol({
  symbol,
  color,
}: {
  symbol: HeadlineSymbol;
  color: ColorName;
}): ReactElement {
  const palette = usePalette();
  const { kind } = symbol;
  if (kind === 'searching') return <ActivityIndicator size='large' color={palette[color]} />;
  if (kind === 'ferry' || kind === 'arrived' || kind === 'noPosition')
    return <Icon name={ICONS[kind]} size={SIZE} color={color} />;

  const { route, otherWay } = ARROWS[kind];
  return (
    <Svg width={SIZE} height={SIZE} viewBox='0 0 24 24'>
      <G
        fill='none'
        stroke={palette[color]}
        strokeWidth={2.2}
        strokeLinecap='round'
        strokeLinejoin='round'
        transform={getTransform(symbol)}
      >
        {otherWay !== null && <Path d={otherWay} opacity={0.4} />}
        <Path d={route} />
      </G>
    </Svg>
  );
}
