from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class Trial(Base):
    """The one trial of a mailbox. It outlives the account, so registering again restarts none."""

    __tablename__ = "trials"

    id: Mapped[int] = mapped_column(primary_key=True)
    address_hash: Mapped[bytes] = mapped_column(unique=True)
    started_at: Mapped[datetime]
    expires_at: Mapped[datetime]
