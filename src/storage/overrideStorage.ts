import type { KeyValueStore } from '@/services/keyValueStore';

const PINNED_LINK_KEY = 'position.v1.pinnedLinkId';

export function loadPinnedLinkId(preferences: KeyValueStore): Promise<string | null> {
  return preferences.getItem(PINNED_LINK_KEY);
}

export function savePinnedLinkId(preferences: KeyValueStore, linkId: string | null): Promise<void> {
  return linkId === null
    ? preferences.removeItem(PINNED_LINK_KEY)
    : preferences.setItem(PINNED_LINK_KEY, linkId);
}
