import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { MARK_ARTWORK } from './markArtwork';

/** The app's icon. It is decorative, so the name must stand beside it as text. */
export function BrandMark({ size }: { size: number }): ReactElement {
  const { size: artworkSize, cornerRadius, backgroundColor, shapes } = MARK_ARTWORK;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${artworkSize} ${artworkSize}`} aria-hidden>
      <Rect width={artworkSize} height={artworkSize} rx={cornerRadius} fill={backgroundColor} />
      {shapes.map(({ color, path }) => (
        <Path key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
}
