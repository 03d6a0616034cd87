import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { MapContainer } from '@/device/map/MapContainer';
import type { MapSize } from '@/device/map/mercator';
import type { MapViewProps } from '@/services/map';

import { MapGestures } from './MapGestures';
import { MapOverlays } from './MapOverlays';
import {
  getCameraViewport,
  getVisibleBounds,
  unprojectPixel,
  type Viewport,
  zoomViewport,
} from './viewport';

function SizedSvgMap({ size, ...props }: MapViewProps & { size: MapSize }): ReactElement {
  const cameraViewport = getCameraViewport(props, size);
  const [viewport, setViewport] = useState(cameraViewport);

  const cameraKey = props.isCameraReleased ? null : JSON.stringify(cameraViewport);
  const [appliedCameraKey, setAppliedCameraKey] = useState(cameraKey);
  if (cameraKey !== appliedCameraKey) {
    setAppliedCameraKey(cameraKey);
    if (cameraKey !== null) setViewport(cameraViewport);
  }

  const reportBounds = useEffectEvent(props.onBoundsChange);
  useEffect(() => {
    reportBounds(getVisibleBounds(viewport, size));
  }, [viewport, size]);

  function moveViewport(getNextViewport: (current: Viewport) => Viewport): void {
    setViewport(getNextViewport);
    props.onDrag?.();
  }

  return (
    <>
      <MapOverlays
        lines={props.lines}
        circles={props.circles}
        markers={props.markers}
        viewport={viewport}
      />
      {props.isInteractive && (
        <MapGestures
          onPan={({ x, y }) =>
            moveViewport((current) => ({
              ...current,
              left: current.left - x,
              top: current.top - y,
            }))
          }
          onZoom={(factor, anchor) =>
            moveViewport((current) => zoomViewport(current, factor, anchor))
          }
          onLongPress={(pixel) => props.onLongPress?.(unprojectPixel(viewport, pixel))}
        />
      )}
    </>
  );
}

/** Draws what the phone's map shows when its tiles are unavailable: the overlays on plain ground. */
export function SvgMapView(props: MapViewProps): ReactElement {
  return (
    <MapContainer
      isInteractive={props.isInteractive}
      renderMap={(size) => <SizedSvgMap size={size} {...props} />}
    />
  );
}
