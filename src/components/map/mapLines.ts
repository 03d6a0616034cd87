import type { Polyline } from '@/domain/geometry/polyline';
import type { MapLine } from '@/services/map';
import type { ColorName, Palette } from '@/theme/palettes';

interface Stroke extends Pick<MapLine, 'width' | 'zIndex' | 'isDashed'> {
  color: ColorName;
}

/** Each style is a casing, if any, and then the line on top of it. */
const LINE_STYLES = {
  path: [{ color: 'mapPath', width: 1.5, zIndex: 1 }],
  road: [
    { color: 'mapRoadCasing', width: 6, zIndex: 2 },
    { color: 'mapRoad', width: 4, zIndex: 3 },
  ],
  mainRoad: [
    { color: 'mapMainRoadCasing', width: 8, zIndex: 2 },
    { color: 'mapMainRoad', width: 6, zIndex: 4 },
  ],
  highlight: [
    { color: 'mapLineCasing', width: 9, zIndex: 5 },
    { color: 'primary', width: 5, zIndex: 6 },
  ],
  override: [
    { color: 'mapOverrideCasing', width: 9, zIndex: 5 },
    { color: 'mapOverride', width: 6, zIndex: 6 },
  ],
  inactive: [{ color: 'textSecondary', width: 5, zIndex: 5 }],
  offRoad: [{ color: 'primary', width: 3, zIndex: 6, isDashed: true }],
} satisfies Record<string, Stroke[]>;

export interface StyledLine {
  id: string;
  polyline: Polyline;
  style: keyof typeof LINE_STYLES;
}

export function getMapLines(lines: StyledLine[], palette: Palette): MapLine[] {
  return lines.flatMap(({ id, polyline, style }) =>
    LINE_STYLES[style].map((stroke) => ({
      ...stroke,
      key: `${id}/${stroke.color}`,
      polyline,
      color: palette[stroke.color],
    })),
  );
}
