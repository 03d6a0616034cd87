"""Stores and looks up the counties of each tile."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.orm import Session

from app.roads.bulk_sql import copy_rows
from app.roads.counties import COUNTIES
from app.roads.coverage_grid import Run, TileLinkCount, compute_runs
from app.roads.mirror import get_county_states, lock_mirror
from app.roads.models import LinkTile, TileRun
from app.roads.schemas import CorridorTile, CoverageArea
from app.roads.tiles import Tile

_SELECT_RUNS = select(
    TileRun.row,
    TileRun.first_column,
    TileRun.last_column,
    TileRun.county,
    TileRun.required_counties,
    TileRun.is_complete,
)
_SELECT_RUNS_IN_AREA = _SELECT_RUNS.where(
    TileRun.row.between(bindparam("south"), bindparam("north")),
    TileRun.first_column <= bindparam("east"),
    TileRun.last_column >= bindparam("west"),
)


def update_coverage(session: Session) -> None:
    """Recomputes the tile runs. A county whose runs changed gets a new revision."""
    mirror = lock_mirror(session)
    counties = get_county_states(session)
    imported_counties = {number for number, county in counties.items() if county.imported_at}
    runs = compute_runs(_count_links(session), imported_counties)
    changed_runs = runs ^ {Run._make(row) for row in session.execute(_SELECT_RUNS)}
    if changed_runs:
        _replace_rows(session, {run.row for run in changed_runs}, runs)
        mirror.revision += 1
    for number in {number for run in changed_runs for number in run.required_counties}:
        counties[number].revision = counties[number].coverage_revision = mirror.revision
    mirror.coverage_revision = mirror.revision


def update_coverage_if_stale(session: Session) -> None:
    mirror = lock_mirror(session)
    if mirror.coverage_revision < mirror.revision:
        update_coverage(session)


def get_county_coverage(session: Session, county_number: int) -> list[CoverageArea]:
    query = _SELECT_RUNS.where(TileRun.required_counties.contains([county_number]))
    runs_by_counties = defaultdict(list)
    for run in sorted(map(Run._make, session.execute(query))):
        runs_by_counties[run.required_counties].append((run.row, run.first_column, run.last_column))
    return [
        CoverageArea(counties=counties, runs=runs)
        for counties, runs in sorted(runs_by_counties.items())
    ]


def describe_tiles(session: Session, tiles: Sequence[Tile]) -> list[CorridorTile]:
    rows, columns = zip(*tiles, strict=True)
    area = {"south": min(rows), "north": max(rows), "west": min(columns), "east": max(columns)}
    runs = [Run._make(row) for row in session.connection().execute(_SELECT_RUNS_IN_AREA, area)]
    return [_describe_tile(tile, runs) for tile in tiles]


def _describe_tile(tile: Tile, runs: list[Run]) -> CorridorTile:
    for run in runs:
        if run.row == tile.row and run.first_column <= tile.column <= run.last_column:
            return CorridorTile(key=tile.key, county=run.county, is_complete=run.is_complete)
    # Within a county's bounds, a tile lacks a run only until that county is imported.
    is_abroad = not any(area.bounds.touches_tile(tile) for area in COUNTIES.values())
    return CorridorTile(key=tile.key, county=None, is_complete=is_abroad)


def _count_links(session: Session) -> list[TileLinkCount]:
    group = (LinkTile.tile_id, LinkTile.county)
    rows = session.execute(select(*group, func.count()).group_by(*group))
    return [TileLinkCount(Tile.from_id(tile_id), county, count) for tile_id, county, count in rows]


def _replace_rows(session: Session, tile_rows: set[int], runs: set[Run]) -> None:
    session.execute(delete(TileRun).where(TileRun.row.in_(tile_rows)))
    new_runs = [
        run._asdict() | {"required_counties": list(run.required_counties)}
        for run in sorted(runs)
        if run.row in tile_rows
    ]
    copy_rows(session, TileRun, new_runs)
