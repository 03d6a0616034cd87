/**
 * A path under the app's documents or cache directory. It is never absolute, because iOS moves
 * both directories when the app is updated.
 */
export type FilePath = `${'documents' | 'cache'}/${string}`;

export interface FileService {
  /** The address from which an image view loads the file. Valid until the app restarts. */
  getUri(path: FilePath): string;
  readBytes(path: FilePath): Promise<Uint8Array>;
  /** Replaces the file, and creates its directory if that is missing. */
  writeBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** The file must exist. */
  appendBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** Does nothing if the file is missing. */
  deleteFile(path: FilePath): Promise<void>;
  /** Deletes the directory with its contents. Does nothing if it is missing. */
  deleteDirectory(path: FilePath): Promise<void>;
  getFreeBytes(): number;
}
