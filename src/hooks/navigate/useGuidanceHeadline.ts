import { useTranslation } from 'react-i18next';

import { getBearingDegrees } from '@/domain/geometry/bearing';
import { ARRIVAL_RADIUS_METERS } from '@/domain/routing/arrival';
import type { Instruction } from '@/domain/routing/progress';
import { describeInstruction } from '@/formatters/describeInstruction';
import { selectLocationAccess, selectPositionStatus } from '@/store/slices/positionSlice';

import type { Guidance } from './useGuidance';
import { useAppSelector } from '../common/useAppStore';
import { useFormatters } from '../common/useFormatters';

export type HeadlineSymbol =
  | Instruction['action']
  | { kind: 'bearing'; bearingDegrees: number }
  | { kind: 'arrived' | 'searching' | 'noPosition' };

interface Headline {
  symbol: HeadlineSymbol;
  title: string;
  message?: string;
}

/** The one thing that the driver needs to know next. */
export function useGuidanceHeadline(guidance: Guidance): Headline {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const hasLocationAccess = useAppSelector(selectLocationAccess) === 'granted';
  const isOutsideNorway = useAppSelector(selectPositionStatus) === 'outsideNorway';
  const { target, userPoint, straightMeters, roadMeters, offRoadMeters, instruction } = guidance;

  if (guidance.arrival === 'atTarget')
    return { symbol: { kind: 'arrived' }, title: t('arrival.title') };
  if (userPoint === null || straightMeters === null) {
    const message = t(hasLocationAccess ? 'guidance.waitingMessage' : 'guidance.noAccessMessage');
    return { symbol: { kind: 'noPosition' }, title: t('guidance.waitingTitle'), message };
  }

  const straightLine: Headline = {
    symbol: { kind: 'bearing', bearingDegrees: getBearingDegrees(userPoint, target) },
    title: formatDistance(straightMeters),
  };
  const isAtRouteEnd = roadMeters !== null && roadMeters <= ARRIVAL_RADIUS_METERS;
  if (isOutsideNorway) return { ...straightLine, message: t('position.outsideTitle') };
  if (guidance.failure !== null) return { ...straightLine, message: t('guidance.straightAhead') };
  if (isAtRouteEnd && offRoadMeters !== null)
    return { ...straightLine, message: t('guidance.offRoad') };

  if (instruction === null) {
    const title = t(guidance.isRerouting ? 'guidance.reroutingTitle' : 'guidance.searchingTitle');
    return { symbol: { kind: 'searching' }, title };
  }
  const { action, distanceMeters } = instruction;
  return action.kind === 'turnAround' && distanceMeters === 0
    ? { symbol: action, title: t('maneuver.turnAround'), message: t('maneuver.whenSafe') }
    : {
        symbol: action,
        title: formatDistance(distanceMeters),
        message: describeInstruction(instruction, t),
      };
}
