"""The operator's command line. Commands read the Context from `typer.Context.obj`."""

from typing import NoReturn

import typer
from psycopg.errors import UndefinedTable
from sqlalchemy.exc import OperationalError, ProgrammingError

from app.accounts.commands import commands as account_commands
from app.context import Context, create_context
from app.database import migrate_database
from app.errors import ApiError
from app.logs import configure_logging
from app.organizations.commands import commands as organization_commands
from app.quotes.commands import commands as quote_commands
from app.roads.commands import commands as road_commands
from app.settings import load_settings

cli = typer.Typer(
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
    rich_markup_mode=None,
)
cli.add_typer(account_commands, name="accounts")
cli.add_typer(organization_commands, name="organizations")
cli.add_typer(quote_commands, name="quotes")
cli.add_typer(road_commands, name="roads")


@cli.callback()
def load_context(invocation: typer.Context) -> None:
    """Operate a Rodestein server."""
    configure_logging()
    if invocation.obj is None:
        invocation.obj = create_context(load_settings())


@cli.command("migrate")
def apply_migrations(invocation: typer.Context) -> None:
    """Create or upgrade the database schema."""
    migrate_database(invocation.obj.settings.database_url)
    typer.echo("The database schema is up to date.")


def main(context: Context | None = None) -> None:
    """Runs the command in `sys.argv`, on `context` or else on the environment's settings."""
    try:
        cli(obj=context)
    except ApiError as error:
        _exit_with_error(str(error))
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        _exit_with_error("The database schema is missing or outdated. Run `rodestein migrate`.")
    except OperationalError as error:
        _exit_with_error(f"Cannot use the database in DATABASE_URL: {error.orig}")


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise SystemExit(1)
