"""The tile grid that the server and the app share: 0.01° of latitude by 0.02° of longitude."""

from collections.abc import Sequence
from dataclasses import dataclass
from math import floor
from typing import NamedTuple, Self

ROWS_PER_DEGREE = 100
COLUMNS_PER_DEGREE = 50
_COLUMN_OFFSET = 180 * COLUMNS_PER_DEGREE
_COLUMN_COUNT = 2 * _COLUMN_OFFSET + 1


class Tile(NamedTuple):
    row: int
    column: int

    @classmethod
    def from_key(cls, key: str) -> Self:
        row, column = key.split(":")
        return cls(int(row), int(column))

    @classmethod
    def from_id(cls, tile_id: int) -> Self:
        row, offset_column = divmod(tile_id, _COLUMN_COUNT)
        return cls(row, offset_column - _COLUMN_OFFSET)

    @property
    def key(self) -> str:
        """Identifies the tile in the API."""
        return f"{self.row}:{self.column}"

    @property
    def id(self) -> int:
        """Identifies the tile in the database."""
        return self.row * _COLUMN_COUNT + self.column + _COLUMN_OFFSET


@dataclass(frozen=True)
class Bounds:
    west: float
    south: float
    east: float
    north: float

    @classmethod
    def from_geometry(cls, geometry: Sequence[tuple[float, float]]) -> Self:
        lats, lons = zip(*geometry, strict=True)
        return cls(min(lons), min(lats), max(lons), max(lats))

    @property
    def rows(self) -> range:
        return _get_index_range(self.south, self.north, ROWS_PER_DEGREE)

    @property
    def columns(self) -> range:
        return _get_index_range(self.west, self.east, COLUMNS_PER_DEGREE)

    def list_tiles(self) -> list[Tile]:
        return [Tile(row, column) for row in self.rows for column in self.columns]

    def touches_tile(self, tile: Tile) -> bool:
        return tile.row in self.rows and tile.column in self.columns

    def contains_point(self, lat: float, lon: float) -> bool:
        return self.south <= lat <= self.north and self.west <= lon <= self.east


def _get_index_range(min_degrees: float, max_degrees: float, tiles_per_degree: int) -> range:
    return range(floor(min_degrees * tiles_per_degree), floor(max_degrees * tiles_per_degree) + 1)
