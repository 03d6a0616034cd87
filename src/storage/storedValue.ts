import type { ZodType } from 'zod';

import type { KeyValueStore } from '@/services/keyValueStore';

/** The JSON value under `key`, or null if it is absent or does not match `schema`. */
export async function readStoredValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const text = await store.getItem(key);
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    // The error is not logged, because it can quote the token.
    console.warn(`Ignoring the invalid stored value of ${key}`);
    return null;
  }
}
