from dataclasses import dataclass
from datetime import datetime
from typing import Literal

from app.licenses.models import Trial
from app.organizations.models import Organization

LicenseKind = Literal["trial", "site"]
LicenseState = Literal["trial", "active", "expired"]


@dataclass(frozen=True)
class License:
    kind: LicenseKind
    state: LicenseState
    expires_at: datetime


def evaluate_license(trial: Trial, organization: Organization | None, now: datetime) -> License:
    """Returns a valid site license, else a valid trial, else the one that expired last."""
    if organization is not None and now < organization.expires_at:
        return License("site", "active", organization.expires_at)
    if now < trial.expires_at:
        return License("trial", "trial", trial.expires_at)
    if organization is not None and trial.expires_at < organization.expires_at:
        return License("site", "expired", organization.expires_at)
    return License("trial", "expired", trial.expires_at)
