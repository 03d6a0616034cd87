from dataclasses import replace

import pytest
from typer.testing import CliRunner

from app.cli import cli
from dev.background_server import serve_in_background
from dev.nvdb.api import create_nvdb_app
from tests.segments import BORDER_TILE, TROMS, create_segment, create_segments


@pytest.fixture
def run_import(context, upstream):
    with serve_in_background(create_nvdb_app(upstream)) as url:
        settings = context.settings.model_copy(update={"nvdb_url": url})
        yield lambda *arguments: CliRunner().invoke(
            cli, ["roads", "import", *arguments], obj=replace(context, settings=settings)
        )


def test_imports_only_the_chosen_county_and_shows_progress(mirror, run_import):
    troms_segment = create_segment("3-1-1", tile=BORDER_TILE, fylke=TROMS)
    mirror.add_unreported_segments([*create_segments(2), troms_segment])

    result = run_import("56")

    assert mirror.get_link_ids() == ["1-1-1", "2-1-1"]
    assert "Finnmark" in result.output
    assert "2/2" in result.output


def test_names_an_unknown_county(run_import):
    result = run_import("30")

    assert result.exit_code == 2
    assert "No county has the number 30" in result.output


def test_reports_a_failed_import(run_import):
    result = run_import("56")

    assert result.exit_code == 1
    assert "The import of county 56 is incomplete" in result.output
