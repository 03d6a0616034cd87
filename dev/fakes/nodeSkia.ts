import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';

import type { SkiaResources } from '@/device/skiaStamp';

function readPackageFile(specifier: string): Uint8Array {
  return new Uint8Array(readFileSync(require.resolve(specifier)));
}

async function initializeSkia(): Promise<SkiaResources> {
  // CanvasKit decodes UTF-16, which the TextDecoder that Expo installs in Jest does not support.
  Object.assign(globalThis, { TextDecoder });
  return {
    skia: JsiSkApi(await initializeCanvasKit()),
    fontFiles: {
      medium: readPackageFile('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
      bold: readPackageFile('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
    },
  };
}

let resources: Promise<SkiaResources> | undefined;

/** Skia on CanvasKit, for tests. */
export function loadNodeSkia(): Promise<SkiaResources> {
  return (resources ??= initializeSkia());
}
