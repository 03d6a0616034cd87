import type { FileService } from '@/services/files';
import type { ShareService } from '@/services/share';

interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FakeShare extends ShareService {
  sharedFiles: SharedFile[];
  sharedTexts: string[];
}

export function createFakeShare(
  files: FileService,
  onFile?: (file: SharedFile) => void,
): FakeShare {
  const share: FakeShare = {
    sharedFiles: [],
    sharedTexts: [],
    async shareFile(path, mimeType) {
      const name = path.slice(path.lastIndexOf('/') + 1);
      const file = { name, mimeType, bytes: await files.readBytes(path) };
      share.sharedFiles.push(file);
      onFile?.(file);
    },
    async shareText(text) {
      share.sharedTexts.push(text);
    },
  };
  return share;
}

/** A shared file becomes a download. */
export function createBrowserShare(files: FileService): FakeShare {
  return createFakeShare(files, ({ name, mimeType, bytes }) => {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    anchor.download = name;
    anchor.click();
  });
}
