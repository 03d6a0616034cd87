import type { RecordedPosition } from './recordedPosition';
import { MAX_NAME_LENGTH } from './savedReference';
import { splitReference } from '../reference/formatReference';

function truncateName(text: string): string {
  if (text.length <= MAX_NAME_LENGTH) return text;
  // The cut must not leave half of a surrogate pair.
  const start = text.slice(0, MAX_NAME_LENGTH - 1).replace(/[\uD800-\uDBFF]$/, '');
  return `${start.trimEnd()}…`;
}

function formatRoadAndMeter({ road }: RecordedPosition): string {
  if (road === null) return '';
  const { prefix, meter } = splitReference(road.reference);
  const roadName = road.streetName ?? prefix.split(' ')[0];
  return meter === null ? roadName : `${roadName} m${meter}`;
}

/** `comment`, or else the road and metre, as in `Drammensveien m1660`. Null without either. */
export function suggestName(position: RecordedPosition, comment: string): string | null {
  return truncateName(comment || formatRoadAndMeter(position)) || null;
}
