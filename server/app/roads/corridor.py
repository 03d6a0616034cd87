"""Serves the links of the tiles ahead of a phone."""

from functools import cache
from math import dist

from sqlalchemy import BigInteger, Executable, Integer, bindparam, func, select, union
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from app.errors import InvalidRequestError
from app.roads.changes import SELECT_DEPARTED_LINKS, decode_since, encode_token
from app.roads.coverage import describe_tiles
from app.roads.mirror import get_mirror
from app.roads.models import LinkTile, StoredLink, Tombstone
from app.roads.schemas import Corridor
from app.roads.tiles import Bounds, Tile

MAX_TILE_COUNT = 128
MAX_WIDTH_DEGREES = 2
MAX_HEIGHT_DEGREES = 1
# A response ends with the tile in which it reaches this count, so that a phone parses it quickly.
TARGET_LINK_COUNT = 1500


def select_tiles(bbox: str, tile_keys: str | None) -> list[Tile]:
    """Returns the tiles of `tile_keys` in their order, or those of `bbox` from its centre."""
    bounds = _parse_bbox(bbox)
    if tile_keys is None:
        center = (bounds.rows[len(bounds.rows) // 2], bounds.columns[len(bounds.columns) // 2])
        tiles = sorted(bounds.list_tiles(), key=lambda tile: dist(tile, center))
    else:
        tiles = list(dict.fromkeys(map(Tile.from_key, tile_keys.split(","))))
    if len(tiles) > MAX_TILE_COUNT:
        raise InvalidRequestError(
            f"The request covers {len(tiles)} tiles; the maximum is {MAX_TILE_COUNT}"
        )
    for tile in tiles:
        if not bounds.touches_tile(tile):
            raise InvalidRequestError(f"tiles: {tile.key} lies outside bbox")
    return tiles


def encode_corridor(session: Session, tiles: list[Tile], since: str | None) -> str:
    """Returns a Corridor as JSON."""
    mirror = get_mirror(session)
    since_revision = decode_since(mirror, since, mirror.revision)
    descriptions = describe_tiles(session, tiles)
    tile_ids = [tile.id for tile, item in zip(tiles, descriptions, strict=True) if item.is_complete]

    # Unlike the session, the connection skips the ORM's result processing.
    connection = session.connection()
    changes = connection.execute(
        _build_changes_query(),
        {"tile_ids": tile_ids, "since_revision": since_revision, "link_count": TARGET_LINK_COUNT},
    ).one()
    if changes.last_position is not None:
        last_tile = Tile.from_id(tile_ids[changes.last_position - 1])
        descriptions = descriptions[: tiles.index(last_tile) + 1]
    return Corridor(
        links=[],
        tiles=descriptions,
        deleted_ids=changes.deleted_ids or [],
        is_delta=since_revision is not None,
        change_token=encode_token(mirror, mirror.revision),
    ).encode_with_links([changes.documents or ""])


@cache
def _build_changes_query() -> Executable:
    """Selects a single row, because handling a row per link in Python limits the throughput.

    `documents` is comma-separated. `last_position` counts from 1 in `tile_ids`, and is null unless
    the links reach `link_count`. A null `since_revision` selects all links and no tombstone.
    """
    tile_ids = bindparam("tile_ids", type_=ARRAY(Integer))
    since_revision = bindparam("since_revision", type_=BigInteger)
    link_count = bindparam("link_count", type_=Integer)
    tiles = func.unnest(tile_ids).table_valued("id", with_ordinality="position").render_derived()
    links = (
        select(tiles.c.position, StoredLink.id, StoredLink.document)
        .join_from(tiles, LinkTile, LinkTile.tile_id == tiles.c.id)
        .join(StoredLink)
        .where(StoredLink.revision > func.coalesce(since_revision, 0))
        .order_by(tiles.c.position)
        # WITH TIES completes the last tile.
        .fetch(link_count, with_ties=True)
        .cte()
    )
    last_position = select(func.max(links.c.position)).having(func.count() >= link_count)
    served_tile_ids = select(func.array_agg(tiles.c.id)).where(
        tiles.c.position <= func.coalesce(last_position.scalar_subquery(), MAX_TILE_COUNT)
    )
    departed_links = SELECT_DEPARTED_LINKS.where(
        Tombstone.revision > since_revision,
        Tombstone.tile_ids.overlap(served_tile_ids.scalar_subquery()),
    )
    link_id, document = union(select(links.c.id, links.c.document), departed_links).subquery().c
    return select(
        # Adjacent links of a sequence are similar, so this order compresses best.
        func.string_agg(document, ",").aggregate_order_by(link_id).label("documents"),
        func.array_agg(link_id).filter(document.is_(None)).label("deleted_ids"),
        last_position.label("last_position"),
    )


def _parse_bbox(bbox: str) -> Bounds:
    try:
        west, south, east, north = map(float, bbox.split(","))
    except ValueError as error:
        raise InvalidRequestError("bbox must be four numbers: west,south,east,north") from error
    if not (-180 <= west <= east <= 180 and -90 <= south <= north <= 90):
        raise InvalidRequestError(
            "bbox must satisfy -180 <= west <= east <= 180 and -90 <= south <= north <= 90"
        )
    if east - west > MAX_WIDTH_DEGREES or north - south > MAX_HEIGHT_DEGREES:
        raise InvalidRequestError(
            f"bbox exceeds {MAX_WIDTH_DEGREES}° of longitude or {MAX_HEIGHT_DEGREES}° of latitude"
        )
    return Bounds(west, south, east, north)
