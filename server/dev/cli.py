"""The operator's command line on the development database: `python -m dev.cli --help`."""

import typer

from app.accounts.commands import EmailArgument
from app.cli import cli, main
from app.command_support import open_transaction
from app.context import create_context
from app.licenses.service import TRIAL_DURATION, extend_trial
from dev.databases import prepare_dev_database
from dev.settings import create_dev_settings


def expire_trial(invocation: typer.Context, email: EmailArgument) -> None:
    """Shorten a trial by its default duration. Only in development."""
    with open_transaction(invocation) as session:
        extend_trial(session, invocation.obj, email, -TRIAL_DURATION)


if __name__ == "__main__":
    cli.command("expire-trial")(expire_trial)
    main(create_context(create_dev_settings(prepare_dev_database())))
