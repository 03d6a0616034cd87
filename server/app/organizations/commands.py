from datetime import datetime, time
from typing import Annotated

import typer
from sqlalchemy import select

from app.accounts.addresses import normalize_address, normalize_domain
from app.command_support import NORWEGIAN_TIME_ZONE, create_parser, format_time, open_transaction
from app.languages import Language
from app.organizations import service
from app.organizations.domains import add_domain, remove_domain
from app.organizations.models import MAX_NAME_LENGTH, MAX_SEAT_COUNT, Organization
from app.organizations.schemas import OrganizationSeats

commands = typer.Typer(help="Create and renew site licenses.", no_args_is_help=True)


def _normalize_name(text: str) -> str:
    name = " ".join(text.split())
    if not 1 <= len(name) <= MAX_NAME_LENGTH:
        raise ValueError(f"The name must have 1 to {MAX_NAME_LENGTH} characters.")
    return name


NameArgument = Annotated[str, typer.Argument(parser=create_parser(_normalize_name))]
LanguageOption = Annotated[Language, typer.Option(help="Language of the invitation.")]
DomainsOption = Annotated[
    list[str] | None,
    typer.Option(
        "--domain",
        parser=create_parser(normalize_domain),
        metavar="DOMAIN",
        help="Addresses on this domain take a free seat. Repeatable.",
    ),
]
_SEATS_OPTION = typer.Option(min=1, max=MAX_SEAT_COUNT, help="Seats, administrators included.")
_EXPIRES_OPTION = typer.Option(
    formats=["%Y-%m-%d", "%d.%m.%Y"], metavar="YYYY-MM-DD", help="Last valid day, Norwegian time."
)
_ADMIN_OPTION = typer.Option(
    parser=create_parser(normalize_address),
    metavar="EMAIL",
    help="Becomes an administrator, and is invited if it has no account.",
)


@commands.command("create")
def create_organization(
    invocation: typer.Context,
    name: NameArgument,
    seats: Annotated[int, _SEATS_OPTION],
    expires: Annotated[datetime, _EXPIRES_OPTION],
    admin: Annotated[str, _ADMIN_OPTION],
    domains: DomainsOption = None,
    language: LanguageOption = "nb",
) -> None:
    """Create a site license with its first administrator."""
    expires_at = _get_end_of_day(expires)
    if expires_at <= invocation.obj.get_current_time():
        raise typer.BadParameter(f"{expires.date()} is in the past.", param_hint="--expires")
    with open_transaction(invocation) as session:
        organization = service.create_organization(
            session, name=name, seat_limit=seats, expires_at=expires_at
        )
        for domain in domains or []:
            add_domain(session, organization, domain)
        service.appoint_administrator(session, invocation.obj, organization, admin, language)
        description = service.describe_seats(session, organization)
    typer.echo(_format_organization(description))


@commands.command("update")
def update_organization(
    invocation: typer.Context,
    name: NameArgument,
    seats: Annotated[int | None, _SEATS_OPTION] = None,
    expires: Annotated[datetime | None, _EXPIRES_OPTION] = None,
    admin: Annotated[str | None, _ADMIN_OPTION] = None,
    domains: DomainsOption = None,
    removed_domains: Annotated[
        list[str] | None,
        typer.Option("--remove-domain", parser=create_parser(normalize_domain), metavar="DOMAIN"),
    ] = None,
    language: LanguageOption = "nb",
) -> None:
    """Renew a site license, or change its seats, domains or administrators."""
    with open_transaction(invocation) as session:
        organization = service.get_organization(session, name)
        if seats is not None:
            service.set_seat_limit(session, organization, seats)
        if expires is not None:
            organization.expires_at = _get_end_of_day(expires)
        for domain in removed_domains or []:
            remove_domain(session, organization, domain)
        for domain in domains or []:
            add_domain(session, organization, domain)
        if admin is not None:
            service.appoint_administrator(session, invocation.obj, organization, admin, language)
        description = service.describe_seats(session, organization)
    typer.echo(_format_organization(description))


@commands.command("delete")
def delete_organization(invocation: typer.Context, name: NameArgument) -> None:
    """Delete a site license. Its members keep their accounts and can join another."""
    with open_transaction(invocation) as session:
        organization = service.get_organization(session, name)
        typer.echo(_format_organization(service.describe_seats(session, organization)))
        typer.confirm("Delete this organization?", abort=True)
        service.delete_organization(session, organization)
    typer.echo("Deleted.")


@commands.command("list")
def list_organizations(invocation: typer.Context) -> None:
    """List all site licenses in order of expiry."""
    with open_transaction(invocation) as session:
        organizations = session.scalars(select(Organization).order_by(Organization.expires_at))
        descriptions = [service.describe_seats(session, item) for item in organizations]
    typer.echo("\n\n".join(map(_format_organization, descriptions)) or "No organizations.")


def _get_end_of_day(day: datetime) -> datetime:
    return datetime.combine(day, time(23, 59, 59), NORWEGIAN_TIME_ZONE)


def _format_organization(organization: OrganizationSeats) -> str:
    administrators = [member.email for member in organization.members if member.is_admin]
    return (
        f"Name:            {organization.name}\n"
        f"Expires:         {format_time(organization.license_expiry)}\n"
        f"Seats in use:    {len(organization.members)} of {organization.seats}\n"
        f"Administrators:  {', '.join(administrators)}\n"
        f"Domains:         {', '.join(organization.domains) or 'none'}"
    )
