from datetime import datetime
from uuid import UUID

from app.accounts.addresses import EmailAddress, EmailDomain
from app.languages import Language
from app.schemas import ApiModel


class Member(ApiModel):
    id: UUID
    email: str
    is_admin: bool
    is_pending: bool
    """The member has not opened the app since being added. The seat is in use nevertheless."""


class OrganizationSeats(ApiModel):
    id: UUID
    name: str
    seats: int
    """The number of licensed seats. Each member occupies one."""
    license_expiry: datetime
    members: list[Member]
    """Administrators first, then by address."""
    domains: list[str]


class SeatRequest(ApiModel):
    email: EmailAddress
    language: Language
    """Language of the invitation, which only an address without an account receives."""


class SeatUpdate(ApiModel):
    is_admin: bool


class DomainRequest(ApiModel):
    domain: EmailDomain
