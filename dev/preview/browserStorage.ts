import type { KeyValueStore } from '@/services/keyValueStore';

const CACHE_NAME = 'device-storage';

export function createBrowserKeyValueStore(prefix: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(`${prefix}/${key}`),
    setItem: async (key, value) => localStorage.setItem(`${prefix}/${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${prefix}/${key}`),
  };
}

export async function readStoredBytes(path: string): Promise<Uint8Array | null> {
  const response = await caches.match(path, { cacheName: CACHE_NAME });
  return response ? new Uint8Array(await response.arrayBuffer()) : null;
}

export async function writeStoredBytes(path: string, bytes: Uint8Array): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(path, new Response(bytes.slice()));
}

export async function clearBrowserStorage(): Promise<void> {
  for (const cacheName of await caches.keys()) await caches.delete(cacheName);
  localStorage.clear();
}
