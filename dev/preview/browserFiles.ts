import type { FilePath } from '@/services/files';

import { createMemoryFiles, type MemoryFiles } from '../fakes/memoryFiles';

/** Files in memory. The documents are copied to the browser's Cache Storage, to survive a reload. */
export async function createBrowserFiles(): Promise<MemoryFiles> {
  const cache = await caches.open('files');
  const objectUrls = new Map<FilePath, string>();

  const files = createMemoryFiles(async (path, bytes) => {
    URL.revokeObjectURL(objectUrls.get(path) ?? '');
    objectUrls.delete(path);
    if (!path.startsWith('documents/')) return;
    if (bytes === null) await cache.delete(`/${path}`);
    else await cache.put(`/${path}`, new Response(bytes.slice()));
  });

  files.getUri = (path) => {
    const url =
      objectUrls.get(path) ??
      URL.createObjectURL(new Blob([files.contents.get(path)?.slice() ?? '']));
    objectUrls.set(path, url);
    return url;
  };

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    const path = new URL(request.url).pathname.slice(1) as FilePath;
    if (response) files.contents.set(path, new Uint8Array(await response.arrayBuffer()));
  }
  return files;
}
