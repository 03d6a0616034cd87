import { useEffect, useState } from 'react';

import { containsBounds, getDiagonalMeters, scaleBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/point';
import type { RoadLink } from '@/domain/road/roadLink';
import { watchLinksInBounds } from '@/store/thunks/watchLinksInBounds';

import { useAppDispatch } from '../common/useAppStore';

/** A larger view of a city holds more lines than a native map draws smoothly. */
const MAX_VIEW_DIAGONAL_METERS = 5000;

/** Loading more than the view lets it follow a drive for a while without another query. */
const LOADED_AREA_SCALE = 1.5;

interface VisibleLinks {
  links: RoadLink[];
  handleBoundsChange(visibleBounds: Bounds): void;
}

/** The stored links in and around a map's visible area. */
export function useVisibleLinks(): VisibleLinks {
  const dispatch = useAppDispatch();
  const [loadedBounds, setLoadedBounds] = useState<Bounds | null>(null);
  const [links, setLinks] = useState<RoadLink[]>([]);

  useEffect(() => {
    if (loadedBounds !== null) return dispatch(watchLinksInBounds(loadedBounds, setLinks));
  }, [dispatch, loadedBounds]);

  function handleBoundsChange(visibleBounds: Bounds): void {
    if (getDiagonalMeters(visibleBounds) > MAX_VIEW_DIAGONAL_METERS) {
      setLoadedBounds(null);
    } else if (loadedBounds === null || !containsBounds(loadedBounds, visibleBounds)) {
      setLoadedBounds(scaleBounds(visibleBounds, LOADED_AREA_SCALE));
    }
  }

  return { links: loadedBounds === null ? [] : links, handleBoundsChange };
}
