"""Mail is stored with the request's transaction and sent afterwards by a job, with retries."""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from email.message import EmailMessage
from typing import TypeVar

from sqlalchemy import select, update
from sqlalchemy.orm import Mapped, Session, mapped_column

from app.context import Context
from app.database import Base

logger = logging.getLogger(__name__)

OUTBOX_POLL_INTERVAL = timedelta(seconds=2)
FIRST_RETRY_DELAY_SECONDS = 30
MAX_RETRY_DELAY_SECONDS = 15 * 60


class OutboxRow(Base):
    """A row from which one message is composed."""

    __abstract__ = True

    id: Mapped[int] = mapped_column(primary_key=True, sort_order=-1)
    # Null if nothing remains to be sent.
    send_at: Mapped[datetime | None] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)


RowT = TypeVar("RowT", bound=OutboxRow)


def send_due_mail(
    context: Context,
    model: type[RowT],
    compose_message: Callable[[Session, Context, RowT], EmailMessage],
) -> None:
    """Sends the due rows of `model`. Stops at the first failure, which can take a full timeout."""
    with context.open_session() as session:
        while (row := _claim_due_row(session, model, context.get_current_time())) is not None:
            message = compose_message(session, context, row)
            session.commit()
            try:
                context.send_mail(message)
            except OSError as error:
                logger.warning(
                    "Sending %s %d failed, next attempt at %s: %r",
                    model.__name__,
                    row.id,
                    row.send_at,
                    error,
                )
                return
            session.execute(update(model).where(model.id == row.id).values(send_at=None))
            session.commit()


def _claim_due_row(session: Session, model: type[RowT], now: datetime) -> RowT | None:
    """Commits the retry time before the attempt, so that a crash neither loses nor blocks mail."""
    row = session.scalar(
        select(model)
        .where(model.send_at <= now)
        .order_by(model.attempt_count, model.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if row is not None:
        delay = min(FIRST_RETRY_DELAY_SECONDS * 2**row.attempt_count, MAX_RETRY_DELAY_SECONDS)
        row.send_at = now + timedelta(seconds=delay)
        row.attempt_count += 1
        session.commit()
    return row
