from uuid import UUID

from fastapi import APIRouter

from app.accounts.addresses import EmailDomain
from app.accounts.dependencies import CurrentUser
from app.organizations.schemas import DomainRequest, OrganizationSeats, SeatRequest, SeatUpdate

router = APIRouter(prefix="/org", tags=["organization"])


@router.get("/seats")
def get_seats(user: CurrentUser) -> OrganizationSeats:
    raise NotImplementedError


@router.post("/seats", status_code=201)
def add_seat(user: CurrentUser, body: SeatRequest) -> OrganizationSeats:
    raise NotImplementedError


@router.patch("/seats/{member_id}")
def update_seat(user: CurrentUser, member_id: UUID, body: SeatUpdate) -> OrganizationSeats:
    raise NotImplementedError


@router.delete("/seats/{member_id}")
def remove_seat(user: CurrentUser, member_id: UUID) -> OrganizationSeats:
    raise NotImplementedError


@router.post("/domains", status_code=201)
def add_domain(user: CurrentUser, body: DomainRequest) -> OrganizationSeats:
    raise NotImplementedError


@router.delete("/domains/{domain}")
def remove_domain(user: CurrentUser, domain: EmailDomain) -> OrganizationSeats:
    raise NotImplementedError
