"""The operator's command line. Commands read the Context from `typer.Context.obj`."""

import typer

from app.context import create_context
from app.database import migrate_database
from app.logs import configure_logging
from app.settings import Settings

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.callback()
def load_context(invocation: typer.Context) -> None:
    """Operate a Rodestein server."""
    configure_logging()
    if invocation.obj is None:
        invocation.obj = create_context(Settings())


@cli.command("migrate")
def apply_migrations(invocation: typer.Context) -> None:
    """Create or upgrade the database schema."""
    migrate_database(invocation.obj.settings.database_url)
    typer.echo("The database schema is up to date.")


def main() -> None:
    cli()
