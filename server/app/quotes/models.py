from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.accounts.models import User
from app.outbox import OutboxRow


class Quote(OutboxRow):
    __tablename__ = "quotes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    company: Mapped[str]
    seat_count: Mapped[int]
    message: Mapped[str]
    requested_at: Mapped[datetime]

    user: Mapped[User] = relationship()
