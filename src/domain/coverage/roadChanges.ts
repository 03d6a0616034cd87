import type { TileKey } from './tile';
import type { RoadLink } from '../road/roadLink';

export interface LinkChanges {
  /** Includes links that have left the requested county or tiles. */
  links: RoadLink[];
  /** Links that no longer exist anywhere. */
  deletedIds: string[];
}

/** Tiles that are complete once all of `counties` are stored. */
export interface CoverageArea {
  counties: number[];
  runs: [row: number, firstColumn: number, lastColumn: number][];
}

export interface CountyChanges extends LinkChanges {
  /** This page and the following ones replace the county instead of changing it. */
  startsFullReload: boolean;
  /** From 0 to 100. */
  progress: number;
  /** Null on the last page. */
  nextCursor: string | null;
  /** Set on the last page only. */
  changeToken: string | null;
  /** Set on the last page, unless it is unchanged. */
  coverage: CoverageArea[] | null;
}

export interface TileChanges extends LinkChanges {
  /** The first of the requested tiles; the server omits those that exceed its size limit. */
  tiles: { key: TileKey; county: number | null; isComplete: boolean }[];
  /** When false, `links` is the whole content of the complete tiles. */
  isDelta: boolean;
  changeToken: string;
}
