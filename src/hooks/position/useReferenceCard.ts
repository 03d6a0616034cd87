import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { LaneSide, MeterDirection } from '@/domain/matching/roadMatch';
import { getShownMatch, isInaccurate, type Position } from '@/domain/position/position';
import {
  formatReference,
  formatShortReference,
  splitReference,
} from '@/domain/reference/formatReference';
import { getReference } from '@/domain/reference/roadReference';
import type { RoadLink } from '@/domain/road/roadLink';
import { joinDetails } from '@/domain/text/joinDetails';
import { getRoadName } from '@/formatters/describeRoad';
import { formatAge } from '@/formatters/formatAge';
import { selectPosition } from '@/store/slices/positionSlice';
import { selectMunicipalityName } from '@/store/slices/roadDataSlice';
import type { RootState } from '@/store/storeTypes';

import { useVisibleSelector } from '../common/useVisibleSelector';

export interface ReferenceCardContent {
  link: RoadLink;
  roadName: string;
  municipalityName: string | null;
  prefix: string;
  meter: number | null;
  spokenText: string;
  copiedText: string;
  side: LaneSide | null;
  direction: MeterDirection | null;
  isPinned: boolean;
  /** Why the reference is less than reliable; null when it is reliable. */
  qualifier: string | null;
}

function getQualifier(position: Position, t: TFunction): string | null {
  if (position.status === 'estimated') return t('position.estimated');
  if (position.status === 'lost')
    return joinDetails([t('position.lastKnown'), formatAge(position.ageSeconds, t)]);
  return position.status === 'matched' && isInaccurate(position.fix)
    ? t('position.uncertain')
    : null;
}

function getContent(state: RootState, t: TFunction): ReferenceCardContent | null {
  const position = selectPosition(state);
  const match = getShownMatch(position);
  if (match === null) return null;

  const reference = getReference(match);
  const { prefix, meter } = splitReference(reference);
  return {
    link: match.link,
    roadName: getRoadName(match.link, t),
    municipalityName: selectMunicipalityName(state, match.link.municipalityNumber),
    prefix: prefix || t('road.unnumbered'),
    meter,
    spokenText: formatShortReference(reference) || t('road.unnumbered'),
    copiedText: formatReference(reference),
    side: match.side,
    direction: match.direction,
    isPinned: match.mode === 'manual',
    qualifier: getQualifier(position, t),
  };
}

/** Null without a reference to show. A fix that changes none of the values causes no render. */
export function useReferenceCard(): ReferenceCardContent | null {
  const { t } = useTranslation();
  return useVisibleSelector((state) => getContent(state, t), shallowEqual);
}
