import { createChangePredicate } from './createChangePredicate';
import { positionUpdated, roadPinned, selectReading } from '../slices/positionSlice';
import type { RootState, StartListening } from '../storeTypes';

const PINNED_LINK_KEY = 'position.v1.pinnedLinkId';

function selectPinnedLinkId(state: RootState): string | null {
  const match = selectReading(state)?.match;
  return match?.mode === 'manual' ? match.link.id : null;
}

/** Keeps the override across a restart, unless the app starts far from the pinned link. */
export function addOverrideListeners(startListening: StartListening): void {
  startListening({
    predicate: createChangePredicate(selectPinnedLinkId),
    async effect(_action, { extra, getState }) {
      const { preferences } = extra.services;
      const linkId = selectPinnedLinkId(getState());
      if (linkId === null) await preferences.removeItem(PINNED_LINK_KEY);
      else await preferences.setItem(PINNED_LINK_KEY, linkId);
    },
  });

  startListening({
    actionCreator: positionUpdated,
    async effect({ payload: { fix, roadData } }, { dispatch, extra, unsubscribe }) {
      if (roadData !== 'complete') return;
      unsubscribe();
      const { preferences } = extra.services;
      const linkId = await preferences.getItem(PINNED_LINK_KEY);
      if (linkId === null) return;

      const link = (await extra.storage.nearbyLinks.getLinkIndex(fix)).getLink(linkId);
      if (link === undefined) await preferences.removeItem(PINNED_LINK_KEY);
      else dispatch(roadPinned(link));
    },
  });
}
