import type { Bounds } from '@/domain/geometry/bounds';
import type { RoadLink } from '@/domain/road/roadLink';
import type { Unsubscribe } from '@/services/subscription';

import { reportUnexpectedError } from './reportUnexpectedError';
import type { AppThunk } from '../storeTypes';

/** Calls `onLinks` with the stored links in `bounds`, and again after each change to them. */
export function watchLinksInBounds(
  bounds: Bounds,
  onLinks: (links: RoadLink[]) => void,
): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { storage }) => {
    let isWatching = true;
    let reportedJson: string | null = null;

    // Most writes concern other areas, and new arrays would make a map redraw each of its lines.
    function reportIfChanged(links: RoadLink[]): void {
      const json = JSON.stringify(links);
      if (isWatching && json !== reportedJson) onLinks(links);
      reportedJson = json;
    }

    function loadLinks(): void {
      storage.roads
        .getLinksInBounds(bounds)
        .then(reportIfChanged, (error) => dispatch(reportUnexpectedError(error)));
    }

    loadLinks();
    const unsubscribe = storage.roads.subscribe(loadLinks);
    return () => {
      isWatching = false;
      unsubscribe();
    };
  };
}
