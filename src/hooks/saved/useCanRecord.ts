import { selectPositionStatus } from '@/store/slices/positionSlice';

import { useAppSelector } from '../common/useAppStore';

/** Whether there is a position for Save and Photo to record. */
export function useCanRecord(): boolean {
  const status = useAppSelector(selectPositionStatus);
  return status !== 'waiting' && status !== 'outsideNorway';
}
