import { formatShortReference } from '@/domain/reference/formatReference';
import { formatMunicipality } from '@/domain/reference/municipalitySearch';
import { parseReference } from '@/domain/reference/parseReference';
import type { RoadReference } from '@/domain/reference/roadReference';
import type { NavigationTarget } from '@/domain/routing/target';
import { joinDetails } from '@/domain/text/joinDetails';
import { selectMunicipalities } from '@/store/slices/roadDataSlice';

import { useAppSelector } from '../common/useAppStore';
import { useFormatters } from '../common/useFormatters';

interface TargetLabel {
  reference: RoadReference | null;
  title: string;
  /** What the title leaves out; often empty. */
  details: string;
}

export function useTargetLabel(target: NavigationTarget): TargetLabel {
  const { formatCoordinates } = useFormatters();
  const municipalities = useAppSelector(selectMunicipalities);
  const { name, referenceText } = target;
  const result = parseReference(referenceText ?? '');
  if ('error' in result) {
    return {
      reference: null,
      title: name ?? formatCoordinates(target),
      details: referenceText ?? '',
    };
  }

  const { reference } = result;
  const shortText = formatShortReference(reference);
  const municipality =
    reference.municipalityNumber === null
      ? null
      : formatMunicipality(reference.municipalityNumber, municipalities);
  const hasOwnName = name !== null && name !== referenceText && name !== shortText;
  return {
    reference,
    title: hasOwnName ? name : shortText,
    details: joinDetails([hasOwnName && shortText, municipality]),
  };
}
