import logging
import time
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from itertools import chain

from sqlalchemy.orm import Session

from app.context import Context
from app.jobs import Job, try_advisory_lock
from app.nvdb.client import NvdbClient, NvdbError, open_nvdb_client
from app.roads.coverage import update_coverage_if_stale
from app.roads.importer import import_county, list_due_counties
from app.roads.mirror import create_mirror_if_missing, expire_tombstones
from app.roads.sync import get_next_batch, is_poll_due, poll_change_feeds, replace_sequences

logger = logging.getLogger(__name__)

# Shutdown waits for a running job, so hours of importing are spread over short runs.
MAX_RUN_DURATION = timedelta(seconds=20)
LOCK_POLL_SECONDS = 0.2


@contextmanager
def open_exclusive_session(context: Context) -> Iterator[Session]:
    """Waits until UPDATE_MIRROR_JOB is idle in every process, and suspends it for the block."""
    while True:
        with try_advisory_lock(context.engine, UPDATE_MIRROR_JOB.name) as is_acquired:
            if is_acquired:
                with context.open_session() as session:
                    create_mirror_if_missing(session)
                    yield session
                return
        time.sleep(LOCK_POLL_SECONDS)


def update_mirror(context: Context, nvdb: NvdbClient) -> None:
    """Does the work that is due, for up to MAX_RUN_DURATION. The next run continues it."""
    deadline = context.get_current_time() + MAX_RUN_DURATION
    with context.open_session() as session:
        create_mirror_if_missing(session)
        sync_steps = _sync_changes(context, session, nvdb)
        import_steps = _import_counties(context, session, nvdb)
        for _ in chain(sync_steps, import_steps):
            if context.get_current_time() >= deadline:
                return
        # This reads every link's tiles, so it does not follow each run of a long import.
        update_coverage_if_stale(session)
        session.commit()


def _sync_changes(context: Context, session: Session, nvdb: NvdbClient) -> Iterator[None]:
    """Yields after each batch of sequences."""
    if is_poll_due(session, context.get_current_time()):
        with _log_nvdb_error("Polling the change feeds"):
            poll_change_feeds(session, nvdb, context.get_current_time())
    with _log_nvdb_error("Replacing sequences"):
        while sequence_ids := get_next_batch(session):
            replace_sequences(session, nvdb, sequence_ids, context.get_current_time())
            yield


def _import_counties(context: Context, session: Session, nvdb: NvdbClient) -> Iterator[object]:
    """Yields after each page and each county."""
    for county_number in list_due_counties(session, context.get_current_time()):
        with _log_nvdb_error(f"The import of county {county_number}"):
            yield from import_county(session, nvdb, county_number, context.get_current_time)
        yield None


@contextmanager
def _log_nvdb_error(operation: str) -> Iterator[None]:
    """Lets the run continue. A later run repeats `operation`."""
    try:
        yield
    except NvdbError as error:
        logger.error("%s failed: %s", operation, error)


def _run_mirror_update(context: Context) -> None:
    with open_nvdb_client(context.settings) as nvdb:
        update_mirror(context, nvdb)


def _run_tombstone_expiry(context: Context) -> None:
    with context.open_session() as session:
        expire_tombstones(session, context.get_current_time())
        session.commit()


UPDATE_MIRROR_JOB = Job("update_mirror", timedelta(seconds=30), _run_mirror_update)
EXPIRE_TOMBSTONES_JOB = Job("expire_tombstones", timedelta(days=1), _run_tombstone_expiry)
