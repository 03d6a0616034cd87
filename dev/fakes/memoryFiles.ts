import type { FilePath, FileService } from '@/services/files';

const DEFAULT_FREE_BYTES = 21e9;

export interface MemoryFiles extends FileService {
  contents: Map<FilePath, Uint8Array>;
  /** A write of more bytes than this fails, as on a full disk. */
  freeBytes: number;
}

/** `onChange` receives a file's new content, or null when it is deleted. */
export function createMemoryFiles(
  onChange?: (path: FilePath, bytes: Uint8Array | null) => Promise<void>,
): MemoryFiles {
  const contents = new Map<FilePath, Uint8Array>();
  const files: MemoryFiles = {
    contents,
    freeBytes: DEFAULT_FREE_BYTES,
    getUri: (path) => `memory:///${path}`,
    async readBytes(path) {
      const bytes = contents.get(path);
      if (bytes === undefined) throw new Error(`ENOENT: ${path} does not exist`);
      return bytes;
    },
    async writeBytes(path, bytes) {
      if (bytes.length > files.freeBytes) throw new Error(`ENOSPC: no space left for ${path}`);
      contents.set(path, bytes);
      await onChange?.(path, bytes);
    },
    async appendBytes(path, bytes) {
      const start = await files.readBytes(path);
      const combined = new Uint8Array(start.length + bytes.length);
      combined.set(start);
      combined.set(bytes, start.length);
      await files.writeBytes(path, combined);
    },
    async deleteFile(path) {
      if (contents.delete(path)) await onChange?.(path, null);
    },
    async deleteDirectory(directory) {
      const paths = [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
      await Promise.all(paths.map(files.deleteFile));
    },
    getFreeBytes: () => files.freeBytes,
  };
  return files;
}
