from datetime import timedelta

import pytest
from sqlalchemy import select

from app.errors import RateLimitedError
from app.rate_limits import RateLimit, RateLimitCounter, delete_expired_counters, enforce_rate_limit
from tests.api import send_concurrently

LIMIT = RateLimit("test", 1, timedelta(seconds=60))


def is_admitted(context, subject="subject"):
    """Uses a new session each time, as separate server processes do."""
    with context.open_session() as session:
        try:
            enforce_rate_limit(session, context, LIMIT, subject)
        except RateLimitedError:
            return False
    return True


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(59, False), (60, True)])
def test_count_restarts_after_the_window(context, clock, elapsed_seconds, expected):
    is_admitted(context)
    clock.advance(seconds=elapsed_seconds)

    assert is_admitted(context) is expected


def test_subjects_are_counted_separately(context):
    assert [is_admitted(context, subject) for subject in ("a", "b", "a")] == [True, True, False]


def test_error_states_the_remaining_seconds(context, session, clock):
    is_admitted(context)
    clock.advance(seconds=15)

    with pytest.raises(RateLimitedError) as error:
        enforce_rate_limit(session, context, LIMIT, "subject")

    assert error.value.headers == {"Retry-After": "45"}


def test_concurrent_requests_are_all_counted(app):
    body = {"email": "worker@example.com", "password": "wrong-password"}
    requests = [{"method": "POST", "url": "/auth/login", "json": body}] * 20

    assert send_concurrently(app, requests) == [401] * 10 + [429] * 10


def test_cleanup_deletes_only_expired_counters(context, session, clock):
    is_admitted(context, "expired")
    clock.advance(seconds=60)
    is_admitted(context, "current")

    delete_expired_counters(context)

    assert session.scalars(select(RateLimitCounter.expires_at)).all() == [clock.now + LIMIT.window]
