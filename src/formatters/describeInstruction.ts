import type { TFunction } from 'i18next';

import { isNumberedPerMunicipality } from '@/domain/reference/roadReference';
import type { RoadLink } from '@/domain/road/roadLink';
import type { Instruction } from '@/domain/routing/progress';

/** The name on the signs: the number of a main road, and otherwise the street name. */
function getSignpostedName(
  { roadCategory, phase, roadNumber, streetName }: RoadLink,
  t: TFunction,
): string | null {
  if (roadCategory === null || roadNumber === null) return streetName;
  if (isNumberedPerMunicipality(roadCategory))
    return streetName ?? `${roadCategory}${phase ?? ''}${roadNumber}`;
  return roadCategory === 'R' || roadCategory === 'F'
    ? t(`maneuver.${roadCategory}`, { roadNumber })
    : `E\u00a0${roadNumber}`;
}

export function describeInstruction({ action, link }: Instruction, t: TFunction): string {
  const road = getSignpostedName(link, t);
  const addRoad = (maneuver: string): string =>
    road === null ? maneuver : t('maneuver.onto', { maneuver, road });

  switch (action.kind) {
    case 'continue':
      return road === null ? t('maneuver.continue') : t('maneuver.continueOn', { road });
    case 'turn':
    case 'fork':
      return addRoad(t(`maneuver.${action.kind}_${action.side}`));
    case 'ramp':
      // A ramp has the number of its junction's main road, whichever road it leads to.
      return t(`maneuver.ramp_${action.side}`);
    case 'roundabout':
      return action.exitNumber === null
        ? t('maneuver.roundaboutEntry')
        : addRoad(t('maneuver.roundabout', { exitNumber: action.exitNumber }));
    case 'roundaboutExit':
      return addRoad(t('maneuver.roundaboutExit'));
    case 'ferry':
    case 'turnAround':
      return t(`maneuver.${action.kind}`);
  }
}
