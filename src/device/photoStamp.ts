import { Skia } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { FONT_ASSETS } from '@/theme/fonts';

import { createSkiaStamp } from './skiaStamp';

/** `Skia.Data.fromURI` is avoided, since its promise never settles when the read fails. */
async function readAsset(moduleId: number): Promise<Uint8Array> {
  const { name, localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no localUri`);
  return new File(localUri).bytes();
}

export const devicePhotoStamp = createSkiaStamp(async () => ({
  skia: Skia,
  fontFiles: {
    medium: await readAsset(FONT_ASSETS.Inter_500Medium),
    bold: await readAsset(FONT_ASSETS.Inter_700Bold),
  },
}));
