"""Reads and writes the mirror's revisions, links and tombstones."""

from collections.abc import Collection
from datetime import datetime, timedelta
from hashlib import blake2b
from secrets import token_hex
from typing import Any, NamedTuple

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from app.roads.bulk_sql import copy_rows, match_ids
from app.roads.counties import COUNTIES
from app.roads.models import CountyState, LinkTile, Mirror, StoredLink, Tombstone
from app.roads.schemas import RoadLink
from app.roads.tiles import Bounds

TOMBSTONE_RETENTION = timedelta(days=90)

_SELECT_MIRROR = select(Mirror)


class _PreviousLink(NamedTuple):
    county: int
    content_hash: bytes
    document_bytes: int
    tile_ids: list[int]


def get_mirror(session: Session) -> Mirror:
    """Readers call this first: every revision up to the returned one is visible afterwards."""
    return session.scalar(_SELECT_MIRROR) or Mirror(id="empty", revision=0, expired_revision=0)


def create_mirror_if_missing(session: Session) -> None:
    """The caller holds the advisory lock of the mirror's job."""
    if session.scalar(_SELECT_MIRROR) is None:
        session.add(Mirror(id=token_hex(6)))
    missing_numbers = COUNTIES.keys() - get_county_states(session).keys()
    session.add_all(CountyState(number=number) for number in missing_numbers)
    session.commit()


def lock_mirror(session: Session) -> Mirror:
    """Blocks other writers until the transaction ends."""
    query = _SELECT_MIRROR.with_for_update().execution_options(populate_existing=True)
    return session.scalars(query).one()


def get_county_states(session: Session) -> dict[int, CountyState]:
    query = select(CountyState).execution_options(populate_existing=True)
    return {state.number: state for state in session.scalars(query)}


def write_links(
    session: Session, links: Collection[RoadLink], deleted_ids: Collection[str], now: datetime
) -> None:
    """Stores `links` and deletes `deleted_ids`. Each actual change gets a revision of its own."""
    mirror = lock_mirror(session)
    counties = get_county_states(session)
    changes: dict[str, RoadLink | None] = dict.fromkeys(deleted_ids)
    changes.update((link.id, link) for link in links)
    previous_links = _get_previous_links(session, changes.keys())
    replaced_ids, link_rows, tile_rows = [], [], []

    for link_id, link in changes.items():
        previous = previous_links.get(link_id)
        content_hash = _hash_content(link) if link else None
        if content_hash == (previous.content_hash if previous else None):
            continue
        mirror.revision += 1
        tile_ids = _list_tile_ids(link) if link else []
        if previous:
            replaced_ids.append(link_id)
            _count_change(counties[previous.county], mirror.revision, -1, -previous.document_bytes)
            if not link or link.county != previous.county or set(previous.tile_ids) - set(tile_ids):
                session.add(_create_tombstone(link_id, previous, mirror.revision, now))
        if link:
            row = _create_link_row(link, mirror.revision) | {"content_hash": content_hash}
            link_rows.append(row)
            for tile_id in tile_ids:
                tile_rows.append({"link_id": link_id, "tile_id": tile_id, "county": link.county})
            _count_change(counties[link.county], mirror.revision, 1, len(row["document"].encode()))

    session.execute(delete(StoredLink).where(match_ids(StoredLink.id, replaced_ids)))
    copy_rows(session, StoredLink, link_rows)
    copy_rows(session, LinkTile, tile_rows)


def expire_tombstones(session: Session, now: datetime) -> None:
    """Expires the tokens that need old tombstones, and deletes those that the last call expired.

    The delay lets a request that has just accepted such a token read all its tombstones.
    """
    is_old = Tombstone.created_at < now - TOMBSTONE_RETENTION
    last_old_revision = session.scalar(select(func.max(Tombstone.revision)).where(is_old))
    if last_old_revision is None:
        return
    mirror = lock_mirror(session)
    session.execute(delete(Tombstone).where(Tombstone.revision <= mirror.expired_revision))
    mirror.expired_revision = max(mirror.expired_revision, last_old_revision)


def _get_previous_links(session: Session, link_ids: Collection[str]) -> dict[str, _PreviousLink]:
    tile_ids = select(func.array_agg(LinkTile.tile_id)).where(LinkTile.link_id == StoredLink.id)
    query = select(
        StoredLink.id,
        StoredLink.county,
        StoredLink.content_hash,
        func.octet_length(StoredLink.document),
        tile_ids.scalar_subquery(),
    ).where(match_ids(StoredLink.id, link_ids))
    return {link_id: _PreviousLink._make(values) for link_id, *values in session.execute(query)}


def _hash_content(link: RoadLink) -> bytes:
    """Omits `changed_at`, because NVDB often renews a segment's date and nothing else."""
    return blake2b(link.model_dump_json(exclude={"changed_at"}).encode(), digest_size=16).digest()


def _list_tile_ids(link: RoadLink) -> list[int]:
    return [tile.id for tile in Bounds.from_geometry(link.geometry).list_tiles()]


def _count_change(county: CountyState, revision: int, link_delta: int, byte_delta: int) -> None:
    county.revision = revision
    county.link_count += link_delta
    county.document_bytes += byte_delta


def _create_tombstone(
    link_id: str, previous: _PreviousLink, revision: int, now: datetime
) -> Tombstone:
    return Tombstone(
        revision=revision,
        link_id=link_id,
        county=previous.county,
        tile_ids=previous.tile_ids,
        created_at=now,
    )


def _create_link_row(link: RoadLink, revision: int) -> dict[str, Any]:
    part = link.reference_part
    return {
        "id": link.id,
        "revision": revision,
        "sequence_id": link.sequence_id,
        "county": link.county,
        "municipality_number": link.municipality_number,
        "road_category": link.road_category,
        "phase": link.phase,
        "road_number": link.road_number,
        "section": link.section,
        "subsection": link.subsection,
        "part_kind": part.kind if part else None,
        "part_number": part.number if part else None,
        "anchor_meter": part.anchor_meter if part else None,
        "from_meter": link.from_meter,
        "to_meter": link.to_meter,
        "document": link.model_dump_json(),
    }
