"""Assigns every tile within the counties' bounds to counties, from the location of their links."""

from collections.abc import Collection, Iterable
from functools import cache
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from app.roads.counties import COUNTIES, NATIONAL_BOUNDS
from app.roads.tiles import Bounds, Tile

Grid = NDArray[np.int16]

_ROWS, _COLUMNS = NATIONAL_BOUNDS.rows, NATIONAL_BOUNDS.columns
_GRID_SHAPE = (len(_ROWS), len(_COLUMNS))
_MAX_DISTANCE = sum(_GRID_SHAPE)
# A grid cell holds a set of the 15 counties as a bit mask.
_COUNTY_BITS = {number: 1 << index for index, number in enumerate(COUNTIES)}


class TileLinkCount(NamedTuple):
    tile: Tile
    county: int
    link_count: int


class Run(NamedTuple):
    row: int
    first_column: int
    last_column: int
    county: int
    required_counties: tuple[int, ...]
    is_complete: bool


def compute_runs(link_counts: Collection[TileLinkCount], imported_counties: set[int]) -> set[Run]:
    """A tile lies in the county that has most links in it, or else the nearest link.

    It requires that county, the others that have links in it, and each county that is not
    imported and whose bounds touch it.
    """
    owners = _find_nearest_counties(link_counts)
    required = np.zeros(_GRID_SHAPE, np.int16)
    for tile, county, _ in sorted(link_counts, key=lambda item: (item.link_count, item.county)):
        cell = (tile.row - _ROWS.start, tile.column - _COLUMNS.start)
        owners[cell] = _COUNTY_BITS[county]
        required[cell] |= _COUNTY_BITS[county]
    required |= owners
    for county in COUNTIES.keys() - imported_counties:
        _get_window(required, COUNTIES[county].bounds)[:] |= _COUNTY_BITS[county]
    return _encode_runs(owners, required, imported_counties)


def _find_nearest_counties(link_counts: Collection[TileLinkCount]) -> Grid:
    nearest_counties = np.zeros(_GRID_SHAPE, np.int16)
    nearest_distances = np.full(_GRID_SHAPE, _MAX_DISTANCE, np.int16)
    for county in sorted({item.county for item in link_counts}):
        bounds = COUNTIES[county].bounds
        tiles = [item.tile for item in link_counts if item.county == county]
        distances = _measure_distances(tiles, bounds)
        is_nearer = distances < _get_window(nearest_distances, bounds)
        _get_window(nearest_distances, bounds)[is_nearer] = distances[is_nearer]
        _get_window(nearest_counties, bounds)[is_nearer] = _COUNTY_BITS[county]
    return nearest_counties


def _measure_distances(sources: Iterable[Tile], bounds: Bounds) -> Grid:
    """Returns the Manhattan distance from each tile of `bounds` to the nearest of `sources`."""
    rows, columns = bounds.rows, bounds.columns
    distances = np.full((len(rows), len(columns)), _MAX_DISTANCE, np.int16)
    for row, column in sources:
        if row in rows and column in columns:
            distances[row - rows.start, column - columns.start] = 0
    # A distance transform: one sweep in each of the four directions.
    for view in (distances, distances[:, ::-1], distances.T, distances.T[:, ::-1]):
        steps = np.arange(view.shape[1], dtype=np.int16)
        view[:] = np.minimum.accumulate(view - steps, axis=1) + steps
    return distances


def _get_window(grid: Grid, bounds: Bounds) -> Grid:
    rows, columns = bounds.rows, bounds.columns
    return grid[
        rows.start - _ROWS.start : rows.stop - _ROWS.start,
        columns.start - _COLUMNS.start : columns.stop - _COLUMNS.start,
    ]


def _encode_runs(owners: Grid, required: Grid, imported_counties: set[int]) -> set[Run]:
    is_boundary = (np.diff(owners) != 0) | (np.diff(required) != 0)
    is_boundary = np.pad(is_boundary, ((0, 0), (1, 1)), constant_values=True)
    has_owner = owners != 0
    first_indexes = np.flatnonzero(is_boundary[:, :-1] & has_owner).tolist()
    last_indexes = np.flatnonzero(is_boundary[:, 1:] & has_owner).tolist()
    runs = set()
    for first_index, last_index in zip(first_indexes, last_indexes, strict=True):
        (county,) = _list_counties(owners.item(first_index))
        required_counties = _list_counties(required.item(first_index))
        runs.add(
            Run(
                _ROWS[first_index // len(_COLUMNS)],
                _COLUMNS[first_index % len(_COLUMNS)],
                _COLUMNS[last_index % len(_COLUMNS)],
                county,
                required_counties,
                is_complete=imported_counties.issuperset(required_counties),
            )
        )
    return runs


@cache
def _list_counties(mask: int) -> tuple[int, ...]:
    return tuple(county for county, bit in _COUNTY_BITS.items() if mask & bit)
