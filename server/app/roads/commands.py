from typing import Annotated

import typer
from rich.progress import MofNCompleteColumn, Progress

from app.context import Context
from app.nvdb.client import NvdbError, open_nvdb_client
from app.roads.counties import COUNTIES
from app.roads.importer import import_county
from app.roads.jobs import open_exclusive_session
from app.roads.sync import apply_all_changes

commands = typer.Typer(no_args_is_help=True, help="Manage the mirror of NVDB's road network.")


@commands.command("import")
def import_counties(
    invocation: typer.Context,
    counties: Annotated[
        list[int] | None, typer.Argument(help="County numbers.", show_default="all")
    ] = None,
) -> None:
    """Import counties from NVDB now. An interrupted import resumes."""
    context: Context = invocation.obj
    county_numbers = counties or list(COUNTIES)
    if unknown_numbers := sorted(set(county_numbers) - COUNTIES.keys()):
        choices = ", ".join(f"{number} ({area.name})" for number, area in COUNTIES.items())
        raise typer.BadParameter(f"No county has the number {unknown_numbers[0]}. Use {choices}.")

    try:
        with (
            open_exclusive_session(context) as session,
            open_nvdb_client(context.settings) as nvdb,
            Progress(*Progress.get_default_columns(), MofNCompleteColumn()) as progress,
        ):
            for number in county_numbers:
                task = progress.add_task(COUNTIES[number].name, total=None)
                for state in import_county(session, nvdb, number, context.get_current_time):
                    progress.update(task, completed=state.received_count, total=state.total_count)
            apply_all_changes(session, nvdb, context.get_current_time)
    except NvdbError as error:
        typer.echo(f"{error}\nRun the command again to continue.", err=True)
        raise typer.Exit(1) from error
