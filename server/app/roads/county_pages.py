"""Serves a county, or its changes, in pages ordered by revision.

A link that changes during a download moves to the end of that order, so it is sent again.
"""

from bisect import bisect_left
from itertools import accumulate
from typing import NamedTuple

from sqlalchemy import ColumnElement, func, select, union_all
from sqlalchemy.orm import Session

from app.roads.changes import (
    SELECT_DEPARTED_LINKS,
    decode_since,
    decode_token,
    encode_token,
    has_history_since,
)
from app.roads.counties import COUNTIES
from app.roads.coverage import get_county_coverage
from app.roads.errors import CountyNotFoundError, CountyNotImportedError
from app.roads.mirror import get_mirror
from app.roads.models import CountyState, Mirror, StoredLink, Tombstone
from app.roads.schemas import CountyPage

MAX_PAGE_CHANGE_COUNT = 1000
TARGET_PAGE_CHARACTER_COUNT = 400_000


class _Cursor(NamedTuple):
    # The phone has the coverage, the links and the tombstones up to these revisions.
    coverage_revision: int
    link_revision: int
    tombstone_revision: int
    sent_count: int = 0
    total_count: int = 0


class _Change(NamedTuple):
    link_id: str
    document: str | None
    revision: int


def encode_county_page(
    session: Session, county_number: int, since: str | None, encoded_cursor: str | None
) -> str:
    """Returns a CountyPage as JSON. `encoded_cursor` takes precedence over `since`."""
    county = _get_imported_county(session, county_number)
    mirror = get_mirror(session)
    cursor = _decode_cursor(mirror, county, encoded_cursor)
    starts_full_reload = False
    if cursor is None:
        since_revision = None if encoded_cursor else decode_since(mirror, since, county.revision)
        starts_full_reload = since_revision is None
        cursor = _create_cursor(session, county, since_revision)

    rows, has_more = _read_page(session, county, cursor)
    # A link can have several tombstones, or a tombstone and a row of its own.
    documents = {row.link_id: row.document for row in rows}
    page = CountyPage(
        links=[],
        deleted_ids=[link_id for link_id, document in documents.items() if document is None],
        starts_full_reload=starts_full_reload,
        progress=100,
        next_cursor=None,
        change_token=None,
        coverage=None,
    )
    if has_more:
        cursor = _advance_cursor(cursor, rows)
        page.next_cursor = encode_token(mirror, *cursor)
        # Changes during the download are not part of total_count.
        page.progress = 100 * cursor.sent_count // max(cursor.total_count, cursor.sent_count + 1)
    else:
        page.change_token = encode_token(mirror, county.revision)
        if county.coverage_revision > cursor.coverage_revision:
            page.coverage = get_county_coverage(session, county.number)
    return page.encode_with_links(filter(None, documents.values()))


def _get_imported_county(session: Session, county_number: int) -> CountyState:
    if county_number not in COUNTIES:
        raise CountyNotFoundError(f"County {county_number} does not exist")
    county = session.get(CountyState, county_number)
    if county is None or county.imported_at is None:
        raise CountyNotImportedError(f"County {county_number} is not imported from NVDB yet")
    return county


def _decode_cursor(mirror: Mirror, county: CountyState, text: str | None) -> _Cursor | None:
    numbers = decode_token(mirror, text, len(_Cursor._fields))
    if numbers is None:
        return None
    cursor = _Cursor._make(numbers)
    return cursor if has_history_since(mirror, cursor.tombstone_revision, county.revision) else None


def _create_cursor(session: Session, county: CountyState, since_revision: int | None) -> _Cursor:
    if since_revision is None:
        cursor = _Cursor(coverage_revision=0, link_revision=0, tombstone_revision=county.revision)
        return cursor._replace(total_count=county.link_count)
    cursor = _Cursor(since_revision, since_revision, since_revision)
    counts = [
        session.scalars(select(func.count()).where(condition)).one()
        for condition in (_match_links(county, cursor), _match_tombstones(county, cursor))
    ]
    return cursor._replace(total_count=sum(counts))


def _advance_cursor(cursor: _Cursor, rows: list[_Change]) -> _Cursor:
    return cursor._replace(
        link_revision=rows[-1].revision,
        tombstone_revision=max(cursor.tombstone_revision, rows[-1].revision),
        sent_count=cursor.sent_count + len(rows),
    )


def _match_links(county: CountyState, cursor: _Cursor) -> ColumnElement[bool]:
    return (StoredLink.county == county.number) & (StoredLink.revision > cursor.link_revision)


def _match_tombstones(county: CountyState, cursor: _Cursor) -> ColumnElement[bool]:
    return (Tombstone.county == county.number) & (Tombstone.revision > cursor.tombstone_revision)


def _read_page(
    session: Session, county: CountyState, cursor: _Cursor
) -> tuple[list[_Change], bool]:
    """Returns the changes after `cursor` that fit in a page, and whether more follow."""
    limit = MAX_PAGE_CHANGE_COUNT + 1
    links = select(StoredLink.id, StoredLink.document, StoredLink.revision)
    tombstones = SELECT_DEPARTED_LINKS.add_columns(Tombstone.revision)
    # One statement, so that links and tombstones come from the same snapshot.
    query = union_all(
        links.where(_match_links(county, cursor)).order_by(StoredLink.revision).limit(limit),
        tombstones.where(_match_tombstones(county, cursor))
        .order_by(Tombstone.revision)
        .limit(limit),
    )
    rows = [_Change._make(row) for row in session.execute(query.order_by("revision").limit(limit))]
    page_sizes = list(accumulate(len(row.document or "") for row in rows))
    row_count = min(bisect_left(page_sizes, TARGET_PAGE_CHARACTER_COUNT) + 1, MAX_PAGE_CHANGE_COUNT)
    return rows[:row_count], len(rows) > row_count
