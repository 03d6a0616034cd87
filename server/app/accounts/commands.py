from datetime import timedelta
from typing import Annotated

import typer

from app.accounts.addresses import normalize_address
from app.accounts.password_links import issue_link_url, queue_password_link
from app.command_support import create_parser, format_time, open_transaction
from app.languages import Language
from app.licenses import service as license_service

MAX_EXTENSION_DAYS = 3650

commands = typer.Typer(help="Help a user with a trial or a password.", no_args_is_help=True)

EmailArgument = Annotated[str, typer.Argument(parser=create_parser(normalize_address))]


@commands.command("extend-trial")
def extend_trial(
    invocation: typer.Context,
    email: EmailArgument,
    days: Annotated[int, typer.Option(min=1, max=MAX_EXTENSION_DAYS)],
) -> None:
    """Add days to a trial, counted from now if it has expired."""
    with open_transaction(invocation) as session:
        trial = license_service.extend_trial(session, invocation.obj, email, timedelta(days=days))
    typer.echo(f"The trial of {email} ends {format_time(trial.expires_at)}.")


@commands.command("password-link")
def print_password_link(
    invocation: typer.Context, email: EmailArgument, language: Language = "nb"
) -> None:
    """Print a single-use link that sets the password, without sending mail."""
    with open_transaction(invocation) as session:
        link = queue_password_link(session, invocation.obj, email, language)
        link.send_at = None
        url = issue_link_url(invocation.obj, link)
    typer.echo(url)
