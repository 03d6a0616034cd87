import type { FilePath } from './files';

/** The system's share sheet. It does not report whether the user completed or cancelled it. */
export interface ShareService {
  shareFile(path: FilePath, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
