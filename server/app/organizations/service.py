"""Creates, changes and describes organizations."""

from datetime import datetime, timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from app.accounts.addresses import remove_subaddress
from app.accounts.models import User
from app.accounts.queries import find_user
from app.context import Context
from app.database import lock_row
from app.errors import InvalidRequestError, NotFoundError
from app.languages import Language
from app.organizations.models import Organization, OrganizationDomain
from app.organizations.schemas import Member, OrganizationSeats, SeatRequest
from app.organizations.seats import add_member, count_members, set_administrator
from app.rate_limits import RateLimit, enforce_rate_limit

INVITATIONS_PER_ORGANIZATION = RateLimit("invitations-per-organization", 300, timedelta(hours=1))
INVITATIONS_PER_MAILBOX = RateLimit("invitations-per-mailbox", 10, timedelta(hours=1))


def create_organization(
    session: Session, *, name: str, seat_limit: int, expires_at: datetime
) -> Organization:
    if _find_organization(session, name) is not None:
        raise InvalidRequestError(f"An organization named {name!r} already exists")
    organization = Organization(name=name, seat_limit=seat_limit, expires_at=expires_at)
    session.add(organization)
    session.flush()
    return organization


def get_organization(session: Session, name: str) -> Organization:
    organization = _find_organization(session, name)
    if organization is None:
        raise NotFoundError(f"No organization is named {name!r}")
    return organization


def set_seat_limit(session: Session, organization: Organization, seat_limit: int) -> None:
    lock_row(session, organization)
    member_count = count_members(session, organization)
    if seat_limit < member_count:
        raise InvalidRequestError(
            f"Cannot reduce the seats to {seat_limit} while {member_count} are in use"
        )
    organization.seat_limit = seat_limit


def invite_member(
    session: Session, context: Context, organization: Organization, request: SeatRequest
) -> None:
    """Adds a member on an administrator's request, within the limits on invitation mail."""
    mailbox = remove_subaddress(request.email)
    enforce_rate_limit(session, context, INVITATIONS_PER_ORGANIZATION, str(organization.id))
    enforce_rate_limit(session, context, INVITATIONS_PER_MAILBOX, f"{organization.id}:{mailbox}")
    add_member(session, context, organization, request.email, request.language)


def appoint_administrator(
    session: Session, context: Context, organization: Organization, email: str, language: Language
) -> None:
    """Makes `email` an administrator, first adding it as a member if necessary."""
    user = find_user(session, email)
    if user is None or user.organization_id != organization.id:
        user = add_member(session, context, organization, email, language)
    set_administrator(session, organization, user.id, is_admin=True)


def delete_organization(session: Session, organization: Organization) -> None:
    """Members keep their accounts. Invited addresses that never got one are deleted."""
    lock_row(session, organization)
    is_member = User.organization_id == organization.id
    session.execute(delete(User).where(is_member, User.password_hash.is_(None)))
    session.execute(update(User).where(is_member).values(organization_id=None, is_admin=False))
    session.delete(organization)


def describe_seats(session: Session, organization: Organization) -> OrganizationSeats:
    member_rows = session.execute(
        select(User.id, User.email, User.is_admin, User.is_seat_pending)
        .where(User.organization == organization)
        .order_by(User.is_admin.desc(), User.email)
    )
    members = [
        Member(id=member_id, email=email, is_admin=is_admin, is_pending=is_pending)
        for member_id, email, is_admin, is_pending in member_rows
    ]
    domains = session.scalars(
        select(OrganizationDomain.domain)
        .where(OrganizationDomain.organization_id == organization.id)
        .order_by(OrganizationDomain.domain)
    )
    return OrganizationSeats(
        id=organization.id,
        name=organization.name,
        seats=organization.seat_limit,
        license_expiry=organization.expires_at,
        members=members,
        domains=list(domains),
    )


def _find_organization(session: Session, name: str) -> Organization | None:
    has_name = func.lower(Organization.name) == func.lower(name)
    return session.scalar(select(Organization).where(has_name))
