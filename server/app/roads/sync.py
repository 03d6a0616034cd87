"""Keeps imported counties current: NVDB's change feeds fill a queue of sequences to fetch again."""

from collections.abc import Callable, Collection
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.nvdb.client import NvdbClient, NvdbError
from app.nvdb.conversion import convert_segments
from app.roads.coverage import update_coverage_if_stale
from app.roads.mirror import get_county_states, write_links
from app.roads.models import CountyState, QueuedSequence, StoredLink

POLL_INTERVAL = timedelta(minutes=10)
# NVDB keeps 30 days of changes. A county that is further behind is imported again.
MAX_FEED_GAP = timedelta(days=25)
# Allows for clock skew, and for a change that appears in a feed after its timestamp.
FEED_OVERLAP = timedelta(minutes=15)


def apply_all_changes(
    session: Session, nvdb: NvdbClient, get_current_time: Callable[[], datetime]
) -> None:
    """Polls the feeds and empties the queue, however long that takes."""
    poll_change_feeds(session, nvdb, get_current_time())
    while sequence := get_next_sequence(session):
        replace_sequence(session, nvdb, sequence, get_current_time())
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


def get_next_sequence(session: Session) -> QueuedSequence | None:
    """A sequence that has failed comes last, so that it cannot block the others."""
    order = (QueuedSequence.failure_count, QueuedSequence.id)
    return session.scalar(select(QueuedSequence).order_by(*order).limit(1))


def replace_sequence(
    session: Session, nvdb: NvdbClient, sequence: QueuedSequence, now: datetime
) -> None:
    """Replaces the links of `sequence` and dequeues it. Nothing else deletes links."""
    session.commit()
    try:
        conversion = convert_segments(nvdb.fetch_sequence_segments(sequence.id))
    except NvdbError:
        sequence.failure_count += 1
        session.commit()
        raise
    stored_ids = session.scalars(select(StoredLink.id).filter_by(sequence_id=sequence.id))
    missing_ids = set(stored_ids) - {link.id for link in conversion.links}
    # A malformed segment might be any of the missing links.
    deleted_ids = [] if conversion.malformed_count else sorted(missing_ids)
    write_links(session, conversion.links, deleted_ids, now)
    session.delete(sequence)
    session.commit()


def get_mirror_age(session: Session, now: datetime) -> timedelta | None:
    """Returns how far the mirror is behind NVDB, or None before the first import has finished."""
    oldest_sync = select(func.min(CountyState.synced_at)).scalar_subquery()
    oldest_queued = select(func.min(QueuedSequence.queued_at)).scalar_subquery()
    current_at: datetime | None = session.scalar(select(func.least(oldest_sync, oldest_queued)))
    return now - current_at if current_at else None


def _get_sync_times(session: Session, now: datetime) -> dict[CountyState, datetime]:
    """Omits the counties that are not imported or that the feeds cannot bring up to date."""
    return {
        county: county.synced_at
        for county in get_county_states(session).values()
        if county.synced_at and now - county.synced_at <= MAX_FEED_GAP
    }
