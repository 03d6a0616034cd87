"""Keeps imported counties current: NVDB's change feeds fill a queue of sequences to fetch again."""

from collections.abc import Callable, Collection
from datetime import datetime, timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.nvdb.client import NvdbClient, NvdbError
from app.nvdb.conversion import Conversion, convert_segments
from app.roads.coverage import update_coverage_if_stale
from app.roads.mirror import get_county_states, write_links
from app.roads.models import CountyState, QueuedSequence, StoredLink

POLL_INTERVAL = timedelta(minutes=10)
# NVDB keeps 30 days of changes. A county that is further behind is imported again.
MAX_FEED_GAP = timedelta(days=25)
# Allows for clock skew, and for a change that appears in a feed after its timestamp.
FEED_OVERLAP = timedelta(minutes=15)
# NVDB can resegment a large part of the country in a day, which is too much for a request each.
MAX_BATCH_SIZE = 100


def apply_all_changes(
    session: Session, nvdb: NvdbClient, get_current_time: Callable[[], datetime]
) -> None:
    """Polls the feeds and empties the queue, however long that takes."""
    poll_change_feeds(session, nvdb, get_current_time())
    while sequence_ids := get_next_batch(session):
        replace_sequences(session, nvdb, sequence_ids, get_current_time())
    update_coverage_if_stale(session)
    session.commit()


def is_poll_due(session: Session, now: datetime) -> bool:
    sync_times = _get_sync_times(session, now).values()
    return any(now - synced_at >= POLL_INTERVAL for synced_at in sync_times)


def poll_change_feeds(session: Session, nvdb: NvdbClient, now: datetime) -> None:
    sync_times = _get_sync_times(session, now)
    # No transaction stays open during a request to NVDB.
    session.commit()
    if not sync_times:
        return
    sequence_ids = nvdb.fetch_changed_sequence_ids(min(sync_times.values()) - FEED_OVERLAP)
    queue_sequences(session, sequence_ids, now)
    for county in sync_times:
        county.synced_at = now
    session.commit()


def queue_sequences(session: Session, sequence_ids: Collection[int], now: datetime) -> None:
    if sequence_ids:
        rows = [{"id": sequence_id, "queued_at": now} for sequence_id in sequence_ids]
        session.execute(insert(QueuedSequence).on_conflict_do_nothing(), rows)


def get_next_batch(session: Session) -> list[int]:
    """Returns the ids of the queued sequences to fetch next.

    A sequence that has failed comes last and alone, so that it cannot block the others.
    """
    columns = (QueuedSequence.failure_count, QueuedSequence.id)
    rows = session.execute(select(*columns).order_by(*columns).limit(MAX_BATCH_SIZE)).all()
    batch = [row for row in rows if row.failure_count == 0] or rows[:1]
    return [row.id for row in batch]


def replace_sequences(
    session: Session, nvdb: NvdbClient, sequence_ids: list[int], now: datetime
) -> None:
    """Replaces the links of `sequence_ids` and dequeues them. Nothing else deletes links."""
    is_in_batch = QueuedSequence.id.in_(sequence_ids)
    # No transaction stays open during a request to NVDB.
    session.commit()
    try:
        conversion = convert_segments(nvdb.fetch_sequence_segments(sequence_ids))
    except NvdbError:
        increment = update(QueuedSequence).values(failure_count=QueuedSequence.failure_count + 1)
        session.execute(increment.where(is_in_batch))
        session.commit()
        raise
    query = select(StoredLink.id).where(StoredLink.sequence_id.in_(sequence_ids))
    deleted_ids = _find_deleted_ids(set(session.scalars(query)), conversion)
    write_links(session, conversion.links, deleted_ids, now)
    session.execute(delete(QueuedSequence).where(is_in_batch))
    session.commit()


def get_mirror_age(session: Session, now: datetime) -> timedelta | None:
    """Returns how far the mirror is behind NVDB, or None before the first import has finished."""
    oldest_sync = select(func.min(CountyState.synced_at)).scalar_subquery()
    oldest_queued = select(func.min(QueuedSequence.queued_at)).scalar_subquery()
    current_at: datetime | None = session.scalar(select(func.least(oldest_sync, oldest_queued)))
    return now - current_at if current_at else None


def _find_deleted_ids(stored_ids: set[str], conversion: Conversion) -> list[str]:
    """A malformed segment keeps its link. One without an id might be any of the links."""
    if None in conversion.malformed_ids:
        return []
    converted_ids = [link.id for link in conversion.links]
    return sorted(stored_ids.difference(converted_ids, conversion.malformed_ids))


def _get_sync_times(session: Session, now: datetime) -> dict[CountyState, datetime]:
    """Omits the counties that are not imported or that the feeds cannot bring up to date."""
    return {
        county: county.synced_at
        for county in get_county_states(session).values()
        if county.synced_at and now - county.synced_at <= MAX_FEED_GAP
    }
