import { getTileKeysInBounds } from '@/domain/coverage/tile';
import { getBoundsAround } from '@/domain/geometry/bounds';
import { getPolylineBounds } from '@/domain/geometry/polyline';
import {
  getReferencedLinks,
  type ReferenceResolution,
  resolveReference,
} from '@/domain/reference/resolveReference';
import { isNumberedPerMunicipality, type RoadReference } from '@/domain/reference/roadReference';
import type { RoadLink } from '@/domain/road/roadLink';

import type { RoadStore } from './roads/roadStore';

/** The other carriageway of a divided road is expected within this distance. */
const CARRIAGEWAY_RADIUS_METERS = 100;

/** A municipality's number is its county's number followed by two digits. */
const MUNICIPALITIES_PER_COUNTY = 100;

interface StoredResolution {
  resolution: ReferenceResolution;
  /** False if links that are not stored could change the resolution. */
  isConclusive: boolean;
}

async function isMunicipalityStored(
  roads: RoadStore,
  municipalityNumber: number,
): Promise<boolean> {
  const countyNumber = Math.floor(municipalityNumber / MUNICIPALITIES_PER_COUNTY);
  const countyPackages = await roads.getCountyPackages();
  return countyPackages.some(
    (stored) => stored.countyNumber === countyNumber && stored.lastChangeToken !== null,
  );
}

/** A line whose links all lie in complete data cannot continue beyond that data. */
async function isLineStored(roads: RoadStore, links: RoadLink[]): Promise<boolean> {
  const tileKeys = new Set(
    links.flatMap((link) => getTileKeysInBounds(getPolylineBounds(link.geometry))),
  );
  const uncoveredTiles = await roads.getUncoveredTiles([...tileKeys]);
  return links.length > 0 && uncoveredTiles.every(({ fetchedAtMs }) => fetchedAtMs !== null);
}

async function isConclusive(
  roads: RoadStore,
  reference: RoadReference,
  resolution: ReferenceResolution,
  links: RoadLink[],
): Promise<boolean> {
  if (isNumberedPerMunicipality(reference.roadCategory)) {
    if (reference.municipalityNumber === null) return false;
    if (await isMunicipalityStored(roads, reference.municipalityNumber)) return true;
  }
  return resolution.status === 'found'
    ? roads.isComplete(getBoundsAround(resolution.points[0].point, CARRIAGEWAY_RADIUS_METERS))
    : isLineStored(roads, links);
}

export async function resolveStoredReference(
  roads: RoadStore,
  reference: RoadReference,
): Promise<StoredResolution> {
  const links = getReferencedLinks(reference, await roads.getSubsectionLinks(reference));
  const resolution = resolveReference(reference, links);
  return { resolution, isConclusive: await isConclusive(roads, reference, resolution, links) };
}
