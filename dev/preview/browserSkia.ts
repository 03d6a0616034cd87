import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

import type { SkiaResources } from '@/device/skiaStamp';
import { FONT_ASSETS } from '@/theme/fonts';

async function fetchAsset(moduleId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Skia on CanvasKit, for the browser. */
export async function loadBrowserSkia(): Promise<SkiaResources> {
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  return {
    skia: JsiSkApi(globalThis.CanvasKit),
    fontFiles: {
      medium: await fetchAsset(FONT_ASSETS.Inter_500Medium),
      bold: await fetchAsset(FONT_ASSETS.Inter_700Bold),
    },
  };
}
