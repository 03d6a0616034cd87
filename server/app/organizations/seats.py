"""Assigns and releases seats.

Every change locks the organization's row and then the user's. The first lock serializes the checks
of the seat limit and of the last administrator; the second keeps a user in one organization.
"""

from typing import Literal
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.orm import Session

from app.accounts.addresses import get_domain, hash_address
from app.accounts.models import PasswordLink, User
from app.accounts.password_links import queue_password_link
from app.accounts.queries import lock_or_create_user
from app.context import Context
from app.database import lock_row
from app.errors import NotFoundError
from app.languages import Language
from app.organizations.errors import (
    AlreadyMemberError,
    LastAdministratorError,
    MemberOfOtherOrganizationError,
    SeatLimitReachedError,
)
from app.organizations.models import Organization, OrganizationDomain, SeatRemoval

SeatClaim = Literal["claimed", "not_eligible", "no_free_seat"]


def count_members(session: Session, organization: Organization) -> int:
    return session.scalars(select(func.count()).where(User.organization == organization)).one()


def add_member(
    session: Session, context: Context, organization: Organization, email: str, language: Language
) -> User:
    """Gives `email` a seat, and an invitation in `language` if it has no account."""
    lock_row(session, organization)
    user = lock_or_create_user(session, email)
    if user.organization_id == organization.id:
        raise AlreadyMemberError(f"{email} already has a seat")
    if user.organization_id is not None:
        raise MemberOfOtherOrganizationError(f"{email} is a member of another organization")
    if count_members(session, organization) >= organization.seat_limit:
        raise SeatLimitReachedError(f"All {organization.seat_limit} seats are in use")

    user.organization = organization
    user.is_seat_pending = True
    if removal := _find_seat_removal(session, context, organization, email):
        session.delete(removal)
    if user.password_hash is None:
        queue_password_link(session, context, email, language, inviting_organization=organization)
    return user


def claim_domain_seat(session: Session, context: Context, user: User) -> SeatClaim:
    """Gives `user` a free seat of the unexpired license that the address's domain belongs to."""
    if user.organization_id is not None:
        return "not_eligible"
    organization = session.scalar(
        select(Organization)
        .join(OrganizationDomain)
        .where(OrganizationDomain.domain == get_domain(user.email))
        .where(Organization.expires_at > context.get_current_time())
    )
    if organization is None:
        return "not_eligible"

    lock_row(session, organization)
    lock_row(session, user)
    if user.organization or _find_seat_removal(session, context, organization, user.email):
        return "not_eligible"
    if count_members(session, organization) >= organization.seat_limit:
        return "no_free_seat"
    user.organization = organization
    return "claimed"


def remove_member(
    session: Session, context: Context, organization: Organization, member_id: UUID
) -> None:
    """Releases the seat, revokes its invitation and bars the member from the domain's seats."""
    member = release_seat(session, organization, member_id)
    address_hash = hash_address(context.settings, member.email)
    session.merge(SeatRemoval(organization_id=organization.id, address_hash=address_hash))
    session.execute(
        delete(PasswordLink).filter_by(email=member.email, inviting_organization=organization)
    )
    if member.password_hash is None:
        session.delete(member)


def release_seat(session: Session, organization: Organization, member_id: UUID) -> User:
    member = set_administrator(session, organization, member_id, is_admin=False)
    member.organization = None
    return member


def set_administrator(
    session: Session, organization: Organization, member_id: UUID, *, is_admin: bool
) -> User:
    lock_row(session, organization)
    member = session.scalar(
        select(User)
        .filter_by(id=member_id, organization=organization)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if member is None:
        raise NotFoundError(f"The organization has no member with id {member_id}")
    if member.is_admin and not is_admin and not _has_other_administrator(session, member):
        raise LastAdministratorError(f"{member.email} is the last administrator who has signed in")
    member.is_admin = is_admin
    return member


def _has_other_administrator(session: Session, member: User) -> bool:
    """A pending administrator does not count, because the address may be mistyped."""
    other_administrator = exists().where(
        User.organization_id == member.organization_id,
        User.id != member.id,
        User.is_admin,
        ~User.is_seat_pending,
    )
    return session.scalars(select(other_administrator)).one()


def _find_seat_removal(
    session: Session, context: Context, organization: Organization, email: str
) -> SeatRemoval | None:
    return session.get(SeatRemoval, (organization.id, hash_address(context.settings, email)))
