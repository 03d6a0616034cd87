import { useEffect, useState } from 'react';

import {
  type Bounds,
  containsBounds,
  getDiagonalMeters,
  scaleBounds,
} from '@/domain/geometry/bounds';
import type { Polyline } from '@/domain/geometry/polyline';
import { isNumberedPerMunicipality } from '@/domain/reference/roadReference';
import { joinLinks } from '@/domain/road/joinLinks';
import type { RoadLink } from '@/domain/road/roadLink';
import { watchLinksInBounds } from '@/store/thunks/watchLinksInBounds';

import { useAppDispatch } from '../common/useAppStore';

/** A larger view of a city holds more lines than a native map draws smoothly. */
const MAX_VIEW_DIAGONAL_METERS = 5000;

/** Loading more than the view lets it follow a drive for a while without another query. */
const LOADED_AREA_SCALE = 1.5;

const NETWORK_STYLES = ['path', 'road', 'mainRoad'] as const;

interface NetworkLine {
  id: string;
  polyline: Polyline;
  style: (typeof NETWORK_STYLES)[number];
}

interface NetworkLines {
  networkLines: NetworkLine[];
  handleBoundsChange(visibleBounds: Bounds): void;
}

function getNetworkStyle(link: RoadLink): NetworkLine['style'] {
  if (link.roadType === 'footCycle' || link.roadType === 'ferry') return 'path';
  return link.roadCategory === null || isNumberedPerMunicipality(link.roadCategory)
    ? 'road'
    : 'mainRoad';
}

function getNetworkLines(links: RoadLink[]): NetworkLine[] {
  return NETWORK_STYLES.flatMap((style) =>
    joinLinks(links.filter((link) => getNetworkStyle(link) === style)).map((line) => ({
      ...line,
      style,
    })),
  );
}

/** The stored roads in and around a map's visible area, joined into lines once per query. */
export function useNetworkLines(): NetworkLines {
  const dispatch = useAppDispatch();
  const [loadedBounds, setLoadedBounds] = useState<Bounds | null>(null);
  const [lines, setLines] = useState<NetworkLine[]>([]);

  useEffect(() => {
    if (loadedBounds === null) return;
    return dispatch(watchLinksInBounds(loadedBounds, (links) => setLines(getNetworkLines(links))));
  }, [dispatch, loadedBounds]);

  function handleBoundsChange(visibleBounds: Bounds): void {
    if (getDiagonalMeters(visibleBounds) > MAX_VIEW_DIAGONAL_METERS) {
      setLoadedBounds(null);
    } else if (loadedBounds === null || !containsBounds(loadedBounds, visibleBounds)) {
      setLoadedBounds(scaleBounds(visibleBounds, LOADED_AREA_SCALE));
    }
  }

  return { networkLines: loadedBounds === null ? [] : lines, handleBoundsChange };
}
