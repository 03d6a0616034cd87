"""E-mail domains whose addresses take a free seat. Removing a domain releases no seat."""

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.accounts.addresses import get_domain
from app.errors import NotFoundError
from app.organizations.errors import DomainNotOwnError, DomainTakenError, PublicDomainError
from app.organizations.models import Organization, OrganizationDomain
from app.organizations.public_domains import is_public_domain


def add_own_domain(
    session: Session, organization: Organization, domain: str, administrator_email: str
) -> None:
    """An administrator has proved a mailbox on one domain only; the operator adds any other."""
    if domain != get_domain(administrator_email):
        _reject_public_domain(domain)
        raise DomainNotOwnError(f"{domain} is not the domain of {administrator_email}")
    add_domain(session, organization, domain)


def add_domain(session: Session, organization: Organization, domain: str) -> None:
    _reject_public_domain(domain)
    session.execute(
        insert(OrganizationDomain)
        .values(domain=domain, organization_id=organization.id)
        .on_conflict_do_nothing()
    )
    if session.get_one(OrganizationDomain, domain).organization_id != organization.id:
        raise DomainTakenError(f"{domain} belongs to another organization")


def remove_domain(session: Session, organization: Organization, domain: str) -> None:
    registration = session.get(OrganizationDomain, domain)
    if registration is None or registration.organization_id != organization.id:
        raise NotFoundError(f"The organization has no domain {domain}")
    session.delete(registration)


def _reject_public_domain(domain: str) -> None:
    if is_public_domain(domain):
        raise PublicDomainError(f"{domain} is a public mail provider")
