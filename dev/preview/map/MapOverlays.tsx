import type { ReactElement } from 'react';

import { offsetPoint } from '@/domain/geometry/point';
import { toPoint } from '@/domain/geometry/polyline';
import type { MapCircle, MapLine, MapMarker, MapViewProps } from '@/services/map';

import { projectPoint, type Viewport } from './viewport';

function renderLine(line: MapLine, viewport: Viewport): ReactElement {
  const pixels = line.polyline.map((vertex) => projectPoint(viewport, toPoint(vertex)));
  return (
    <polyline
      key={line.key}
      points={pixels.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
      stroke={line.color}
      strokeWidth={line.width}
      strokeDasharray={line.isDashed ? `${line.width} ${line.width * 2.5}` : undefined}
    />
  );
}

function renderCircle(circle: MapCircle, viewport: Viewport): ReactElement {
  const { x, y } = projectPoint(viewport, circle.center);
  const edge = projectPoint(viewport, offsetPoint(circle.center, circle.radiusMeters, 0));
  return <circle key={circle.key} cx={x} cy={y} r={edge.x - x} fill={circle.color} />;
}

function renderMarker(marker: MapMarker, viewport: Viewport): ReactElement {
  const { x, y } = projectPoint(viewport, marker.point);
  const translate = marker.anchor === 'center' ? '-50% -50%' : '-50% -100%';
  const rotate = `${marker.rotationDegrees ?? 0}deg`;
  return (
    <div
      key={marker.key}
      style={{ position: 'absolute', display: 'flex', left: x, top: y, translate, rotate }}
    >
      {marker.content}
    </div>
  );
}

interface MapOverlaysProps extends Pick<MapViewProps, 'lines' | 'circles' | 'markers'> {
  viewport: Viewport;
}

export function MapOverlays({ lines, circles, markers, viewport }: MapOverlaysProps): ReactElement {
  return (
    <div style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }}>
      <svg width='100%' height='100%' fill='none' strokeLinecap='round' strokeLinejoin='round'>
        {[...lines].sort((a, b) => a.zIndex - b.zIndex).map((line) => renderLine(line, viewport))}
        {circles.map((circle) => renderCircle(circle, viewport))}
      </svg>
      {markers.map((marker) => renderMarker(marker, viewport))}
    </div>
  );
}
