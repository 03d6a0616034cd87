from datetime import datetime
from uuid import UUID

from app.licenses.rules import LicenseKind, LicenseState
from app.schemas import ApiModel


class UserRecord(ApiModel):
    id: UUID
    email: str
    org_id: UUID | None
    is_admin: bool
    trial_start: datetime
    license_state: LicenseState
    license_expiry: datetime
    """The first instant at which the trial or site license is no longer valid."""


class LicenseStatus(ApiModel):
    token: str
    """A newly issued bearer token that replaces the stored one."""
    server_time: datetime
    user: UserRecord
    kind: LicenseKind
    """What `user.licenseExpiry` refers to, also after it has expired."""
    organization_name: str | None
    is_domain_seat_unavailable: bool
    """The user's e-mail domain has a site license, but all its seats are in use."""
