import type { Polyline } from '@/domain/geometry/polyline';
import { isNumberedPerMunicipality } from '@/domain/reference/roadReference';
import { joinLinks } from '@/domain/road/joinLinks';
import type { RoadLink } from '@/domain/road/roadLink';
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

const NETWORK_STYLES = ['path', 'road', 'mainRoad'] as const;

function getNetworkStyle(link: RoadLink): (typeof NETWORK_STYLES)[number] {
  if (link.roadType === 'footCycle' || link.roadType === 'ferry') return 'path';
  return link.roadCategory === null || isNumberedPerMunicipality(link.roadCategory)
    ? 'road'
    : 'mainRoad';
}

export function getNetworkLines(links: RoadLink[]): StyledLine[] {
  return NETWORK_STYLES.flatMap((style) =>
    joinLinks(links.filter((link) => getNetworkStyle(link) === style)).map((line) => ({
      ...line,
      style,
    })),
  );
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
