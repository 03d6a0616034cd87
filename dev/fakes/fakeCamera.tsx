import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import { JPEG_FORMAT, type SkiaResources } from '@/device/skiaStamp';
import type { ImageSize } from '@/domain/stamp/bandLayout';
import type { CameraPreviewProps, CameraService, FlashMode } from '@/services/camera';
import type { FileService } from '@/services/files';

import { drawRoadPhoto } from './roadPhoto';

const JPEG_QUALITY = 90;
const PREVIEW_SIZE = { width: 600, height: 800 };
const PREVIEW_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

export interface FakeCamera extends CameraService {
  isGranted: boolean;
  /** While false, the preview reports an error, as when another app holds the camera. */
  isAvailable: boolean;
  captureSize: ImageSize;
  /** The flash mode of each capture. */
  flashModes: FlashMode[];
}

/** A camera that always sees the same road. It does not import React Native, so it loads in Node. */
export function createFakeCamera(
  files: FileService,
  loadSkia: () => Promise<SkiaResources>,
): FakeCamera {
  async function startPreview(): Promise<string> {
    if (!camera.isAvailable) throw new Error('The camera is unavailable');
    const image = drawRoadPhoto((await loadSkia()).skia, PREVIEW_SIZE);
    return `data:image/jpeg;base64,${image.encodeToBase64(JPEG_FORMAT, JPEG_QUALITY)}`;
  }

  function Preview({ ref, flashMode, onReady, onError }: CameraPreviewProps): ReactElement {
    const [uri, setUri] = useState<string>();
    const handleMount = useEffectEvent(() => startPreview().then(setUri).then(onReady, onError));
    useEffect(() => void handleMount(), []);

    useImperativeHandle(ref, () => ({
      async capturePhoto(destination) {
        const image = drawRoadPhoto((await loadSkia()).skia, camera.captureSize);
        camera.flashModes.push(flashMode);
        await files.writeBytes(destination, image.encodeToBytes(JPEG_FORMAT, JPEG_QUALITY));
      },
    }));

    return <img alt='' src={uri} style={PREVIEW_STYLE} />;
  }

  const camera: FakeCamera = {
    isGranted: true,
    isAvailable: true,
    captureSize: { width: 1200, height: 1600 },
    flashModes: [],
    requestAccess: async () => camera.isGranted,
    Preview,
  };
  return camera;
}
