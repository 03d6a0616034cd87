import { z } from 'zod';

import { COORDINATE_FORMATS } from '@/domain/geometry/formatCoordinates';
import { UNIT_SYSTEMS } from '@/domain/text/units';
import { LANGUAGES } from '@/i18n/language';
import type { KeyValueStore } from '@/services/keyValueStore';

import { readStoredValue } from './storedValue';

const KEY_PREFIX = 'settings.v1.';

export const MIN_LOOK_AHEAD_KILOMETERS = 2;
export const MAX_LOOK_AHEAD_KILOMETERS = 20;
export const THEME_MODES = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  coordinateFormat: z.enum(COORDINATE_FORMATS),
  unitSystem: z.enum(UNIT_SYSTEMS),
  lookAheadKilometers: z.int().min(MIN_LOOK_AHEAD_KILOMETERS).max(MAX_LOOK_AHEAD_KILOMETERS),
  isScreenOffLookAheadEnabled: z.boolean(),
  isKeepAwakeEnabled: z.boolean(),
  themeMode: z.enum(THEME_MODES),
  language: z.enum(LANGUAGES),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Only the settings that the user has changed are stored; the others follow their defaults. */
export async function loadSettings(preferences: KeyValueStore): Promise<Partial<Settings>> {
  const entries = await Promise.all(
    Object.entries(settingsSchema.shape).map(async ([name, schema]) => [
      name,
      await readStoredValue<unknown>(preferences, KEY_PREFIX + name, schema),
    ]),
  );
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

export async function saveSettings(
  preferences: KeyValueStore,
  changes: Partial<Settings>,
): Promise<void> {
  await Promise.all(
    Object.entries(changes).map(([name, value]) =>
      preferences.setItem(KEY_PREFIX + name, JSON.stringify(value)),
    ),
  );
}
