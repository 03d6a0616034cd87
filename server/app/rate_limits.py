"""Fixed-window rate limits, counted in PostgreSQL so that all server processes share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from app.context import Context
from app.database import Base
from app.errors import RateLimitedError
from app.hashing import compute_keyed_hash
from app.jobs import Job


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


def enforce_rate_limit(session: Session, context: Context, limit: RateLimit, subject: str) -> None:
    """Counts one request by `subject` and raises RateLimitedError if it exceeds `limit`.

    Commits `session`, so that a request that fails later still counts. Call it before any write.
    """
    now = context.get_current_time()
    has_expired = RateLimitCounter.expires_at <= now
    request_count, expires_at = session.execute(
        insert(RateLimitCounter)
        .values(
            key=_get_counter_key(context, limit, subject),
            request_count=1,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((has_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case(
                    (has_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    ).one()
    session.commit()
    if request_count > limit.max_count:
        raise RateLimitedError(
            f"Rate limit {limit.name} allows {limit.max_count} requests in {limit.window}",
            headers={"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
        )


def reset_rate_limit(session: Session, context: Context, limit: RateLimit, subject: str) -> None:
    key = _get_counter_key(context, limit, subject)
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))


def _get_counter_key(context: Context, limit: RateLimit, subject: str) -> bytes:
    return compute_keyed_hash(context.settings, f"{limit.name}:{subject}")


def delete_expired_counters(context: Context) -> None:
    with context.engine.begin() as connection:
        now = context.get_current_time()
        connection.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))


DELETE_EXPIRED_COUNTERS_JOB = Job(
    "delete-expired-counters", timedelta(hours=1), delete_expired_counters
)
