import type { Bounds } from '../geometry/bounds';
import type { GeoPoint } from '../geometry/point';

/** A tile is 0.01° of latitude by 0.02° of longitude: about 1.1 km square at 60° N. */
export const TILE_ROWS_PER_DEGREE = 100;
export const TILE_COLUMNS_PER_DEGREE = 50;

/** The server accepts 128 tiles in a bounding box of 100 by 100 tiles. */
const MAX_TILES_PER_REQUEST = 128;
const MAX_REQUEST_RADIUS_TILES = 48;

/** `row:column`. A link belongs to every tile that its bounding box touches. */
export type TileKey = string;

export interface Tile {
  row: number;
  column: number;
}

export function getTile(point: GeoPoint): Tile {
  return {
    row: Math.floor(point.lat * TILE_ROWS_PER_DEGREE),
    column: Math.floor(point.lon * TILE_COLUMNS_PER_DEGREE),
  };
}

export function formatTileKey({ row, column }: Tile): TileKey {
  return `${row}:${column}`;
}

export function getTileKey(point: GeoPoint): TileKey {
  return formatTileKey(getTile(point));
}

export function parseTileKey(tileKey: TileKey): Tile {
  const [row, column] = tileKey.split(':').map(Number);
  return { row, column };
}

export function getTileKeysInBounds(bounds: Bounds): TileKey[] {
  const southWest = getTile({ lat: bounds.south, lon: bounds.west });
  const northEast = getTile({ lat: bounds.north, lon: bounds.east });
  const tileKeys: TileKey[] = [];
  for (let row = southWest.row; row <= northEast.row; row++) {
    for (let column = southWest.column; column <= northEast.column; column++) {
      tileKeys.push(formatTileKey({ row, column }));
    }
  }
  return tileKeys;
}

export function getTileBounds({ row, column }: Tile): Bounds {
  return {
    south: row / TILE_ROWS_PER_DEGREE,
    west: column / TILE_COLUMNS_PER_DEGREE,
    north: (row + 1) / TILE_ROWS_PER_DEGREE,
    east: (column + 1) / TILE_COLUMNS_PER_DEGREE,
  };
}

/** The smallest bounds that contain every tile of `tileKeys`. */
export function getCombinedBounds(tileKeys: TileKey[]): Bounds {
  const tileBounds = tileKeys.map(parseTileKey).map(getTileBounds);
  return {
    south: Math.min(...tileBounds.map((bounds) => bounds.south)),
    west: Math.min(...tileBounds.map((bounds) => bounds.west)),
    north: Math.max(...tileBounds.map((bounds) => bounds.north)),
    east: Math.max(...tileBounds.map((bounds) => bounds.east)),
  };
}

/** The first of `tileKeys`, and as many of the following ones as fit in the same request. */
export function getRequestBatch(tileKeys: TileKey[]): TileKey[] {
  const tiles = tileKeys.map(parseTileKey);
  const isNearFirstTile = ({ row, column }: Tile): boolean =>
    Math.abs(row - tiles[0].row) <= MAX_REQUEST_RADIUS_TILES &&
    Math.abs(column - tiles[0].column) <= MAX_REQUEST_RADIUS_TILES;
  return tiles.filter(isNearFirstTile).slice(0, MAX_TILES_PER_REQUEST).map(formatTileKey);
}
