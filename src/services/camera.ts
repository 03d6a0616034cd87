import type { ComponentType, Ref } from 'react';

import type { FilePath } from './files';

export type FlashMode = 'auto' | 'on' | 'off';

export interface CameraHandle {
  /** Writes a JPEG to `destination`. Its orientation can be in the EXIF data. */
  capturePhoto(destination: FilePath): Promise<void>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  flashMode: FlashMode;
  /** `capturePhoto` must not be called before this. */
  onReady(): void;
  onError(error: Error): void;
}

export interface CameraService {
  /** Shows the system prompt if the system still allows one. Resolves to whether it is granted. */
  requestAccess(): Promise<boolean>;
  /** The rear camera's picture, which fills its parent. iOS crops the photo to the same shape. */
  Preview: ComponentType<CameraPreviewProps>;
}
