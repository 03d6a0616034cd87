import type { ComponentProps, ReactElement } from 'react';

import type { StyledLine } from '@/components/map/mapLines';
import { RoadMap } from '@/components/map/RoadMap';
import { useVisibleSelector } from '@/hooks/common/useVisibleSelector';
import { useMapPosition } from '@/hooks/map/useMapPosition';
import { selectPosition, selectRoadPolyline } from '@/store/slices/positionSlice';
import type { RootState } from '@/store/storeTypes';

/** About 0.8 m per point in southern Norway, which separates two carriageways. */
const ZOOM = 16.5;

function selectLineStyle(state: RootState): StyledLine['style'] {
  const position = selectPosition(state);
  if (position.status !== 'matched') return 'inactive';
  return position.match.mode === 'manual' ? 'override' : 'highlight';
}

type PositionMapProps = Pick<
  ComponentProps<typeof RoadMap>,
  'isInteractive' | 'isCameraReleased' | 'padding' | 'onDrag'
>;

/** A map that follows the user and highlights the matched road. Empty before the first fix. */
export function PositionMap(mapProps: PositionMapProps): ReactElement | null {
  const position = useMapPosition();
  const polyline = useVisibleSelector(selectRoadPolyline);
  const style = useVisibleSelector(selectLineStyle);
  if (position === null) return null;
  return (
    <RoadMap
      camera={{ kind: 'center', center: position.point, zoom: ZOOM }}
      lines={polyline === null ? [] : [{ id: 'match', polyline, style }]}
      position={position}
      {...mapProps}
    />
  );
}
