import { describePosition, type PositionDescription } from '@/domain/saved/describePosition';
import type { RecordedPosition } from '@/domain/saved/recordedPosition';
import { selectPositionWording } from '@/store/selectors/savedSelectors';

import { useAppSelector } from '../common/useAppStore';

export function useDescribePosition(): (position: RecordedPosition) => PositionDescription {
  const wording = useAppSelector(selectPositionWording);
  return (position) => describePosition(position, wording);
}
