import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FilePath, FileService } from '@/services/files';

function getUri(path: FilePath): string {
  const [root, ...segments] = path.split('/');
  return Paths.join(root === 'cache' ? Paths.cache : Paths.document, ...segments);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Through a handle, because on a full disk `File.write` with `append` raises an NSException. */
function appendToFile(file: File, bytes: Uint8Array): void {
  if (bytes.length === 0) return;
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

/** The file at `path`, after its directory has been created. */
export function prepareFile(path: FilePath): File {
  const file = new File(getUri(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const deviceFiles: FileService = {
  getUri,
  readBytes: async (path) => new File(getUri(path)).bytes(),
  async writeBytes(path, bytes) {
    const file = prepareFile(path);
    file.create({ overwrite: true });
    appendToFile(file, bytes);
  },
  async appendBytes(path, bytes) {
    appendToFile(new File(getUri(path)), bytes);
    // Writing is synchronous, so a series of appends would otherwise block rendering and input.
    await new Promise((resolve) => setTimeout(resolve, 0));
  },
  deleteFile: async (path) => deleteIfPresent(new File(getUri(path))),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(getUri(path))),
  getFreeBytes: () => Paths.availableDiskSpace,
};
