"""Periodic jobs. Every server process schedules them; one process at a time runs each."""

from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import Engine, func, select

from app.context import Context


@dataclass(frozen=True)
class Job:
    name: str
    interval: timedelta
    run: Callable[[Context], object]


@contextmanager
def try_advisory_lock(engine: Engine, name: str) -> Iterator[bool]:
    """Yields whether the lock `name` was acquired. PostgreSQL releases it if the process dies."""
    key = func.hashtextextended(name, 0)
    # Autocommit, because a transaction left open for a long job would block vacuuming.
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        is_acquired = bool(connection.scalar(select(func.pg_try_advisory_lock(key))))
        try:
            yield is_acquired
        finally:
            if is_acquired:
                connection.execute(select(func.pg_advisory_unlock(key)))


def run_job(context: Context, job: Job) -> None:
    """Runs `job` unless another process is running it."""
    with try_advisory_lock(context.engine, job.name) as is_acquired:
        if is_acquired:
            job.run(context)


@contextmanager
def schedule_jobs(context: Context, jobs: Iterable[Job]) -> Iterator[None]:
    """Runs each of `jobs` immediately and then at its interval, until the block exits."""
    scheduler = BackgroundScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            run_job,
            "interval",
            args=(context, job),
            name=job.name,
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
