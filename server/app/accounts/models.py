from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.database import Base
from app.languages import Language
from app.licenses.models import Trial
from app.organizations.models import Organization
from app.outbox import OutboxRow


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    # Null until an invited user sets a password.
    password_hash: Mapped[str | None]
    # A token is valid only for the version that it was issued with.
    session_version: Mapped[int] = mapped_column(default=0)
    # Null until the first sign-in.
    trial_id: Mapped[int | None] = mapped_column(ForeignKey(Trial.id))
    organization_id: Mapped[UUID | None] = mapped_column(ForeignKey(Organization.id), index=True)
    is_admin: Mapped[bool] = mapped_column(default=False)
    # True from the assignment of a seat until the user's next sign-in or license check.
    is_seat_pending: Mapped[bool] = mapped_column(default=False)

    trial: Mapped[Trial | None] = relationship()
    organization: Mapped[Organization | None] = relationship()


class UserTombstone(Base):
    """Distinguishes a deleted account from one that is absent from a restored backup."""

    __tablename__ = "user_tombstones"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)


class PasswordLink(OutboxRow):
    """A single-use link that sets the password of `email`, creating the account if necessary."""

    __tablename__ = "password_links"

    email: Mapped[str] = mapped_column(index=True)
    language: Mapped[Language] = mapped_column(Text)
    # The token is generated when the mail is composed, so it is never stored in clear text.
    token_hash: Mapped[bytes | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    inviting_organization_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Organization.id, ondelete="CASCADE")
    )

    inviting_organization: Mapped[Organization | None] = relationship()
