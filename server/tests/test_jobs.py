from dataclasses import replace
from datetime import timedelta
from queue import Queue
from unittest.mock import Mock

import pytest
from sqlalchemy import text

from app.jobs import Job, run_job, schedule_jobs, try_advisory_lock
from app.quotes.jobs import SEND_QUOTES_JOB
from tests.api import request_quote


@pytest.mark.parametrize(("held_lock", "expected_run_count"), [("job", 0), ("other-job", 1)])
def test_job_is_skipped_only_while_its_own_lock_is_held(context, held_lock, expected_run_count):
    job = Job("job", timedelta(hours=1), Mock())

    with try_advisory_lock(context.engine, held_lock):
        run_job(context, job)

    assert job.run.call_count == expected_run_count


def test_failed_job_releases_its_lock(context, session):
    with pytest.raises(RuntimeError):
        run_job(context, Job("job", timedelta(hours=1), Mock(side_effect=RuntimeError)))

    lock_count = session.scalar(
        text(
            "SELECT count(*) FROM pg_locks JOIN pg_database ON pg_database.oid = database "
            "WHERE locktype = 'advisory' AND datname = current_database()"
        )
    )
    assert lock_count == 0


def test_scheduler_sends_a_stored_quote(context, trial_client):
    request_quote(trial_client)
    messages = Queue()

    with schedule_jobs(replace(context, send_mail=messages.put), [SEND_QUOTES_JOB]):
        message = messages.get(timeout=30)

    assert message["Subject"] == "Quote request from worker@example.com"
