import logging

import httpx
import pytest
from sqlalchemy import text
from sqlalchemy.exc import DataError

from dev.background_server import serve_in_background


@pytest.fixture
def server_url(app):
    with serve_in_background(app) as url:
        yield url


@pytest.mark.parametrize(
    ("path", "query"),
    [("/roads/corridor", "bbox=10.5,59.8,10.6,59.9"), ("/auth/set-password", "token=secret")],
)
def test_access_log_omits_the_query_string(server_url, caplog, path, query):
    caplog.set_level(logging.INFO, "uvicorn.access")

    httpx.get(f"{server_url}{path}?{query}", trust_env=False)

    assert f'"GET {path} HTTP/1.1"' in caplog.text
    assert query not in caplog.text


def test_database_errors_omit_statement_parameters(session):
    with pytest.raises(DataError) as error:
        session.execute(text("SELECT :latitude / 0"), {"latitude": 59.8935})

    assert "59.8935" not in str(error.value)
