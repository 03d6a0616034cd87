import { type ReferenceResolution, resolveReference } from '@/domain/reference/resolveReference';
import type { RoadReference } from '@/domain/reference/roadReference';
import { resolveStoredReference } from '@/storage/storedReference';

import type { GetReferenceLinksApiArg, ReferenceLinks } from '../api/generatedApi';
import { requestApi } from '../api/requestApi';
import type { AppThunk } from '../storeTypes';

/** On a poor connection, the stored answer is better than a long wait. */
const TIMEOUT_WITH_FALLBACK_MS = 3000;

/** `unavailable`: neither the phone nor the server could tell whether the reference exists. */
export type ReferenceLookup = ReferenceResolution | { status: 'unavailable' };

function getQueryParameters({
  municipalityNumber,
  referencePart,
  ...mainLine
}: RoadReference): GetReferenceLinksApiArg {
  return {
    ...mainLine,
    municipalityNumber: municipalityNumber ?? undefined,
    partKind: referencePart?.kind,
    partNumber: referencePart?.number,
    partMeter: referencePart?.meter,
  };
}

/** Finds the points of `reference` in the stored roads, and otherwise through the server. */
export function lookUpReference(reference: RoadReference): AppThunk<Promise<ReferenceLookup>> {
  return async (dispatch, _getState, { storage }) => {
    const stored = await resolveStoredReference(storage.roads, reference);
    const isStored = stored.resolution.status === 'found';
    if (isStored && stored.isConclusive) return stored.resolution;

    const hasFallback = isStored || stored.isConclusive;
    // The server is asked after a conclusive miss too, since the road can be newer than the download.
    const { data } = await dispatch(
      requestApi<ReferenceLinks>({
        url: '/roads/reference',
        params: getQueryParameters(reference),
        timeoutMs: hasFallback ? TIMEOUT_WITH_FALLBACK_MS : undefined,
      }),
    );
    if (data) {
      const resolution = resolveReference(reference, data.links);
      if (resolution.status === 'found' || data.isComplete) return resolution;
    }
    return hasFallback ? stored.resolution : { status: 'unavailable' };
  };
}
