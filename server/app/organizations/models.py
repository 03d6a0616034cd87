from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base

MAX_NAME_LENGTH = 120
MAX_SEAT_COUNT = 10_000


class Organization(Base):
    """The holder of a site license. Each user that refers to it occupies one seat."""

    __tablename__ = "organizations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str] = mapped_column(unique=True)
    seat_limit: Mapped[int]
    expires_at: Mapped[datetime]


class OrganizationDomain(Base):
    __tablename__ = "organization_domains"

    domain: Mapped[str] = mapped_column(primary_key=True)
    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey(Organization.id, ondelete="CASCADE"), index=True
    )


class SeatRemoval(Base):
    """Prevents a removed member from regaining a seat through the organization's domain."""

    __tablename__ = "seat_removals"

    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey(Organization.id, ondelete="CASCADE"), primary_key=True
    )
    address_hash: Mapped[bytes] = mapped_column(primary_key=True)
