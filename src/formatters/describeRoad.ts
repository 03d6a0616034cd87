import type { TFunction } from 'i18next';

import { getCompassDirection } from '@/domain/geometry/bearing';
import type { RoadOption } from '@/domain/matching/roadMatch';
import { formatShortReference } from '@/domain/reference/formatReference';
import { getReference } from '@/domain/reference/roadReference';
import type { RoadLink } from '@/domain/road/roadLink';
import { joinDetails } from '@/domain/text/joinDetails';

export interface RoadDescription {
  reference: string;
  details: string;
}

/** The street name, or the road category where there is none. */
export function getRoadName(
  { streetName, roadCategory }: Pick<RoadLink, 'streetName' | 'roadCategory'>,
  t: TFunction,
): string {
  return (
    streetName ?? t(roadCategory === null ? 'road.unnumbered' : `roadCategory.${roadCategory}`)
  );
}

/** What sets `link` apart from an ordinary road, such as "Ramp" and "Bridge". */
export function getRoadTypeLabels(link: RoadLink, t: TFunction): string[] {
  const labels: string[] = [];
  if (link.roadType !== 'road') labels.push(t(`road.${link.roadType}`));
  if (link.referencePart?.kind === 'SD') labels.push(t('road.sideFacility'));
  if (link.structureType !== null) labels.push(t(`road.${link.structureType}`));
  if (link.phase === 'A') labels.push(t('road.underConstruction'));
  return labels;
}

export function describeRoadOption(option: RoadOption, t: TFunction): RoadDescription {
  const { link, travelBearingDegrees } = option;
  return {
    reference: formatShortReference(getReference(option)) || t('road.unnumbered'),
    details: joinDetails([
      ...getRoadTypeLabels(link, t),
      t(
        travelBearingDegrees === null
          ? 'override.twoWay'
          : `override.${getCompassDirection(travelBearingDegrees)}`,
      ),
      getRoadName(link, t),
    ]),
  };
}
