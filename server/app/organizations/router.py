"""Administration of the caller's own organization. It remains possible after the license ends."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, status

from app.accounts.addresses import EmailDomain
from app.accounts.dependencies import CurrentUser
from app.accounts.errors import TOKEN_ERRORS
from app.dependencies import AppContext, DatabaseSession
from app.errors import InvalidRequestError, NotFoundError, RateLimitedError, describe_errors
from app.organizations import domains, errors, seats
from app.organizations.models import Organization
from app.organizations.schemas import DomainRequest, OrganizationSeats, SeatRequest, SeatUpdate
from app.organizations.service import describe_seats, invite_member

router = APIRouter(
    prefix="/org",
    tags=["organization"],
    responses=describe_errors(*TOKEN_ERRORS, errors.NotAdministratorError),
)

_MEMBER_ERRORS = describe_errors(NotFoundError, InvalidRequestError, errors.LastAdministratorError)


async def get_administered_organization(user: CurrentUser) -> Organization:
    if user.organization is None or not user.is_admin:
        raise errors.NotAdministratorError(f"{user.email} administers no organization")
    return user.organization


OwnOrganization = Annotated[Organization, Depends(get_administered_organization)]


@router.get("/seats")
def get_seats(session: DatabaseSession, organization: OwnOrganization) -> OrganizationSeats:
    return describe_seats(session, organization)


@router.post(
    "/seats",
    status_code=status.HTTP_201_CREATED,
    responses=describe_errors(
        errors.SeatLimitReachedError,
        InvalidRequestError,
        errors.AlreadyMemberError,
        errors.MemberOfOtherOrganizationError,
        RateLimitedError,
    ),
)
def add_seat(
    session: DatabaseSession, context: AppContext, organization: OwnOrganization, body: SeatRequest
) -> OrganizationSeats:
    invite_member(session, context, organization, body)
    return describe_seats(session, organization)


@router.patch("/seats/{member_id}", responses=_MEMBER_ERRORS)
def update_seat(
    session: DatabaseSession, organization: OwnOrganization, member_id: UUID, body: SeatUpdate
) -> OrganizationSeats:
    seats.set_administrator(session, organization, member_id, is_admin=body.is_admin)
    return describe_seats(session, organization)


@router.delete("/seats/{member_id}", responses=_MEMBER_ERRORS)
def remove_seat(
    session: DatabaseSession, context: AppContext, organization: OwnOrganization, member_id: UUID
) -> OrganizationSeats:
    seats.remove_member(session, context, organization, member_id)
    return describe_seats(session, organization)


@router.post(
    "/domains",
    status_code=status.HTTP_201_CREATED,
    responses=describe_errors(
        InvalidRequestError,
        errors.PublicDomainError,
        errors.DomainNotOwnError,
        errors.DomainTakenError,
    ),
)
def add_domain(
    session: DatabaseSession, user: CurrentUser, organization: OwnOrganization, body: DomainRequest
) -> OrganizationSeats:
    domains.add_own_domain(session, organization, body.domain, user.email)
    return describe_seats(session, organization)


@router.delete("/domains/{domain}", responses=describe_errors(NotFoundError))
def remove_domain(
    session: DatabaseSession, organization: OwnOrganization, domain: EmailDomain
) -> OrganizationSeats:
    domains.remove_domain(session, organization, domain)
    return describe_seats(session, organization)
