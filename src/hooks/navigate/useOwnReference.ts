import { useTranslation } from 'react-i18next';

import { getShownMatch, isInaccurate } from '@/domain/position/position';
import { formatShortReference } from '@/domain/reference/formatReference';
import { getReference } from '@/domain/reference/roadReference';
import { selectPosition } from '@/store/slices/positionSlice';

import { useAppSelector } from '../common/useAppStore';

/** A line of text with the user's live reference, and how certain it is. */
export function useOwnReference(): string {
  const { t } = useTranslation();
  const position = useAppSelector(selectPosition);
  const match = getShownMatch(position);
  const reference = match && formatShortReference(getReference(match));

  if (!reference) return t('guidance.noReference');
  if (position.status === 'estimated') return t('guidance.estimatedPosition', { reference });
  if (position.status !== 'matched') return t('guidance.lastPosition', { reference });
  return t(isInaccurate(position.fix) ? 'guidance.uncertainPosition' : 'guidance.position', {
    reference,
  });
}
