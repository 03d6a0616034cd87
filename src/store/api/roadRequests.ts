import { getCombinedBounds, type TileKey } from '@/domain/coverage/tile';
import type { SyncPosition } from '@/storage/roads/countyPackages';

import type { ApiErrorCode } from './apiError';
import type { ApiRequest } from './baseApi';
import type {
  Corridor,
  CountyList,
  CountyPage,
  GetCorridorApiArg,
  GetCountyPageApiArg,
  ListCountiesApiArg,
  Municipality,
} from './generatedApi';
import { requestApi } from './requestApi';
import { reachabilityObserved } from '../slices/roadDataSlice';
import type { AppThunk } from '../storeTypes';

export class RoadRequestError extends Error {
  readonly code: ApiErrorCode;

  constructor(url: string, code: ApiErrorCode) {
    super(`GET ${url} failed with ${code}`);
    this.code = code;
  }
}

/** Rejects with a `RoadRequestError`. */
type RoadRequest<Data> = AppThunk<Promise<Data>>;

function requestRoadData<Data>(request: ApiRequest, signal?: AbortSignal): RoadRequest<Data> {
  return async (dispatch) => {
    const { data, errorCode } = await dispatch(requestApi<Data | null>(request, signal));
    // Some captive portals answer with status 200 and an empty body, which is parsed as null.
    if (!signal?.aborted) dispatch(reachabilityObserved(Boolean(data)));
    if (!data) throw new RoadRequestError(request.url, errorCode ?? 'unreachable');
    return data;
  };
}

export function fetchTiles(
  tileKeys: TileKey[],
  since: string | null,
  signal?: AbortSignal,
): RoadRequest<Corridor> {
  const { west, south, east, north } = getCombinedBounds(tileKeys);
  const params: GetCorridorApiArg = {
    bbox: [west, south, east, north].join(','),
    tiles: tileKeys.join(','),
    since: since ?? undefined,
  };
  return requestRoadData({ url: '/roads/corridor', params }, signal);
}

export function fetchCountyPage(
  countyNumber: number,
  { since, cursor }: SyncPosition,
  signal: AbortSignal,
): RoadRequest<CountyPage> {
  const params: Omit<GetCountyPageApiArg, 'countyNumber'> = {
    since: since ?? undefined,
    cursor: cursor ?? undefined,
  };
  return requestRoadData({ url: `/roads/county/${countyNumber}`, params }, signal);
}

/** The response also names the county of `tileKey`. */
export function fetchCounties(tileKey: TileKey | null): RoadRequest<CountyList> {
  const params: ListCountiesApiArg = { tile: tileKey ?? undefined };
  return requestRoadData({ url: '/roads/counties', params });
}

export function fetchMunicipalities(): RoadRequest<Municipality[]> {
  return requestRoadData({ url: '/roads/municipalities' });
}
