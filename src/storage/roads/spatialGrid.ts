/**
 * A hierarchical grid that a B-tree can index, because expo-sqlite is built without R*Tree.
 * A link is filed under the one cell that holds its south-west corner, on the finest level whose
 * cells are at least as large as the link. It therefore reaches at most one cell north and east.
 */
import { type Tile, TILE_COLUMNS_PER_DEGREE, TILE_ROWS_PER_DEGREE } from '@/domain/coverage/tile';
import type { Bounds } from '@/domain/geometry/bounds';

/** About 4 m per unit. A power of two, so that `units >> 8` is exactly the tile's row or column. */
const UNITS_PER_TILE = 256;

/** From about 140 m to one cell for the whole Earth. */
const CELL_SIZES_IN_UNITS = [32, 128, 512, 4096, 2 ** 23];

const CELLS_PER_ROW = 2 ** 18;
const CELLS_PER_LEVEL = CELLS_PER_ROW ** 2;

/** Inclusive bounds in whole grid units. */
export type GridBounds = Bounds;

type CellRange = [firstCell: number, lastCell: number];

export function toGridBounds(bounds: Bounds): GridBounds {
  return {
    south: Math.floor(bounds.south * TILE_ROWS_PER_DEGREE * UNITS_PER_TILE),
    west: Math.floor(bounds.west * TILE_COLUMNS_PER_DEGREE * UNITS_PER_TILE),
    north: Math.floor(bounds.north * TILE_ROWS_PER_DEGREE * UNITS_PER_TILE),
    east: Math.floor(bounds.east * TILE_COLUMNS_PER_DEGREE * UNITS_PER_TILE),
  };
}

export function getTileGridBounds({ row, column }: Tile): GridBounds {
  return {
    south: row * UNITS_PER_TILE,
    west: column * UNITS_PER_TILE,
    north: (row + 1) * UNITS_PER_TILE - 1,
    east: (column + 1) * UNITS_PER_TILE - 1,
  };
}

function getCell(level: number, row: number, column: number): number {
  return level * CELLS_PER_LEVEL + row * CELLS_PER_ROW + column;
}

export function getLinkCell({ south, west, north, east }: GridBounds): number {
  const extent = Math.max(north - south, east - west);
  const level = CELL_SIZES_IN_UNITS.findIndex((size) => size >= extent);
  const size = CELL_SIZES_IN_UNITS[level];
  return getCell(level, Math.floor(south / size), Math.floor(west / size));
}

/** The cells, one range per row, of every link that can intersect the bounds. */
export function getCellRanges({ south, west, north, east }: GridBounds): CellRange[] {
  const ranges: CellRange[] = [];
  CELL_SIZES_IN_UNITS.forEach((size, level) => {
    const firstColumn = Math.floor(west / size) - 1;
    const lastColumn = Math.floor(east / size);
    for (let row = Math.floor(south / size) - 1; row <= Math.floor(north / size); row++) {
      ranges.push([getCell(level, row, firstColumn), getCell(level, row, lastColumn)]);
    }
  });
  return ranges;
}
