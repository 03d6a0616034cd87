"""Imports whole counties from NVDB. Each page commits with its cursor, so an import resumes."""

import logging
from collections.abc import Callable, Iterator
from datetime import datetime, timedelta

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from app.nvdb.client import NvdbClient, NvdbError
from app.nvdb.conversion import convert_segments
from app.nvdb.schemas import SegmentPage
from app.roads.bulk_sql import match_ids
from app.roads.coverage import update_coverage
from app.roads.mirror import get_county_states, write_links
from app.roads.models import (
    CountyImport,
    CountyState,
    StoredLink,
    StoredMunicipality,
    UnconfirmedLink,
)
from app.roads.sync import MAX_FEED_GAP, queue_sequences

logger = logging.getLogger(__name__)

# NVDB does not promise that every change appears in its feeds.
REIMPORT_INTERVAL = timedelta(days=14)
IMPORT_RETRY_DELAY = timedelta(minutes=15)
# An older import starts over, so that a cursor that NVDB rejects is not retried forever.
MAX_IMPORT_DURATION = timedelta(days=1)
# Edits during an import make the number of segments differ from the announced total.
MIN_RECEIVED_SHARE = 0.9
# A larger share means that NVDB has changed its format.
MAX_MALFORMED_SHARE = 0.5


def list_due_counties(session: Session, now: datetime) -> list[int]:
    """Returns the counties to import: missing ones first, and those that have failed last."""
    counties = [county for county in get_county_states(session).values() if _is_due(county, now)]
    counties.sort(
        key=lambda county: (bool(county.import_failed_at), bool(county.imported_at), county.number)
    )
    return [county.number for county in counties]


def import_county(
    session: Session, nvdb: NvdbClient, county_number: int, get_current_time: Callable[[], datetime]
) -> Iterator[CountyImport]:
    """Starts or resumes an import, and yields its state after each page."""
    county = session.get_one(CountyState, county_number)
    try:
        county_import = _start_or_resume_import(session, nvdb, county_number, get_current_time())
        while True:
            page = nvdb.fetch_county_page(county_number, county_import.cursor)
            _store_page(session, county_import, page, get_current_time())
            if page.next_cursor is None:
                break
            session.commit()
            yield county_import
        _finish_import(session, county, county_import, page, get_current_time())
    except NvdbError:
        county.import_failed_at = get_current_time()
        session.commit()
        raise
    session.commit()
    yield county_import


def _is_due(county: CountyState, now: datetime) -> bool:
    if county.import_failed_at and now - county.import_failed_at < IMPORT_RETRY_DELAY:
        return False
    if county.imported_at is None or county.synced_at is None:
        return True
    return now - county.imported_at > REIMPORT_INTERVAL or now - county.synced_at > MAX_FEED_GAP


def _start_or_resume_import(
    session: Session, nvdb: NvdbClient, county_number: int, now: datetime
) -> CountyImport:
    session.execute(delete(CountyImport).where(CountyImport.started_at < now - MAX_IMPORT_DURATION))
    county_import = session.get(CountyImport, county_number)
    # No transaction stays open during a request to NVDB.
    session.commit()
    if county_import is None:
        _import_municipalities(session, nvdb, county_number)
        county_import = CountyImport(county=county_number, started_at=now)
        session.add(county_import)
        links = select(StoredLink.county, StoredLink.id, StoredLink.sequence_id)
        session.execute(
            insert(UnconfirmedLink).from_select(
                ["county", "link_id", "sequence_id"], links.filter_by(county=county_number)
            )
        )
        session.commit()
    return county_import


def _import_municipalities(session: Session, nvdb: NvdbClient, county_number: int) -> None:
    """Keeps former municipalities, because saved references on phones still have their numbers."""
    for municipality in nvdb.fetch_municipalities():
        if municipality.county == county_number:
            session.merge(StoredMunicipality(**municipality.model_dump()))


def _store_page(
    session: Session, county_import: CountyImport, page: SegmentPage, now: datetime
) -> None:
    conversion = convert_segments(page.segments)
    write_links(session, conversion.links, deleted_ids=[], now=now)
    session.execute(
        delete(UnconfirmedLink).where(
            UnconfirmedLink.county == county_import.county,
            match_ids(UnconfirmedLink.link_id, [link.id for link in conversion.links]),
        )
    )
    if county_import.cursor is None:
        county_import.total_count = page.total_count
    county_import.cursor = page.next_cursor
    county_import.received_count += len(page.segments)
    county_import.malformed_count += len(conversion.malformed_ids)


def _finish_import(
    session: Session,
    county: CountyState,
    county_import: CountyImport,
    last_page: SegmentPage,
    now: datetime,
) -> None:
    query = select(UnconfirmedLink.sequence_id).filter_by(county=county.number).distinct()
    unconfirmed_sequence_ids = session.scalars(query).all()
    session.delete(county_import)
    summary = (
        f"{county_import.received_count} of {county_import.total_count} segments received, "
        f"{county_import.malformed_count} malformed"
    )
    if not _is_complete(county_import, last_page):
        raise NvdbError(f"The import of county {county.number} is incomplete: {summary}")

    # A link that the pages lacked is deleted only if its own sequence lacks it too.
    queue_sequences(session, unconfirmed_sequence_ids, now)
    county.imported_at = county.synced_at = county_import.started_at
    county.import_failed_at = None
    update_coverage(session)
    logger.info("Imported county %d: %s", county.number, summary)


def _is_complete(county_import: CountyImport, last_page: SegmentPage) -> bool:
    received_count, total_count = county_import.received_count, county_import.total_count
    return (
        received_count > 0
        and not last_page.is_premature_end(received_count, total_count)
        and received_count >= (total_count or 0) * MIN_RECEIVED_SHARE
        and county_import.malformed_count <= received_count * MAX_MALFORMED_SHARE
    )
