import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareService } from '@/services/share';

import { deviceFiles } from './files';

export const deviceShare: ShareService = {
  // Android reads `mimeType`; iOS derives the type from the file name.
  shareFile: (path, mimeType) => shareAsync(deviceFiles.getUri(path), { mimeType }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
