"""Mail is stored with the request's transaction and sent afterwards, with retries."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class OutboxRow(Base):
    """A row from which one message is composed."""

    __abstract__ = True

    id: Mapped[int] = mapped_column(primary_key=True, sort_order=-1)
    # Null if nothing remains to be sent.
    send_at: Mapped[datetime | None] = mapped_column(index=True)
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
