"""Logins of the development database. Every start restores their passwords and licenses."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.accounts.models import User
from app.accounts.passwords import hash_password
from app.accounts.queries import lock_or_create_user
from app.context import Context
from app.licenses.service import TRIAL_DURATION, start_trial
from app.organizations.domains import add_domain
from app.organizations.models import Organization
from app.organizations.service import create_organization

PASSWORD = "rodestein-dev"
TRIAL_EMAIL = "worker@example.com"
EXPIRED_EMAIL = "expired@example.com"
ORGANIZATION_NAME = "Example Contractor AS"
ORGANIZATION_DOMAIN = "contractor.example.com"
ADMINISTRATOR_EMAIL = f"admin@{ORGANIZATION_DOMAIN}"
MEMBER_EMAILS = [f"{role}@{ORGANIZATION_DOMAIN}" for role in ("driver", "inspector", "surveyor")]
SEAT_LIMIT = 10
LICENSE_DURATION = timedelta(days=365)


def seed_logins(context: Context) -> None:
    with context.open_session() as session, session.begin():
        seed_user(session, context, TRIAL_EMAIL)
        seed_user(session, context, EXPIRED_EMAIL, trial_age=timedelta(days=31))
        organization = _seed_organization(session, context)
        for email in (ADMINISTRATOR_EMAIL, *MEMBER_EMAILS):
            is_admin = email == ADMINISTRATOR_EMAIL
            seed_user(session, context, email, organization=organization, is_admin=is_admin)


def seed_user(
    session: Session,
    context: Context,
    email: str,
    *,
    trial_age: timedelta = timedelta(),
    organization: Organization | None = None,
    is_admin: bool = False,
) -> User:
    """Creates or resets an account with PASSWORD that first signed in `trial_age` ago."""
    user = lock_or_create_user(session, email)
    user.password_hash = hash_password(context.settings, PASSWORD)
    user.organization = organization
    user.is_admin = is_admin
    trial = start_trial(session, context, user)
    trial.started_at = context.get_current_time() - trial_age
    trial.expires_at = trial.started_at + TRIAL_DURATION
    return user


def _seed_organization(session: Session, context: Context) -> Organization:
    expires_at = context.get_current_time() + LICENSE_DURATION
    organization = session.scalar(select(Organization).filter_by(name=ORGANIZATION_NAME))
    if organization is None:
        organization = create_organization(
            session, name=ORGANIZATION_NAME, seat_limit=SEAT_LIMIT, expires_at=expires_at
        )
        add_domain(session, organization, ORGANIZATION_DOMAIN)
    organization.expires_at = expires_at
    return organization
