import { z } from 'zod';

import type { NavigationTarget } from '@/domain/routing/target';
import type { KeyValueStore } from '@/services/keyValueStore';

import { readStoredValue } from './storedValue';

const TARGET_KEY = 'navigation.v1.target';

const targetSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  name: z.string().nullable(),
  referenceText: z.string().nullable(),
  linkId: z.string().nullable(),
});

export function loadTarget(preferences: KeyValueStore): Promise<NavigationTarget | null> {
  return readStoredValue(preferences, TARGET_KEY, targetSchema);
}

export function saveTarget(
  preferences: KeyValueStore,
  target: NavigationTarget | null,
): Promise<void> {
  return target === null
    ? preferences.removeItem(TARGET_KEY)
    : preferences.setItem(TARGET_KEY, JSON.stringify(targetSchema.parse(target)));
}
