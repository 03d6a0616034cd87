import { type RefObject, useRef, useState } from 'react';

import type { CameraHandle } from '@/services/camera';

interface Viewfinder {
  cameraRef: RefObject<CameraHandle | null>;
  status: 'starting' | 'ready' | 'capturing' | 'failed';
  handleReady(): void;
  handleError(error: Error): void;
  handleRetry(): void;
  handleShutter(): void;
}

export function useViewfinder(onCapture: (camera: CameraHandle) => Promise<void>): Viewfinder {
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<Viewfinder['status']>('starting');

  function handleError(error: Error): void {
    console.error(error);
    setStatus('failed');
  }

  async function handleShutter(): Promise<void> {
    if (cameraRef.current === null) return;
    setStatus('capturing');
    await onCapture(cameraRef.current);
    setStatus('ready');
  }

  return {
    cameraRef,
    status,
    handleReady: () => setStatus('ready'),
    handleError,
    handleRetry: () => setStatus('starting'),
    handleShutter,
  };
}
