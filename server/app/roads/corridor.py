"""Serves the links of the tiles ahead of a phone."""

from math import dist

from sqlalchemy import Integer, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from app.errors import InvalidRequestError
from app.roads.changes import SELECT_DEPARTED_LINKS, decode_since, encode_token, merge_changes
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

_TILES = (
    func.unnest(bindparam("tile_ids", type_=ARRAY(Integer)))
    .table_valued("id", with_ordinality="position")
    .render_derived()
)
# WITH TIES completes the tile in which the rows reach link_count.
_SELECT_LINKS = (
    select(LinkTile.tile_id, StoredLink.id, StoredLink.document)
    .join_from(_TILES, LinkTile, LinkTile.tile_id == _TILES.c.id)
    .join(StoredLink)
    .where(StoredLink.revision > bindparam("since_revision"))
    .order_by(_TILES.c.position)
    .fetch(bindparam("link_count"), with_ties=True)
)
_SELECT_TOMBSTONES = SELECT_DEPARTED_LINKS.where(
    Tombstone.revision > bindparam("since_revision"),
    Tombstone.tile_ids.overlap(bindparam("tile_ids")),
)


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

    parameters = {"tile_ids": tile_ids, "since_revision": since_revision or 0}
    link_rows = session.execute(_SELECT_LINKS, parameters | {"link_count": TARGET_LINK_COUNT}).all()
    if len(link_rows) >= TARGET_LINK_COUNT:
        last_tile = Tile.from_id(link_rows[-1].tile_id)
        descriptions = descriptions[: tiles.index(last_tile) + 1]
        parameters["tile_ids"] = tile_ids[: tile_ids.index(last_tile.id) + 1]

    rows = [(link_id, document) for _, link_id, document in link_rows]
    if since_revision is not None:
        rows += session.execute(_SELECT_TOMBSTONES, parameters)
    changes = merge_changes(rows)
    return Corridor(
        links=[],
        tiles=descriptions,
        deleted_ids=changes.deleted_ids,
        is_delta=since_revision is not None,
        change_token=encode_token(mirror, mirror.revision),
    ).encode_with_links(changes.documents)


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
