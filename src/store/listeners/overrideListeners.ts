import { loadPinnedLinkId, savePinnedLinkId } from '@/storage/overrideStorage';

import { createChangePredicate } from './createChangePredicate';
import { positionUpdated, roadPinned, selectReading } from '../slices/positionSlice';
import type { RootState, StartListening } from '../storeTypes';

function selectPinnedLinkId(state: RootState): string | null {
  const match = selectReading(state)?.match;
  return match?.mode === 'manual' ? match.link.id : null;
}

/** Keeps the override across a restart, unless the app starts far from the pinned link. */
export function addOverrideListeners(startListening: StartListening): void {
  startListening({
    predicate: createChangePredicate(selectPinnedLinkId),
    effect: (_action, { extra, getState }) =>
      savePinnedLinkId(extra.services.preferences, selectPinnedLinkId(getState())),
  });

  startListening({
    actionCreator: positionUpdated,
    async effect({ payload: { fix, roadData } }, { dispatch, extra, unsubscribe }) {
      if (roadData !== 'complete') return;
      unsubscribe();
      const { preferences } = extra.services;
      const linkId = await loadPinnedLinkId(preferences);
      if (linkId === null) return;

      const link = (await extra.storage.nearbyLinks.getLinkIndex(fix)).getLink(linkId);
      if (link === undefined) await savePinnedLinkId(preferences, null);
      else dispatch(roadPinned(link));
    },
  });
}
