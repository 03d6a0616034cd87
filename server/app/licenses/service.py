from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.accounts.addresses import hash_address
from app.accounts.models import User
from app.accounts.queries import find_user
from app.accounts.tokens import issue_token
from app.context import Context
from app.errors import NotFoundError
from app.licenses.models import Trial
from app.licenses.rules import evaluate_license
from app.licenses.schemas import LicenseStatus, UserRecord
from app.organizations.seats import claim_domain_seat

TRIAL_DURATION = timedelta(days=30)


def check_license(session: Session, context: Context, user: User) -> LicenseStatus:
    """Runs at sign-in and at every license check, since a user may never sign in again."""
    # Issued before `user` is reloaded below, so that a concurrent password change revokes it too.
    token = issue_token(context, user)
    seat_claim = claim_domain_seat(session, context, user)
    trial = user.trial or start_trial(session, context, user)
    user.is_seat_pending = False

    now = context.get_current_time()
    organization = user.organization
    current_license = evaluate_license(trial, organization, now)
    return LicenseStatus(
        token=token,
        server_time=now,
        user=UserRecord(
            id=user.id,
            email=user.email,
            org_id=organization.id if organization else None,
            is_admin=user.is_admin,
            trial_start=trial.started_at,
            license_state=current_license.state,
            license_expiry=current_license.expires_at,
        ),
        kind=current_license.kind,
        organization_name=organization.name if organization else None,
        is_domain_seat_unavailable=seat_claim == "no_free_seat",
    )


def start_trial(session: Session, context: Context, user: User) -> Trial:
    """Assigns `user` a new trial, or the existing one if the mailbox has had a trial."""
    now = context.get_current_time()
    address_hash = hash_address(context.settings, user.email)
    session.execute(
        insert(Trial)
        .values(address_hash=address_hash, started_at=now, expires_at=now + TRIAL_DURATION)
        .on_conflict_do_nothing()
    )
    trial = session.scalars(select(Trial).where(Trial.address_hash == address_hash)).one()
    user.trial = trial
    return trial


def extend_trial(session: Session, context: Context, email: str, duration: timedelta) -> Trial:
    """Adds `duration` to the trial's end, or to the current time if the trial has expired."""
    user = find_user(session, email)
    if user is None:
        raise NotFoundError(f"No account has the address {email}")
    if user.trial is None:
        raise NotFoundError(f"{email} has no trial yet; it starts at the first sign-in")
    user.trial.expires_at = max(user.trial.expires_at, context.get_current_time()) + duration
    return user.trial
