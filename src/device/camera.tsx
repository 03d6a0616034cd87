import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraPreviewProps, CameraService } from '@/services/camera';

import { prepareFile } from './files';

/** Higher than the stamped photo's quality, since the capture is encoded a second time. */
const CAPTURE_QUALITY = 0.95;

/**
 * Android takes the nearest size within this one. Its default is the largest, which it decodes
 * whole: 200 MB at 50 megapixels. iOS accepts only its presets, and defaults to `Photo`.
 */
const PICTURE_SIZE = Platform.select({ android: '4096x3072' });

function CameraPreview({ ref, flashMode, onReady, onError }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto(destination) {
      const picture = await viewRef.current?.takePictureAsync({ quality: CAPTURE_QUALITY });
      if (!picture) throw new Error('capturePhoto requires a mounted camera view');
      await new File(picture.uri).move(prepareFile(destination));
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      facing='back'
      flash={flashMode}
      pictureSize={PICTURE_SIZE}
      ratio='4:3'
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: CameraService = {
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Preview: CameraPreview,
};
