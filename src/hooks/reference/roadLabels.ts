import type { TFunction } from 'i18next';

import type { RoadLink } from '@/domain/road/roadLink';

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
